import { getLength, smoothstep } from '../../shared/math';
import {
  createCircle,
  createCircleOutline,
  createTurnedOutline,
  getBoundingRadius,
  shrinkRegion,
  type Region,
} from '../engine/geometry';
import { getBevelHeight, getPulse } from '../engine/math';
import { drawSideWall, type TopFace } from '../engine/sideWall';
import { drawStamp, type Stamp } from '../engine/stamp';
import { drawCrust, getCrumb } from '../layers/crumb';
import { drawMound } from '../layers/purees';
import { tossComponents } from '../layers/scatter';
import { getMixtureColor } from '../scene/mixtureColor';
import { filterByRole, hasRole, listComponents, rejectByRole, type Component } from '../scene/scene';
import type { Stage } from '../stage';
import { drawPlate } from '../tableware/vessels';
import { getLightCoating, listGarnishes, listSolids } from './contents';

const SLICE_THICKNESS = 30;
const FILLING_LAYER_THICKNESS = 17;
const FILLING_LAYER_COUNT = 3;

function drawSlice({ canvas }: Stage, bread: Component, region: Region, elevation: number): TopFace {
  const { color, bread: { crustColor = color } = {} } = bread.appearance;
  return drawSideWall(canvas, region, {
    outline: createTurnedOutline(region),
    radius: getBoundingRadius(region),
    length: SLICE_THICKNESS,
    elevation,
    shader: (fragment, { depth }) => {
      fragment.setColor(crustColor);
      fragment.mixColor(color, 0.4 - getPulse(depth - 0.55, 0.6) * 0.35 + fragment.sampleNoise(14) * 0.2);
    },
  });
}

/** Each layer is drawn higher up the screen than the last, so that its front edge stays in view. */
function drawFillingLayers({ canvas, scene }: Stage, region: Region, elevation: number): void {
  if (scene.form === 'patties') {
    const crumb = getCrumb(scene);
    const salad = [...scene.toppings, ...scene.sides].filter(component =>
      hasRole(component, 'leaf', 'vegetable'),
    );
    tossComponents(canvas, salad, shrinkRegion(region, -26), {
      coverage: 1.3,
      getElevation: () => elevation,
    });
    const patty = {
      outline: createCircleOutline(region.halfWidth + 4),
      radius: region.halfWidth + 4,
      height: 30,
      bevelWidth: 40,
      roughness: 2.4,
      wobble: 8,
    };
    drawCrust(
      canvas,
      { ...crumb, browning: 0.8 },
      { x: region.x, y: region.y - 22, elevation: elevation + 24 },
      patty,
    );
    return;
  }
  const fillings = rejectByRole(
    [...listSolids(scene), ...filterByRole(listGarnishes(scene), 'leaf', 'vegetable')],
    'bread',
    'cheese',
  );
  const leaves = filterByRole(fillings, 'leaf');
  const others = rejectByRole(fillings, 'leaf');
  const spread = [
    ...rejectByRole(scene.base, 'flour'),
    ...filterByRole([...scene.pieces, ...scene.toppings], 'cheese'),
  ];
  for (let layer = 0; layer < FILLING_LAYER_COUNT; layer++) {
    const layerRegion = { ...region, y: region.y - layer * FILLING_LAYER_THICKNESS };
    const components = layer === 0 && leaves.length > 0 ? leaves : others;
    if (layer === (leaves.length > 0 ? 1 : 0)) {
      drawMound(canvas, layerRegion, { color: getMixtureColor(spread, fillings), height: 6, roughness: 1.5 });
    }
    const floor = Math.max(elevation, canvas.getHeight(layerRegion));
    tossComponents(canvas, components, shrinkRegion(layerRegion, components === leaves ? -26 : -14), {
      coverage: 1.2,
      finish: getLightCoating(scene),
      getElevation: () => floor,
    });
  }
}

/** A sandwich or a filled roll, with its lid set back to show the filling. */
export function drawSandwich(stage: Stage): void {
  const { canvas, scene } = stage;
  const [bread] = filterByRole(listComponents(scene), 'bread');
  const { color, bread: { shape = 'tin', crustColor = color } = {} } = bread.appearance;
  const isRoll = shape === 'round' || shape === 'ring';
  const well = drawPlate(stage, createCircle({ x: 0, y: 55 }, 305));
  const angle = canvas.random.nextFloat(0.3, 0.55) * stage.theme.side;
  const region = isRoll
    ? createCircle({ x: 0, y: 75 }, 182)
    : { x: 0, y: 70, angle, halfWidth: 186, halfHeight: 152, cornerRadius: shape === 'tin' ? 30 : 120 };
  const outline = createTurnedOutline(region);
  const isToasted = /toast|croque|melt|reuben/.test(scene.title);
  const face: Stamp = {
    radius: getBoundingRadius(region),
    gloss: isRoll ? 0.3 : 0.05,
    shader: fragment => {
      const inset = outline(fragment.x, fragment.y);
      const swell = fragment.sampleNoise(50);
      const pore = smoothstep(0.2, 0.6, fragment.sampleNoise(7));
      const hole = shape === 'ring' ? smoothstep(75, 15, getLength(fragment.x, fragment.y + 14)) : 0;
      fragment.setColor(color);
      fragment.applyBrowning(pore * 0.12 + hole * 0.6 + (isToasted ? 0.35 + swell * 0.35 : 0));
      fragment.mixColor(
        crustColor,
        isRoll ? smoothstep(-20, 60, inset) * (0.7 + swell * 0.25) : smoothstep(10, 3, inset) * 0.8,
      );
      fragment.height =
        (isRoll ? 60 * getBevelHeight(inset, 140) : 5 * getBevelHeight(inset, 7)) - pore * 0.8 - hole * 45;
      return inset > 0;
    },
  };

  const bottom = drawSlice(stage, bread, region, well.level);
  drawStamp(canvas, { ...bottom, elevation: bottom.elevation - (isRoll ? 45 : 0) }, face);
  drawFillingLayers(stage, { ...region, y: bottom.y }, bottom.elevation);
  const lidRegion = { ...region, y: bottom.y - FILLING_LAYER_COUNT * FILLING_LAYER_THICKNESS - 34 };
  drawStamp(canvas, drawSlice(stage, bread, lidRegion, canvas.getHeight(lidRegion) - 14), face);
}
