import { getLength, smoothstep } from '../../shared/math';
import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import {
  createCircle,
  createCircleOutline,
  shrinkRegion,
  toWorldPoint,
  type Point,
  type Pose,
  type Region,
} from '../engine/geometry';
import { getBevelHeight, getDomeHeight } from '../engine/math';
import { drawSideWall } from '../engine/sideWall';
import { drawStamp } from '../engine/stamp';
import { shadeBlisters } from '../layers/bread';
import { drawLiquid, drawMound } from '../layers/purees';
import { tossComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import {
  filterByRole,
  findByRole,
  listComponents,
  omitComponent,
  rejectByRole,
  type Scene,
} from '../scene/scene';
import type { Stage } from '../stage';
import { drawPlate, drawPlatter } from '../tableware/vessels';
import { drawDough } from './breads';
import { getLightCoating, listGarnishes, listSolids } from './contents';

export function getWrapperColor(scene: Scene): Color {
  const components = listComponents(scene);
  return (
    findByRole(components, 'bread', 'pastry')?.appearance.color ??
    getMixtureColor(filterByRole(components, 'flour', 'egg'))
  );
}

/** Fills `region` with the spread and the pieces, all at about the height of what is under them. */
export function drawFilling({ canvas, scene }: Stage, region: Region, scale: number): void {
  const solids = rejectByRole(listSolids(scene), 'bread', 'pastry');
  const color = getMixtureColor(
    [...rejectByRole(scene.base, 'flour'), ...filterByRole(scene.toppings, 'cream')],
    solids,
  );
  drawMound(canvas, shrinkRegion(region, 6), { color, height: 6, roughness: 2 });
  const floor = canvas.getHeight(region);
  tossComponents(canvas, solids, region, {
    coverage: 1.35,
    scale,
    finish: getLightCoating(scene),
    getElevation: () => floor + canvas.random.nextFloat(-3, 6),
  });
}

interface Fold {
  pose: Pose;
  radius: number;
  color: Color;
  browning: number;
}

/** The upper half of a round that is folded over a filling. The fold runs along x, and the opening faces -y. */
function drawFoldedHalf(canvas: Canvas, { pose, radius, color, browning }: Fold): void {
  drawStamp(
    canvas,
    { ...pose, elevation: canvas.getRestingHeight(toWorldPoint(pose, 0, -radius / 2), radius / 2, 0.7) },
    {
      radius: radius + 8,
      gloss: 0.35,
      depthTolerance: 60,
      shader: fragment => {
        const wobble = fragment.sampleNoise(60) * 6;
        const rimInset = radius - getLength(fragment.x, fragment.y * 1.06) + wobble;
        const foldInset = 22 - fragment.y - (fragment.x / radius) ** 2 * 14 + wobble * 0.5;
        const body =
          24 *
          getBevelHeight(foldInset, 34) *
          (0.3 * getBevelHeight(rimInset, 6) + 0.7 * smoothstep(0, radius * 0.5, rimInset));
        fragment.height = 4 + body + shadeBlisters(fragment, color, browning);
        return rimInset > 0 && foldInset > 0;
      },
    },
  );
}

/** A folded round with its filling showing along the open edge. */
export function drawFilledFold(stage: Stage, fold: Fold): void {
  const { pose, radius } = fold;
  drawFoldedHalf(stage.canvas, { ...fold, pose: { ...pose, ...toWorldPoint(pose, 0, -radius * 0.14) } });
  if (listSolids(stage.scene).length > 0) {
    for (const angle of [-0.85, 0, 0.85]) {
      const center = toWorldPoint(pose, Math.sin(angle) * radius * 0.76, -Math.cos(angle) * radius * 0.86);
      drawFilling(
        stage,
        {
          ...center,
          angle: pose.angle + angle,
          halfWidth: radius * 0.42,
          halfHeight: radius * 0.25,
          cornerRadius: radius * 0.24,
        },
        0.85,
      );
    }
  }
  drawFoldedHalf(stage.canvas, {
    ...fold,
    radius: radius * 0.9,
    pose: { ...pose, ...toWorldPoint(pose, 0, radius * 0.08) },
  });
}

/** A wrap folded into a cone that opens towards -y: the back, the filling, then two overlapping flaps. */
function drawCone(stage: Stage, pose: Pose, elevation: number): void {
  const { canvas, scene } = stage;
  const color = getWrapperColor(scene);
  const opening = {
    ...toWorldPoint(pose, 0, -78),
    angle: pose.angle,
    halfWidth: 128,
    halfHeight: 134,
    cornerRadius: 126,
  };
  drawDough(canvas, opening, { color, elevation });
  drawFilling(stage, { ...opening, ...toWorldPoint(pose, 0, -58), halfWidth: 112, cornerRadius: 110 }, 1.05);
  drawToppings(canvas, rejectByRole(listGarnishes(scene), 'bread', 'cream'), shrinkRegion(opening, 34));
  for (const side of [-1, 1]) {
    drawStamp(
      canvas,
      { ...pose, elevation: elevation + 14 + side * 3 },
      {
        radius: 225,
        gloss: 0.15,
        depthTolerance: Infinity,
        shader: fragment => {
          const { x, y } = fragment;
          const halfWidth = 108 - y * 0.3;
          const flapInset = y + 18 + x * side * 0.72 - x * x * 0.0016;
          const inset = Math.min(halfWidth - Math.abs(x), flapInset * 0.8, 205 - y - x * x * 0.008);
          if (inset < 0) {
            return false;
          }
          fragment.height =
            34 * getDomeHeight(x / (halfWidth + 2)) +
            4 * getBevelHeight(inset, 5) +
            shadeBlisters(fragment, color, 0.7);
          return true;
        },
      },
    );
  }
}

const ROLL_POSITIONS: Point[] = [
  { x: -100, y: -55 },
  { x: 108, y: -45 },
  { x: -182, y: 140 },
  { x: 188, y: 150 },
  { x: 2, y: 205 },
];

/** A roll cut into lengths that stand with the filling upwards. */
export function drawCutRolls(stage: Stage): void {
  const { canvas, scene } = stage;
  const nori = listComponents(scene).find(({ ingredientId }) => ingredientId === 'nori');
  const color = nori?.appearance.color ?? getWrapperColor(scene);
  const radius = 96;
  const well = drawPlate(stage, createCircle({ x: 0, y: 55 }, 318));
  for (const base of ROLL_POSITIONS) {
    const top = drawSideWall(canvas, base, {
      outline: createCircleOutline(radius),
      radius,
      length: 92,
      elevation: well.level,
      shader: fragment => shadeBlisters(fragment, color, 0.4),
    });
    drawLiquid(canvas, createCircle(top, radius + 1), {
      color,
      level: top.elevation,
      roughness: 0.5,
      swirlDepth: 2,
      gloss: 0.1,
    });
    drawFilling(stage, createCircle(top, radius - 5), 0.8);
  }
}

function drawTaco(stage: Stage, region: Region, elevation: number): void {
  const { canvas, scene } = stage;
  const components = listComponents(scene);
  const cup = findByRole(components, 'bread', 'flour') ? undefined : findByRole(components, 'leaf');
  const leaf = cup?.appearance.cuts.default;
  if (leaf) {
    leaf.paint(canvas, {
      ...region,
      angle: region.angle + Math.PI / 2,
      scale: 135 / leaf.radius,
      elevation,
      slope: { x: 0, y: 0 },
    });
  } else {
    drawDough(canvas, region, { color: getWrapperColor(scene), elevation });
  }
  const filling = { ...region, halfWidth: 72, halfHeight: 118, cornerRadius: 70 };
  drawFilling({ ...stage, scene: omitComponent(scene, cup) }, filling, 0.9);
  drawToppings(canvas, listGarnishes(scene), filling, 0.9);
}

export function drawWrap(stage: Stage): void {
  const { scene } = stage;
  const well = drawPlatter(stage);
  if (/taco|tostada|cups|boats|lettuce wrap/.test(scene.title)) {
    for (const index of [-1, 0, 1]) {
      const center = toWorldPoint(well, index * 178, index === 0 ? -48 : 40);
      drawTaco(
        stage,
        { ...createCircle(center, 138), angle: well.angle + 0.25 },
        well.level + 12 + index * 8,
      );
    }
  } else if (
    /quesadilla|pitta|pocket|dosa|crêpe|crepe|fold|lefse|oatcakes|piadina|bolani|enfrijoladas|gözleme/.test(
      scene.title,
    )
  ) {
    for (const side of [-1, 1]) {
      const pose = { ...toWorldPoint(well, side * 128 - 82, side * 8 + 20), angle: well.angle + 1.3 };
      drawFilledFold(stage, { pose, radius: 182, color: getWrapperColor(scene), browning: 0.8 });
    }
  } else {
    for (const side of [-1, 1]) {
      drawCone(
        stage,
        { ...toWorldPoint(well, side * 128 - 10, side * 10), angle: well.angle + 0.2 + side * 0.06 },
        well.level,
      );
    }
  }
}
