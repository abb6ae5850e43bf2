// Clothes are painted per sample from the bind-pose position, which keeps edges crisp without textures.
import { copyColor, mixColor, parseColor, type Paint } from '../raster/color';
import { measureShirt } from '../sculpt/bodyFields';
import { attachToBone } from '../sculpt/distanceFields';
import { LIMBS } from '../skeleton/bones';
import { createFacePaint } from './facePaint';
import type { Presenter } from './presenters';

const ACCENT_COLOR = parseColor('#43b05c');
const OUTSOLE_COLOR = parseColor('#c5d6d0');
const LACE_COLOR = parseColor('#fbfdfc');
const TRIM_WIDTH = 0.011;

const getFootX = attachToBone(LIMBS.left.foot, x => x);
const getFootY = attachToBone(LIMBS.left.foot, (_x, y) => y);

export function createBodyPaint(presenter: Presenter): Paint {
  const { colors } = presenter;
  const [skin, shirt, trim, leggings] = [colors.skin, colors.shirt, colors.trim, colors.leggings].map(
    parseColor,
  );
  const paintFace = createFacePaint(presenter);
  return (color, signedX, y, z) => {
    const x = Math.abs(signedX);
    const shirtDistance = measureShirt(x, y, z);
    if (shirtDistance < 0) {
      copyColor(color, shirt);
      mixColor(color, trim, shirtDistance > -TRIM_WIDTH ? 0.8 : 0);
    } else if (y < 1 && y > 0.17 && x < 0.3) {
      // The side stripe makes hip and knee angles readable.
      const isStripe = Math.abs(z) < 0.006 && x > 0.088 + (0.88 - y) * 0.105;
      copyColor(color, leggings);
      mixColor(color, ACCENT_COLOR, isStripe ? 0.9 : 0);
    } else {
      copyColor(color, skin);
      if (y > 1.36) {
        paintFace(color, signedX, y, z);
      }
    }
  };
}

export const paintShoes: Paint = (color, signedX, y, z) => {
  const footX = getFootX(Math.abs(signedX), y, z);
  const footY = getFootY(Math.abs(signedX), y, z);
  const isLace = Math.abs(footX) < 0.017 && z > 0.04 && z < 0.115 && z % 0.019 < 0.007;
  if (footY < -0.07) {
    copyColor(color, OUTSOLE_COLOR);
  } else {
    copyColor(color, footY < -0.056 || isLace ? LACE_COLOR : ACCENT_COLOR);
  }
};
