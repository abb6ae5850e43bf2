import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import {
  createBoxOutline,
  getBoundingRadius,
  movePoint,
  ORIGIN,
  shrinkRegion,
  toWorldPoint,
  type Pose,
  type Region,
  type RoundedBox,
} from '../engine/geometry';
import { FULL_TURN, getPeriodicOffset } from '../engine/math';
import type { Random } from '../engine/random';
import { drawDecal } from '../engine/stamp';
import { drawCrust, drawInclusions, getCrumb } from '../layers/crumb';
import { drawToppings } from '../layers/toppings';
import type { Stage } from '../stage';
import { drawPlate } from '../tableware/vessels';

const ROUND: RoundedBox = { halfWidth: 80, halfHeight: 80, cornerRadius: 80 };
const SHAPES_BY_TITLE: [RegExp, RoundedBox][] = [
  [/grissini|straws|sticks/, { halfWidth: 215, halfHeight: 15, cornerRadius: 15 }],
  [/biscotti|rusks|shortbread|fingers/, { halfWidth: 108, halfHeight: 37, cornerRadius: 18 }],
  [/crispbread|snaps|rolls/, { halfWidth: 84, halfHeight: 60, cornerRadius: 10 }],
  [/madeleine/, { halfWidth: 88, halfHeight: 56, cornerRadius: 56 }],
];
const DOCKING_SPACING = 30;

function listPoses(random: Random, { halfWidth, halfHeight }: RoundedBox): Pose[] {
  const axis = { ...ORIGIN, angle: random.nextAngle() };
  if (halfWidth < halfHeight * 2) {
    const ringCount = random.pickItem([5, 6]);
    const ring = Array.from({ length: ringCount }, (_, index): Pose => {
      const angle = axis.angle + (index * FULL_TURN) / ringCount + random.nextOffset(0.12);
      return {
        ...movePoint(ORIGIN, angle, random.nextFloat(135, 168)),
        angle: angle + random.nextOffset(0.5),
      };
    });
    return [
      ...ring,
      ...[-1, 1].map(side => ({ ...toWorldPoint(axis, side * 52, side * 18), angle: random.nextAngle() })),
    ];
  }
  const columns = halfWidth > 150 ? [0] : [-112, 112];
  const rowCount = Math.round(150 / halfHeight);
  return columns.flatMap(x =>
    Array.from({ length: rowCount }, (_, row) => ({
      ...toWorldPoint(axis, x + random.nextOffset(14), (row - (rowCount - 1) / 2) * (halfHeight * 2 + 6)),
      angle: axis.angle + random.nextOffset(0.1),
    })),
  );
}

/** The holes that a fork leaves in rolled dough. */
function drawDocking(canvas: Canvas, region: Region): void {
  const outline = createBoxOutline(region);
  drawDecal(canvas, region, {
    radius: getBoundingRadius(region),
    shader: fragment => {
      const offsetX = getPeriodicOffset(fragment.x + DOCKING_SPACING / 2, DOCKING_SPACING);
      const offsetY = getPeriodicOffset(fragment.y + DOCKING_SPACING / 2, DOCKING_SPACING);
      const hole = smoothstep(5, 1, getLength(offsetX, offsetY));
      fragment.applyBrowning(hole * 0.4);
      fragment.height = -hole * 3;
      return outline(fragment.x - offsetX, fragment.y - offsetY) > 20;
    },
  });
}

export function drawBiscuits(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawPlate(stage);
  const crumb = getCrumb(scene);
  const shape = SHAPES_BY_TITLE.find(([pattern]) => pattern.test(scene.title))?.[1] ?? ROUND;
  const isDocked = /cracker|crispbread|shortbread|digestive|oatcake/.test(scene.title);
  const crust = {
    outline: createBoxOutline(shape),
    radius: getBoundingRadius(shape),
    height: 12,
    bevelWidth: isDocked ? 8 : 16,
    roughness: 0.8,
    wobble: isDocked ? 1.5 : 4,
    cracking: isDocked ? 0 : 0.6,
  };
  listPoses(canvas.random, shape).forEach((pose, index) => {
    const region = { ...pose, ...shape };
    drawCrust(
      canvas,
      { ...crumb, browning: crumb.browning * 0.75 },
      { ...pose, elevation: well.level + 6 + index * 2.5 },
      crust,
    );
    if (isDocked) {
      drawDocking(canvas, region);
    }
    drawInclusions(canvas, crumb, shrinkRegion(region, 4), 0.7);
    drawToppings(canvas, scene.toppings, shrinkRegion(region, 5), 0.9);
  });
}
