import { deepenColor } from '../engine/color';
import {
  createCircle,
  createCircleOutline,
  createSectorOutline,
  ORIGIN,
  toWorldPoint,
} from '../engine/geometry';
import { getBevelHeight, getPulse } from '../engine/math';
import { drawSideWall } from '../engine/sideWall';
import { drawStamp } from '../engine/stamp';
import { shadeBlisters } from '../layers/bread';
import { drawCrust, drawInclusions, getCrumb, shadeCutFace } from '../layers/crumb';
import { drawMound } from '../layers/purees';
import { drawToppings, isSubstantial } from '../layers/toppings';
import { findByRole } from '../scene/scene';
import type { Stage } from '../stage';
import { drawPlate } from '../tableware/vessels';

const PANCAKE_THICKNESS = 31;

export function drawPancakeStack(stage: Stage): void {
  const { canvas, scene } = stage;
  const { random } = canvas;
  const crumb = getCrumb(scene);
  const toppings = [...scene.toppings, ...scene.sides];
  const well = drawPlate(stage, createCircle({ x: 0, y: 50 }, 296));
  let top = { x: 0, y: 50, elevation: well.level };
  const pancakeCount = random.pickItem([3, 4, 5]);
  for (let index = 0; index < pancakeCount; index++) {
    const radius = 188 - index * 3 + random.nextOffset(6);
    const outline = createCircleOutline(radius);
    top = drawSideWall(
      canvas,
      { x: random.nextOffset(12), y: top.y - 3 },
      {
        outline,
        radius,
        length: PANCAKE_THICKNESS,
        bottomScale: 0.985,
        elevation: top.elevation,
        shader: (fragment, { depth }) => {
          shadeCutFace(fragment, { ...crumb, fleckColors: [] });
          fragment.applyBrowning((1 - getPulse(depth - 0.38, 0.62)) * 0.6);
        },
      },
    );
    drawCrust(canvas, crumb, top, {
      outline,
      radius,
      height: 3,
      bevelWidth: 14,
      roughness: 0.2,
      wobble: 5,
      isPanCooked: true,
    });
  }
  drawInclusions(
    canvas,
    { ...crumb, inclusionCoverage: crumb.inclusionCoverage * 0.4 },
    createCircle(top, 150),
  );
  const syrup = findByRole(toppings, 'sauce');
  if (syrup) {
    drawMound(canvas, createCircle(top, 104), {
      color: deepenColor(syrup.appearance.color, 0.6),
      height: 4,
      roughness: 0.1,
      swirlDepth: 0.8,
      gloss: 1,
    });
  }
  drawToppings(canvas, toppings, createCircle(top, 140), 1.3);
  for (const side of [-1, 1]) {
    drawToppings(canvas, toppings.filter(isSubstantial), createCircle({ x: side * 165, y: 228 }, 62), 1.3);
  }
}

/** Thin pancakes, folded into quarters. */
export function drawCrepes(stage: Stage): void {
  const { canvas, scene } = stage;
  const { color } = getCrumb(scene);
  const well = drawPlate(stage);
  const axis = { ...ORIGIN, angle: canvas.random.nextAngle() };
  for (let layer = 0; layer < 6; layer++) {
    const position = Math.floor(layer / 2) - 1;
    const outline = createSectorOutline({ radius: 270 - (layer % 2) * 18, angle: 0, halfSpan: 0.58 });
    drawStamp(
      canvas,
      {
        ...toWorldPoint(axis, -135, position * 72),
        angle: axis.angle + position * 0.14,
        elevation: well.level + layer * 5,
      },
      {
        radius: 280,
        gloss: 0.3,
        depthTolerance: 20,
        shader: fragment => {
          const inset = outline(fragment.x, fragment.y) + 6 + fragment.sampleNoise(40) * 5;
          if (inset < 0) {
            return false;
          }
          fragment.height = 4 + 6 * getBevelHeight(inset, 10) + shadeBlisters(fragment, color, 0.65);
          return true;
        },
      },
    );
  }
  drawToppings(canvas, [...scene.toppings, ...scene.sides, ...scene.pieces], createCircle(ORIGIN, 150), 1.1);
}
