import { getLength, smoothstep } from '../../shared/math';
import { createColorRange } from '../engine/color';
import { PLAIN_FINISH } from '../engine/finish';
import { createCircle, movePoint, ORIGIN, shrinkRegion, toWorldPoint } from '../engine/geometry';
import { FULL_TURN, getBevelHeight, QUARTER_TURN } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { shadeBlisters } from '../layers/bread';
import { drawLiquid } from '../layers/purees';
import { drawToppings } from '../layers/toppings';
import { createChunk } from '../painters/chunk';
import { findByRole, listComponents, omitComponent, type Component } from '../scene/scene';
import type { Stage } from '../stage';
import { drawBakingDish, drawPlate } from '../tableware/vessels';
import { drawBakedToppings } from './bakes';
import { listGarnishes } from './contents';
import { getWrapperColor } from './wraps';

const PARCEL_COUNT = 5;

/** Leaves, tortillas or pasta sheets, rolled around their filling and baked in the sauce. */
function drawBakedRolls(stage: Stage, wrapper: Component): void {
  const { canvas, scene } = stage;
  const well = drawBakingDish(stage);
  const roll = createChunk({
    size: 50,
    elongation: 1.6,
    thickness: 0.7,
    roundness: 0.8,
    colors: createColorRange(wrapper.appearance.color),
    roughness: 0.3,
    grainDepth: 0.3,
  });
  const finish = {
    ...PLAIN_FINISH,
    browning: 0.3,
    sauceColor: scene.baseColor,
    sauceAmount: 0.05,
    liquidLevel: well.level + 18,
  };
  drawLiquid(canvas, well, { color: scene.baseColor, level: well.level, roughness: 1.6 });
  for (const x of [-162, -54, 54, 162]) {
    for (const y of [-82, 82]) {
      roll.paint(canvas, {
        ...toWorldPoint(well, x, y),
        angle: well.angle + QUARTER_TURN,
        elevation: well.level,
        slope: ORIGIN,
        finish,
      });
    }
  }
  drawBakedToppings({ ...stage, scene: omitComponent(scene, wrapper) }, shrinkRegion(well, 50));
}

/** Dumplings, pasties and leaf rolls, whose filling is hidden. */
export function drawParcels(stage: Stage): void {
  const { canvas, scene } = stage;
  const components = listComponents(scene);
  const leaf = findByRole(components, 'flour', 'pastry')
    ? undefined
    : components.find(({ ingredientId }) => /cabbage|chard/.test(ingredientId));
  const wrapper = scene.form === 'bake' ? findByRole(components, 'bread', 'pastry') : leaf;
  if (wrapper) {
    drawBakedRolls(stage, wrapper);
    return;
  }
  const well = drawPlate(stage);
  const color = getWrapperColor(scene);
  const browning = ['steam', 'simmer', 'no_cook'].includes(scene.method) ? 0.06 : 0.75;
  const startAngle = canvas.random.nextAngle();
  for (let index = 0; index < PARCEL_COUNT; index++) {
    const angle = startAngle + (index * FULL_TURN) / PARCEL_COUNT;
    drawStamp(
      canvas,
      { ...movePoint(ORIGIN, angle, 134), angle: angle - 0.25, elevation: well.level + 4 },
      {
        radius: 112,
        depthTolerance: 20,
        shader: fragment => {
          const { x, y } = fragment;
          const rimInset = 106 - getLength(x, y);
          const foldInset = 20 - y - x * x * 0.001;
          const pleat = Math.sin(Math.atan2(y, x) * 26) * smoothstep(30, 12, rimInset);
          const body = smoothstep(14, 62, rimInset);
          fragment.height =
            getBevelHeight(foldInset, 24) * (7 * getBevelHeight(rimInset, 6) + body * 24) +
            pleat * 1.8 +
            shadeBlisters(fragment, color, browning * 0.5);
          fragment.applyBrowning(browning * (body * 0.3 + pleat * 0.2));
          return rimInset + pleat * 1.5 > 0 && foldInset > 0;
        },
      },
    );
  }
  drawToppings(canvas, listGarnishes(scene), createCircle(ORIGIN, 180));
}
