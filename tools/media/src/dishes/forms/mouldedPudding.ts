import { getLength, smoothstep } from '../../shared/math';
import { createColorRange, WHITE } from '../engine/color';
import { createCircle, type Outline } from '../engine/geometry';
import { getBevelHeight, getPulse } from '../engine/math';
import { drawSideWall } from '../engine/sideWall';
import { drawStamp } from '../engine/stamp';
import { drawMound } from '../layers/purees';
import { drawToppings, isSubstantial } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import type { Stage } from '../stage';
import { drawPlate } from '../tableware/vessels';
import { isClear } from './contents';

const TOP_RADIUS = 138;
const FLUTE_COUNT = 12;
const CARAMEL_COLOR = 0xb8641c;

/** A jelly, a panna cotta or a crème caramel, turned out onto a plate. */
export function drawMouldedPudding(stage: Stage): void {
  const { canvas, scene } = stage;
  const color = getMixtureColor([...scene.base, ...scene.pieces], isClear(scene) ? scene.toppings : []);
  const colors = createColorRange(color);
  const hasCaramel = scene.title.includes('caramel');
  const fluteDepth = /jelly|blancmange/.test(scene.title) ? 9 : 0;
  const getFlute = (x: number, y: number): number => Math.abs(Math.sin((Math.atan2(y, x) * FLUTE_COUNT) / 2));
  const outline: Outline = (x, y) => TOP_RADIUS - getLength(x, y) + (getFlute(x, y) - 1) * fluteDepth;
  const base = { x: 0, y: 72 };
  const well = drawPlate(stage, createCircle({ x: 0, y: 58 }, 290));
  if (hasCaramel) {
    drawMound(canvas, createCircle(base, 218), { color: CARAMEL_COLOR, height: 2, roughness: 0.1, gloss: 1 });
  }
  const top = drawSideWall(canvas, base, {
    outline,
    radius: TOP_RADIUS * 1.32,
    length: 190,
    bottomScale: 1.32,
    elevation: well.level + 3,
    shader: (fragment, { depth, normalX, outlineX, outlineY }) => {
      const ridge = fluteDepth > 0 ? getFlute(outlineX, outlineY) : 0.7;
      fragment.setColorBetween(colors, 1 - ridge * 0.7 - depth * 0.3);
      fragment.scaleBrightness(0.92 + ridge * 0.08);
      fragment.mixColor(
        CARAMEL_COLOR,
        hasCaramel ? smoothstep(0.22, 0.04, depth + fragment.sampleNoise(24, 200) * 0.2) : 0,
      );
      fragment.mixColor(
        WHITE,
        (getPulse(normalX + 0.55, 0.14) * 0.5 + smoothstep(0.96, 1, ridge) * 0.12) *
          getPulse(depth - 0.35, 0.55),
      );
    },
  });
  drawStamp(canvas, top, {
    radius: TOP_RADIUS,
    gloss: 0.95,
    shader: fragment => {
      const inset = outline(fragment.x, fragment.y);
      fragment.setColor(hasCaramel ? CARAMEL_COLOR : color);
      fragment.height = 8 * getBevelHeight(inset, 26);
      return inset > 0;
    },
  });
  drawToppings(canvas, scene.toppings, createCircle(top, TOP_RADIUS - 18), 1.3);
  for (const side of [-1, 1]) {
    drawToppings(
      canvas,
      scene.toppings.filter(isSubstantial),
      createCircle({ x: side * 160, y: 232 }, 62),
      1.3,
    );
  }
}
