// Coordinates are metres from the head joint, before HEAD_SCALE; x is the distance from the centre line.
import { getLength, smoothstep } from '../../shared/math';
import { copyColor, mixColor, parseColor, type Color, type Paint } from '../raster/color';
import { HEAD_SCALE } from '../sculpt/headFields';
import { BIND_POSE } from '../skeleton/bindPose';
import { TRUNK } from '../skeleton/bones';
import type { Presenter } from './presenters';

const HEAD_JOINT = BIND_POSE.positions[TRUNK.head];
const WHITE = parseColor('#ffffff');
const DARK_BROWN = parseColor('#33231f');
const GLASSES_COLOR = parseColor('#7a4a45');

function paintEye(color: Color, signedX: number, y: number): void {
  const x = Math.abs(signedX);
  const across = (x - 0.03) / 0.0135;
  const opening = 1 - across * across;
  const upperLid = 0.0635 + 0.0068 * opening + 0.0003 * across;
  const lowerLid = 0.0635 - 0.004 * opening + 0.0003 * across;
  if (opening > 0 && y < upperLid && y > lowerLid) {
    mixColor(color, WHITE, 0.85);
    if (getLength(x - 0.0295, y - 0.0652) < 0.0068) {
      copyColor(color, DARK_BROWN);
    }
    if (getLength(signedX - Math.sign(signedX) * 0.0295 - 0.002, y - 0.0668) < 0.0013) {
      copyColor(color, WHITE);
    }
  }
  const lashLine = upperLid + Math.max(0, across - 1) * 0.012;
  if (across > -1 && across < 1.2 && Math.abs(y - lashLine) < 0.0011 + 0.0004 * across) {
    copyColor(color, DARK_BROWN);
  }
}

function paintBrow(color: Color, x: number, y: number, browColor: Color): void {
  const across = (x - 0.033) / 0.018;
  if (Math.abs(across) >= 1) {
    return;
  }
  const arch = 0.0855 - 0.0036 * across * across - 0.0004 * across;
  if (Math.abs(y - arch) < 0.0019 * Math.sqrt(1 - across * across) * (1 - 0.3 * across)) {
    mixColor(color, browColor, 0.85);
  }
}

function paintMouth(color: Color, x: number, y: number, lipColor: Color): void {
  const fullness = 1 - (x / 0.021) ** 2;
  if (fullness <= 0) {
    return;
  }
  const aboveSmile = y - (0.0175 - 0.006 * fullness);
  if (aboveSmile < 0.0036 * fullness && aboveSmile > -0.0062 * fullness) {
    mixColor(color, lipColor, 0.85);
  }
  if (Math.abs(aboveSmile) < 0.0006) {
    mixColor(color, DARK_BROWN, 0.45);
  }
}

function paintLines(color: Color, x: number, y: number): void {
  const isSmileLine = y > 0.012 && y < 0.036 && Math.abs(x - (0.03 - 20 * (y - 0.012) ** 2)) < 0.0008;
  const isForeheadLine = x < 0.03 && Math.abs(y - (0.102 - 2 * x * x)) < 0.0006;
  if (isSmileLine || isForeheadLine) {
    mixColor(color, DARK_BROWN, 0.16);
  }
}

function paintGlasses(color: Color, x: number, y: number): void {
  const outsideLens = getLength((x - 0.031) * 0.8, y - 0.064) - 0.0165;
  const isBridgeOrArm = outsideLens > 0 && Math.abs(y - 0.069) < 0.0012;
  if (Math.abs(outsideLens) < 0.0012 || isBridgeOrArm) {
    copyColor(color, GLASSES_COLOR);
  }
}

function paintBeard(color: Color, x: number, y: number, hairColor: Color): void {
  const upperEdge = 0.027 - 0.008 * smoothstep(0.012, 0.035, x) + 0.04 * smoothstep(0.045, 0.07, x);
  mixColor(color, hairColor, 0.75 * smoothstep(0.002, -0.002, y - upperEdge) * smoothstep(-0.04, -0.03, y));
}

export function createFacePaint({ colors, features }: Presenter): Paint {
  const [lipColor, browColor, hairColor] = [colors.lips, colors.brows, colors.hair].map(parseColor);
  const hasBeard = features.includes('beard');
  const hasLines = features.includes('lines');
  const hasGlasses = features.includes('glasses');
  return (color, restX, restY, restZ) => {
    const x = Math.abs(restX) / HEAD_SCALE;
    const y = (restY - HEAD_JOINT.y) / HEAD_SCALE;
    const z = (restZ - HEAD_JOINT.z) / HEAD_SCALE;
    if (z < 0.018) {
      return;
    }
    if (hasBeard) {
      paintBeard(color, x, y, hairColor);
    }
    if (z > 0.05) {
      mixColor(color, lipColor, 0.2 * smoothstep(0.022, 0, getLength(x - 0.041, y - 0.033)));
      paintEye(color, restX / HEAD_SCALE, y);
      paintBrow(color, x, y, browColor);
      paintMouth(color, x, y, lipColor);
    }
    if (hasLines) {
      paintLines(color, x, y);
    }
    if (hasGlasses) {
      paintGlasses(color, x, y);
    }
  };
}
