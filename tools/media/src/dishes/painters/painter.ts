import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import { toWorldPoint, type Pose } from '../engine/geometry';
import type { Placement } from '../engine/stamp';

/** Draws one piece of a food. The piece's long axis is its local x axis. */
export interface Painter {
  /** Radius of a circle with about the piece's area. Layouts derive counts and spacing from it. */
  radius: number;
  /** Half the piece's longest extent. Layouts keep this much clear of a rim. */
  reach: number;
  /** The dominant color. */
  color: Color;
  /** How pieces lie in a group. By default they are heaped. */
  arrangement?: 'shingled' | 'parallel';
  paint: (canvas: Canvas, placement: Placement) => void;
}

/** The placement of a piece that consists of several shapes. */
type GroupPlacement = Placement & Pose & { scale: number; elevation: number };

export function varyScale(canvas: Canvas, placement: Placement, spread = 0.14): Placement {
  return { ...placement, scale: (placement.scale ?? 1) * (1 + canvas.random.nextOffset(spread)) };
}

/** Fixes the optional parts of `placement`, so that all shapes of one piece share them. */
export function resolvePlacement(canvas: Canvas, placement: Placement, radius: number): GroupPlacement {
  const { angle = canvas.random.nextAngle(), scale = 1 } = placement;
  const elevation = placement.elevation ?? canvas.getRestingHeight(placement, radius * scale, 0.8);
  return { ...placement, angle, scale, elevation };
}

/** Returns the placement of a part from its offset in the local coordinates of `group`. */
export function placePart(
  group: GroupPlacement,
  { x = 0, y = 0, angle = 0, height = 0, scale = 1 }: Partial<Pose & { height: number; scale: number }>,
): GroupPlacement {
  return {
    ...toWorldPoint(group, x * group.scale, y * group.scale),
    angle: group.angle + angle,
    scale: group.scale * scale,
    elevation: group.elevation + height * group.scale,
    finish: group.finish,
  };
}

export function scalePainter(painter: Painter, factor: number): Painter {
  return {
    ...painter,
    radius: painter.radius * factor,
    reach: painter.reach * factor,
    paint: (canvas, placement) =>
      painter.paint(canvas, { ...placement, scale: (placement.scale ?? 1) * factor }),
  };
}

/** Scales `painter` down, if necessary, so that its reach is at most `maxReach`. */
export function limitReach(painter: Painter, maxReach: number): Painter {
  return scalePainter(painter, Math.min(1, maxReach / painter.reach));
}
