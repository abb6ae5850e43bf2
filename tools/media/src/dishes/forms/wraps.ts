import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import {
  createBoxOutline,
  createCircle,
  shrinkRegion,
  toWorldPoint,
  type Pose,
  type Region,
} from '../engine/geometry';
import { getBevelHeight, getDomeHeight, getLength, smoothstep } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { shadeBlisters } from '../layers/bread';
import { drawMound } from '../layers/purees';
import { tossComponents } from '../layers/scatter';
import { drawToppings } from '../layers/toppings';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole, findByRole, listComponents, rejectByRole, type Scene } from '../scene/scene';
import type { Stage } from '../stage';
import { drawPlatter } from '../tableware/vessels';
import { drawDough } from './breads';
import { getLightCoating, listGarnishes, listSolids } from './contents';

function getWrapperColor(scene: Scene): Color {
  const components = listComponents(scene);
  return (
    findByRole(components, 'bread', 'pastry')?.appearance.color ??
    getMixtureColor(filterByRole(components, 'flour', 'egg'))
  );
}

/** Fills `region` with the spread and the pieces, all at about the height of what is under them. */
export function drawFilling({ canvas, scene }: Stage, region: Region, scale: number): void {
  const solids = rejectByRole(listSolids(scene), 'bread', 'pastry');
  const color = getMixtureColor(rejectByRole(scene.base, 'flour'), solids);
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
export function drawFoldedHalf(canvas: Canvas, { pose, radius, color, browning }: Fold): void {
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
    radius: radius * 0.94,
    pose: { ...pose, ...toWorldPoint(pose, 0, radius * 0.05) },
  });
}

/** Half a rolled wrap, cut on the slant so that the filling faces up. */
function drawRoll(stage: Stage, pose: Pose, elevation: number): void {
  const [halfWidth, halfHeight] = [92, 190];
  const outline = createBoxOutline({ halfWidth, halfHeight, cornerRadius: 72 });
  const color = getWrapperColor(stage.scene);
  const browning = listComponents(stage.scene).some(({ ingredientId }) => ingredientId === 'rice-paper')
    ? 0.04
    : 0.6;
  drawStamp(
    stage.canvas,
    { ...pose, elevation },
    {
      radius: halfHeight + 20,
      gloss: 0.15,
      depthTolerance: 30,
      shader: fragment => {
        const { x, y } = fragment;
        const inset = outline(x, y);
        const flap = smoothstep(0, 3, x * 1.1 + y - 70) * smoothstep(110, 0, x * 1.1 + y - 70);
        const cutFace = smoothstep(1.04, 0.94, getLength(x / 84, (y + 88) / 96));
        const roll = 52 * getDomeHeight(x / (halfWidth + 2)) * getBevelHeight(inset, 30) + flap * 4;
        fragment.height = 6 + roll + (42 - roll) * cutFace + shadeBlisters(fragment, color, browning);
        return inset > 0;
      },
    },
  );
  const opening = {
    ...toWorldPoint(pose, 0, -90),
    angle: pose.angle,
    halfWidth: 82,
    halfHeight: 94,
    cornerRadius: 80,
  };
  drawFilling(stage, opening, 0.85);
  drawToppings(
    stage.canvas,
    rejectByRole(listGarnishes(stage.scene), 'bread'),
    shrinkRegion(opening, 14),
    0.85,
  );
}

function drawTaco(stage: Stage, region: Region, elevation: number): void {
  const { canvas, scene } = stage;
  const components = listComponents(scene);
  const leaf = findByRole(components, 'bread', 'flour')
    ? undefined
    : findByRole(components, 'leaf')?.appearance.cuts.default;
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
  drawFilling(stage, filling, 0.9);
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
  } else if (/quesadilla|pitta|pocket|dosa|crêpe|crepe|fold|piadina|gözleme/.test(scene.title)) {
    for (const side of [-1, 1]) {
      const pose = { ...toWorldPoint(well, side * 128 - 82, side * 8 + 20), angle: well.angle + 1.3 };
      drawFilledFold(stage, { pose, radius: 182, color: getWrapperColor(scene), browning: 0.8 });
    }
  } else {
    for (const side of [-1, 1]) {
      drawRoll(
        stage,
        { ...toWorldPoint(well, side * 108, side * 12), angle: well.angle + 0.3 + side * 0.07 },
        well.level,
      );
    }
  }
}
