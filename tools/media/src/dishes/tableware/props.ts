import { createCircle, type Point } from '../engine/geometry';
import { drawGrainMound } from '../layers/grains';
import { drawLiquid, drawMound } from '../layers/purees';
import { pickSpacedPoint } from '../layers/scatter';
import { scalePainter } from '../painters/painter';
import { hasRole, type Component } from '../scene/scene';
import type { Stage } from '../stage';
import { drawSmallBowl } from './vessels';

const PINCH_BOWL_RADIUS = 62;
/** About the height of the linen, which is drawn afterwards. */
const PROP_ELEVATION = 5;

function drawPinchBowl(stage: Stage, component: Component, center: Point): void {
  const { color, cuts } = component.appearance;
  // Grains and lentils are smaller before they are cooked.
  const painter = cuts.prop ?? (cuts.default && scalePainter(cuts.default, 0.62));
  const well = drawSmallBowl(stage, center, PINCH_BOWL_RADIUS);
  if (painter) {
    drawGrainMound(stage.canvas, painter, { center, radius: well.halfWidth - painter.radius * 0.8 });
  } else if (hasRole(component, 'sauce')) {
    drawLiquid(stage.canvas, well, {
      color,
      level: well.level,
      roughness: 0.1,
      swirlDepth: 0.8,
      gloss: 0.95,
    });
  } else {
    drawMound(stage.canvas, createCircle(center, 40), { color, height: 16, roughness: 1.6, gloss: 0 });
  }
}

/** Lays the scene's raw ingredients on the table, one at each of `positions`. */
export function drawProps(stage: Stage, positions: Point[], scale: number): void {
  const { canvas, scene } = stage;
  scene.props.slice(0, positions.length).forEach((component, index) => {
    const prop = component.appearance.cuts.prop ?? component.appearance.cuts.default;
    const center = positions[index];
    if (!prop || prop.radius < (hasRole(component, 'fruit') ? 11 : 15) || (index === 0 && prop.reach < 21)) {
      drawPinchBowl(stage, component, center);
    } else if (prop.reach > 37) {
      // A long prop lies along the rim of the dish.
      const angle = Math.atan2(center.x, -center.y) + canvas.random.nextOffset(0.3);
      scalePainter(prop, scale).paint(canvas, { ...center, angle, elevation: PROP_ELEVATION });
    } else {
      const occupied: Point[] = [];
      for (let count = prop.radius > 15 ? 3 : 6; count > 0; count--) {
        const point = pickSpacedPoint(canvas.random, createCircle(center, 46 * scale), 0, occupied);
        scalePainter(prop, scale).paint(canvas, { ...point, elevation: PROP_ELEVATION });
      }
    }
  });
}
