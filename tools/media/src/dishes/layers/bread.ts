import { getLength, smoothstep } from '../../shared/math';
import type { BreadShape } from '../appearance/appearance';
import type { Canvas } from '../engine/canvas';
import type { Color } from '../engine/color';
import type { Fragment } from '../engine/fragment';
import { createBoxOutline, createCircleOutline, type Outline } from '../engine/geometry';
import { getBevelHeight } from '../engine/math';
import { drawStamp, type Placement } from '../engine/stamp';
import type { Component } from '../scene/scene';

const TIN_LOAF_BODY = createBoxOutline({ halfWidth: 122, halfHeight: 135, cornerRadius: 26 });
const TIN_LOAF_CROWN = createBoxOutline({ halfWidth: 136, halfHeight: 68, cornerRadius: 66 });

export const SLICE_OUTLINES: Record<BreadShape, Outline> = {
  tin: (x, y) => Math.max(TIN_LOAF_BODY(x, y - 18), TIN_LOAF_CROWN(x, y + 88)),
  oval: createBoxOutline({ halfWidth: 122, halfHeight: 178, cornerRadius: 118 }),
  round: createCircleOutline(136),
  ring: (x, y) => 58 - Math.abs(getLength(x, y) - 80),
  flat: createBoxOutline({ halfWidth: 126, halfHeight: 165, cornerRadius: 126 }),
  cracker: createBoxOutline({ halfWidth: 112, halfHeight: 170, cornerRadius: 12 }),
};

/** The blisters and scorch marks that a hot pan leaves on a flatbread or a crêpe. Returns their height. */
export function shadeBlisters(fragment: Fragment, color: Color, browning: number): number {
  const swell = fragment.sampleNoise(75);
  const blister = smoothstep(0.12, 0.8, fragment.sampleNoise(24) + swell * 0.4);
  fragment.setColor(color);
  fragment.applyBrowning(browning * (0.1 + swell * 0.12 + blister));
  return blister * 2 + swell * 3;
}

/** A slice of `bread`, or a whole flatbread, with its long axis along y. */
export function drawBread(
  canvas: Canvas,
  { appearance }: Component,
  placement: Placement,
  toasting = 0.35,
): void {
  const { shape = 'oval', crustColor = appearance.color } = appearance.bread ?? {};
  const outline = SLICE_OUTLINES[shape];
  drawStamp(canvas, placement, {
    radius: 210,
    gloss: 0.05,
    depthTolerance: 25,
    shader: fragment => {
      const swell = fragment.sampleNoise(45);
      const inset = outline(fragment.x, fragment.y) + swell * 4;
      if (inset < 0) {
        return false;
      }
      if (shape === 'flat') {
        fragment.height = 4 + 10 * getBevelHeight(inset, 16) + shadeBlisters(fragment, appearance.color, 0.7);
        return true;
      }
      const pore = smoothstep(0.25, 0.6, fragment.sampleNoise(6, 9));
      fragment.setColor(appearance.color);
      fragment.applyBrowning(toasting * (0.6 + swell) * smoothstep(6, 34, inset) + pore * 0.16);
      fragment.mixColor(crustColor, smoothstep(11, 4, inset + swell * 3));
      fragment.height = 10 + 12 * getBevelHeight(inset, 7) - pore * 1.3;
      return true;
    },
  });
}
