import { smoothstep } from '../../shared/math';
import type { Shell } from '../appearance/appearance';
import type { Canvas } from '../engine/canvas';
import { createBoxOutline, shrinkRegion, toWorldPoint, type Region } from '../engine/geometry';
import { getBevelHeight, QUARTER_TURN } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { listComponents, omitComponent, type Component, type Scene } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBakingDish, drawPlatter } from '../tableware/vessels';
import { drawBakedToppings } from './bakes';
import { drawFilling } from './wraps';

/** The heaviest ingredient that can be hollowed out. */
export function findShellComponent(scene: Scene): Component | undefined {
  const candidates = listComponents(scene).filter(({ appearance, grams }) => appearance.shell && grams > 60);
  return candidates.sort((first, second) => second.grams - first.grams).at(0);
}

function drawShell(canvas: Canvas, shell: Shell, region: Region, browning: number): void {
  const outline = createBoxOutline(region);
  drawStamp(
    canvas,
    { ...region, elevation: 30 },
    {
      radius: region.halfWidth + 14,
      gloss: 0.65,
      depthTolerance: 40,
      shader: fragment => {
        const swell = fragment.sampleNoise(55);
        const inset =
          outline(fragment.x, fragment.y * (1 + (fragment.x / region.halfWidth) ** 2 * 0.1)) + swell * 7;
        const lump = fragment.sampleNoise(16);
        fragment.setColorBetween(shell.fleshColors, 0.4 + lump);
        fragment.mixColor(shell.skinColor, smoothstep(14, 10, inset));
        fragment.applyBrowning(browning * smoothstep(0, 0.8, lump + swell * 0.5));
        fragment.height = 34 * getBevelHeight(inset, 17) - smoothstep(20, 34, inset) * 6 + lump;
        return inset > 0;
      },
    },
  );
}

/** Long halves lie side by side, and round ones in two rows. */
export function drawStuffed(stage: Stage): void {
  const { canvas, scene } = stage;
  const shellComponent = findShellComponent(scene);
  const shell = shellComponent?.appearance.shell;
  if (!shell) {
    throw new Error(`scene ${scene.id} has no ingredient with a shell`);
  }
  const well =
    scene.method === 'no_cook' || canvas.random.nextBoolean() ? drawPlatter(stage) : drawBakingDish(stage);
  const fillingStage = { ...stage, scene: omitComponent(scene, shellComponent) };
  const isRound = shell.length < 120;
  const scale = isRound ? 96 / shell.width : 182 / shell.length;
  const [halfWidth, halfHeight] = [shell.length * scale, shell.width * scale];
  const columns = halfHeight < 70 ? [-1.5, -0.5, 0.5, 1.5] : [-0.56, 0.56];
  const centers = isRound
    ? [-1, 1].flatMap(row => [-1, 1].map(column => toWorldPoint(well, column * 122 + row * 14, row * 98)))
    : columns.map(column => toWorldPoint(well, column * halfHeight * 2.15, canvas.random.nextOffset(10)));
  for (const center of centers) {
    const angle = well.angle + (isRound ? 0 : QUARTER_TURN + 0.1) + canvas.random.nextOffset(0.07);
    const region = { ...center, angle, halfWidth, halfHeight, cornerRadius: halfHeight * 0.95 };
    drawShell(canvas, shell, region, scene.method === 'no_cook' ? 0 : 0.6);
    const hollow = shrinkRegion(region, Math.max(14, halfHeight * 0.2));
    drawFilling(fillingStage, hollow, 0.85);
    drawBakedToppings(fillingStage, hollow, 0.9);
  }
}
