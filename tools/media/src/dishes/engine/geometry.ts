import { getLength } from '../../shared/math';

/** World units. The origin is the centre of the dish, y points down, and a bowl's radius is about 260. */
export interface Point {
  x: number;
  y: number;
}

/** A position and a rotation in radians. */
export interface Pose extends Point {
  angle: number;
}

export interface RoundedBox {
  halfWidth: number;
  halfHeight: number;
  cornerRadius: number;
}

export type Region = Pose & RoundedBox;

/** A signed distance field in local coordinates: positive inside the shape. */
export type Outline = (x: number, y: number) => number;

/** A curve with `progress` from 0 to 1. */
export type Curve = (progress: number) => Point;

export const ORIGIN: Point = { x: 0, y: 0 };

export function createCircle(center: Point, radius: number): Region {
  return { x: center.x, y: center.y, angle: 0, halfWidth: radius, halfHeight: radius, cornerRadius: radius };
}

export function createCircleOutline(radius: number): Outline {
  return (x, y) => radius - getLength(x, y);
}

export function createBoxOutline({ halfWidth, halfHeight, cornerRadius }: RoundedBox): Outline {
  return (x, y) => {
    const excessX = Math.abs(x) - halfWidth + cornerRadius;
    const excessY = Math.abs(y) - halfHeight + cornerRadius;
    if (excessX > 0 && excessY > 0) {
      return cornerRadius - getLength(excessX, excessY);
    }
    return cornerRadius - (excessX > excessY ? excessX : excessY);
  };
}

/** The outline of `region` about its own centre, turned by its angle. */
export function createTurnedOutline(region: Region): Outline {
  const outline = createBoxOutline(region);
  const [cosine, sine] = [Math.cos(region.angle), Math.sin(region.angle)];
  return (x, y) => outline(x * cosine + y * sine, y * cosine - x * sine);
}

/** A circular sector with its apex at the origin, symmetric about the direction `angle`. */
export function createSectorOutline(sector: { radius: number; angle: number; halfSpan: number }): Outline {
  const [axisX, axisY] = [Math.cos(sector.angle), Math.sin(sector.angle)];
  const [spanCosine, spanSine] = [Math.cos(sector.halfSpan), Math.sin(sector.halfSpan)];
  return (x, y) => {
    const sideInset = (x * axisX + y * axisY) * spanSine - Math.abs(y * axisX - x * axisY) * spanCosine;
    return Math.min(sideInset, sector.radius - getLength(x, y));
  };
}

export function shrinkRegion(region: Region, margin: number): Region {
  return {
    ...region,
    halfWidth: region.halfWidth - margin,
    halfHeight: region.halfHeight - margin,
    cornerRadius: Math.max(region.cornerRadius - margin, 4),
  };
}

export function getArea({ halfWidth, halfHeight, cornerRadius }: RoundedBox): number {
  return 4 * halfWidth * halfHeight - (4 - Math.PI) * cornerRadius ** 2;
}

export function getBoundingRadius({ halfWidth, halfHeight, cornerRadius }: RoundedBox): number {
  return getLength(halfWidth - cornerRadius, halfHeight - cornerRadius) + cornerRadius;
}

export function getDistance(first: Point, second: Point): number {
  return getLength(first.x - second.x, first.y - second.y);
}

/** Converts the local coordinates `x` and `y` of `pose` to world coordinates. */
export function toWorldPoint(pose: Pose, x: number, y: number): Point {
  const [cosine, sine] = [Math.cos(pose.angle), Math.sin(pose.angle)];
  return { x: pose.x + x * cosine - y * sine, y: pose.y + x * sine + y * cosine };
}

export function movePoint(point: Point, angle: number, distance: number): Point {
  return { x: point.x + Math.cos(angle) * distance, y: point.y + Math.sin(angle) * distance };
}

/** A parabola centred on `pose`. A `bend` of 0 is straight. */
export function createArc(pose: Pose, length: number, bend: number): Curve {
  return progress => toWorldPoint(pose, (progress - 0.5) * length, bend * length * (progress - 0.5) ** 2);
}

export function createLine(start: Point, end: Point): Curve {
  return progress => ({
    x: start.x + (end.x - start.x) * progress,
    y: start.y + (end.y - start.y) * progress,
  });
}
