import { getLength, smoothstep } from '../../shared/math';
import type { ColorRange } from '../engine/color';
import type { Shader } from '../engine/fragment';
import { getDomeHeight } from '../engine/math';
import { drawStamp } from '../engine/stamp';
import { createEllipsoid } from './ellipsoid';
import type { Painter } from './painter';

function createPastaPainter(shape: {
  length: number;
  width: number;
  colors: ColorRange;
  shader: Shader;
}): Painter {
  const stamp = {
    radius: shape.length * 1.25,
    gloss: 0.45,
    maxTilt: 0.2,
    depthTolerance: 12,
    shader: shape.shader,
  };
  return {
    radius: Math.sqrt(shape.length * shape.width) * 1.1,
    reach: shape.length,
    color: shape.colors[0],
    paint: (canvas, placement) => drawStamp(canvas, placement, stamp),
  };
}

export function createPenne(colors: ColorRange): Painter {
  const [length, width] = [36, 11];
  return createPastaPainter({
    length,
    width,
    colors,
    shader: fragment => {
      const across = fragment.y / width;
      const along = fragment.x + fragment.y * 0.8;
      if (Math.abs(across) > 1 || Math.abs(along) > length - 3 + getDomeHeight(across) * 4) {
        return false;
      }
      const opening = smoothstep(1, 0.7, getLength((along - length + 6) / 5, across / 0.72));
      fragment.setColorBetween(colors, fragment.variation * 0.7);
      fragment.applyBrowning(opening * 0.5);
      fragment.height = 4 + width * getDomeHeight(across) + Math.sin(across * 15) * 0.3 - opening * 6;
      return true;
    },
  });
}

export function createFusilli(colors: ColorRange): Painter {
  const [length, width] = [36, 12];
  return createPastaPainter({
    length,
    width,
    colors,
    shader: fragment => {
      const thread = Math.sin((fragment.x + fragment.y * 0.75) * 0.4);
      const across = fragment.y / (width * (0.82 + thread * 0.2));
      fragment.setColorBetween(colors, 0.4 - thread * 0.45);
      fragment.height = 5 + 7 * getDomeHeight(across) + thread * 2.8;
      return Math.abs(across) < 1 && Math.abs(fragment.x) < length - 5 + getDomeHeight(across) * 5;
    },
  });
}

export function createMacaroni(colors: ColorRange): Painter {
  const [length, width] = [25, 8];
  return createPastaPainter({
    length,
    width,
    colors,
    shader: fragment => {
      const across = (getLength(fragment.x, fragment.y + 14) - 20) / width;
      const endInset = fragment.y + 14 - Math.abs(fragment.x) * 0.45;
      fragment.setColorBetween(colors, fragment.variation * 0.7);
      fragment.applyBrowning(smoothstep(1, 0.6, getLength((endInset - 2.5) / 2.5, across / 0.6)) * 0.45);
      fragment.height = 4 + width * getDomeHeight(across);
      return Math.abs(across) < 1 && endInset > 0;
    },
  });
}

export function createPastaShell(colors: ColorRange): Painter {
  return createEllipsoid({
    length: 28,
    width: 18,
    height: 12,
    colors,
    pattern: fragment => {
      const opening =
        fragment.variation > 0.45 ? smoothstep(1, 0.75, getLength(fragment.x / 23, (fragment.y - 3) / 8)) : 0;
      fragment.applyBrowning(opening * 0.25);
      fragment.height += Math.sin(fragment.x * 1.2) * 0.4 * (1 - opening) - opening * 8;
    },
  });
}

export function createGnocchi(colors: ColorRange): Painter {
  return createEllipsoid({
    length: 27,
    width: 19,
    height: 15,
    colors,
    pattern: fragment => {
      fragment.height += Math.sin(fragment.x * 0.7) * 0.8;
    },
  });
}
