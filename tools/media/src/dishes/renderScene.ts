import { Canvas } from './engine/canvas';
import { lightCanvas } from './engine/lighting';
import { Random } from './engine/random';
import { selectPresentation } from './forms/selectPresentation';
import { getMixtureColor } from './scene/mixtureColor';
import type { Scene } from './scene/scene';
import { drawUtensil } from './tableware/cutlery';
import { drawProps } from './tableware/props';
import { drawLinen, drawTable } from './tableware/table';
import { selectTheme } from './tableware/themes';
import { selectCamera, VIEWS } from './views';

const CHOPSTICK_CUISINES: Scene['cuisine'][] = ['chinese', 'japanese', 'korean', 'vietnamese'];

/** Returns the RGB pixels of the canvas. They depend only on `scene`. */
export function renderScene(scene: Scene): Uint8Array {
  const random = new Random(scene.id);
  const { view: viewName, utensil, draw } = selectPresentation(scene, random);
  const view = VIEWS[viewName];
  const theme = selectTheme(random, getMixtureColor([...scene.base, ...scene.pieces, ...scene.toppings]));
  const canvas = new Canvas(selectCamera(random, view, theme.side), random);
  const stage = { canvas, scene, theme };

  if (utensil) {
    const usesChopsticks = utensil === 'fork' && CHOPSTICK_CUISINES.includes(scene.cuisine);
    const pose = { x: theme.side * 328, y: 100, angle: theme.side * random.nextFloat(0.02, 0.14) };
    drawUtensil(canvas, usesChopsticks ? 'chopsticks' : utensil, pose, theme.cutleryColor);
  }
  drawProps(
    stage,
    view.propPositions.map(({ x, y }) => ({ x: x * theme.side, y })),
    view.propScale,
  );
  draw(stage);
  drawLinen(canvas, theme);
  drawTable(canvas, theme);
  return lightCanvas(canvas);
}
