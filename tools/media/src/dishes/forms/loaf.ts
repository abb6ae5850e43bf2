import { smoothstep } from '../../shared/math';
import { createTurnedOutline, shrinkRegion, toWorldPoint } from '../engine/geometry';
import { getBevelHeight } from '../engine/math';
import { drawStamp, type Placement } from '../engine/stamp';
import { SLICE_OUTLINES } from '../layers/bread';
import { getCrumb, shadeCutFace } from '../layers/crumb';
import type { Stage } from '../stage';
import { drawBoard, drawParchment } from '../tableware/vessels';
import { decorateTop, drawBakedBlock } from './cakes';

function drawLoafSlice({ canvas, scene }: Stage, placement: Placement): void {
  const crumb = getCrumb(scene);
  drawStamp(
    canvas,
    { ...placement, scale: 0.8 },
    {
      radius: 210,
      gloss: 0.1,
      depthTolerance: Infinity,
      shader: fragment => {
        const inset = SLICE_OUTLINES.tin(fragment.x, fragment.y) + fragment.sampleNoise(36) * 4;
        const pore = shadeCutFace(fragment, crumb);
        fragment.applyBrowning(smoothstep(17, 5, inset) * crumb.browning * 1.4);
        fragment.height = 12 + 10 * getBevelHeight(inset, 7) - pore * 1.1;
        return inset > 0;
      },
    },
  );
}

/** A loaf with its cut end towards the viewer and two slices lying beside it, out of its shadow. */
export function drawLoaf(stage: Stage): void {
  const { random } = stage.canvas;
  const board = drawBoard(stage, { y: 50, halfWidth: 325, halfHeight: 280, cornerRadius: 34 });
  drawParchment(stage.canvas, shrinkRegion(board, 10));
  const region = {
    x: 112,
    y: 45,
    angle: random.nextFloat(0.2, 0.36),
    halfWidth: 116,
    halfHeight: 190,
    cornerRadius: 16,
  };
  const axis = toWorldPoint({ x: 0, y: 0, angle: region.angle }, 0, 1);
  const top = drawBakedBlock(stage, {
    base: region,
    outline: createTurnedOutline(region),
    radius: 225,
    length: 165,
    elevation: board.level,
    rise: 28,
    isCrust: ({ outlineX, outlineY }) => outlineX * axis.x + outlineY * axis.y < region.halfHeight - 2.5,
  });
  decorateTop(stage, { ...shrinkRegion(region, 16), x: top.x, y: top.y });
  drawLoafSlice(stage, { x: -188, y: 40, angle: -0.25 + random.nextOffset(0.1), elevation: board.level });
  drawLoafSlice(stage, { x: -158, y: 178, angle: random.nextOffset(0.15), elevation: board.level + 16 });
}
