import { createCircle, createCircleOutline, movePoint, ORIGIN, type Point } from '../engine/geometry';
import { FULL_TURN, QUARTER_TURN } from '../engine/math';
import { drawCrust, drawInclusions, getCrumb } from '../layers/crumb';
import { drawDrizzle } from '../layers/drizzles';
import { drawHeap } from '../layers/heaps';
import { drawToppings, isSubstantial } from '../layers/toppings';
import { filterByRole, hasRole, type Component } from '../scene/scene';
import type { Stage } from '../stage';
import { drawPlate, drawShallowBowl } from '../tableware/vessels';

interface Round {
  center: Point;
  radius: number;
  height: number;
  bevelWidth: number;
  elevation: number;
  roughness: number;

  isPanCooked?: boolean;
}

function drawRound(
  { canvas, scene }: Stage,
  { center, elevation, ...round }: Round,
  toppings: Component[],
): void {
  const crumb = getCrumb(scene);
  const browning = crumb.browning * (round.isPanCooked ? 1.25 : 0.8);
  drawCrust(
    canvas,
    { ...crumb, browning },
    { ...center, elevation },
    { ...round, outline: createCircleOutline(round.radius), wobble: 2 + round.roughness * 3.5 },
  );
  drawInclusions(canvas, crumb, createCircle(center, round.radius - 5), 0.7);
  drawToppings(canvas, toppings, createCircle(center, round.radius - 8), 0.9);
}

function listRingPoints({
  count,
  radius,
  startAngle,
}: {
  count: number;
  radius: number;
  startAngle: number;
}): Point[] {
  return Array.from({ length: count }, (_, index) =>
    movePoint(ORIGIN, startAngle + (index * FULL_TURN) / count, radius),
  );
}

/** Fritters, fishcakes and burgers, with their salad and sauce in the last places of the ring. */
export function drawPatties(stage: Stage): void {
  const { canvas, scene } = stage;
  const well = drawPlate(stage);
  const sides = [
    ...scene.sides,
    ...filterByRole(scene.pieces, 'noodle'),
    ...scene.toppings.filter(component => isSubstantial(component) || hasRole(component, 'cream')),
  ].slice(0, 3);
  const points = listRingPoints({
    count: sides.length > 2 ? 6 : 5,
    radius: 140,
    startAngle: canvas.random.nextAngle(),
  });
  sides.forEach((component, index) => {
    const point = points[index];
    drawHeap(canvas, component, { ...point, angle: Math.atan2(point.y, point.x) + QUARTER_TURN, radius: 84 });
  });
  points.slice(sides.length).forEach((center, index) => {
    drawRound(
      stage,
      {
        center,
        radius: 96,
        height: 20,
        bevelWidth: 24,
        elevation: well.level + 6 + index * 6,
        roughness: 1.7,
        isPanCooked: true,
      },
      [],
    );
  });
  const glaze =
    /sauce|glaze/.test(scene.title) && scene.toppings.length === 0
      ? scene.base.find(({ appearance }) => appearance.tintStrength > 1.2)
      : undefined;
  if (glaze) {
    drawDrizzle(canvas, createCircle(ORIGIN, 235), glaze.appearance.color);
  }
  drawToppings(
    canvas,
    scene.toppings.filter(component => !sides.includes(component)),
    createCircle(ORIGIN, 185),
  );
}

export function drawBalls(stage: Stage): void {
  const { random } = stage.canvas;
  const well = random.pickItem([drawPlate, drawShallowBowl])(stage);
  const startAngle = random.nextAngle();
  const points = [
    ...listRingPoints({ count: 8, radius: 166, startAngle }),
    ...listRingPoints({ count: 3, radius: 64, startAngle }),
  ];
  // Fine toppings are a coating, so they are applied several times.
  const coating = stage.scene.toppings.flatMap(component =>
    hasRole(component, 'seed', 'nut') ? [component, component, component] : [component],
  );
  points.forEach((point, index) => {
    const radius = random.nextFloat(56, 62);
    const center = movePoint(point, random.nextAngle(), 6);
    drawRound(
      stage,
      {
        center,
        radius,
        height: radius * 0.85,
        bevelWidth: radius,
        elevation: well.level + (index < 8 ? 4 : 16),
        roughness: 1.1,
      },
      coating,
    );
  });
}
