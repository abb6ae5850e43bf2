import { smoothstep } from '../../shared/math';

/** How far a full breath moves the bind-pose surface point (x, y, z) along its normal, in metres. */
export function getBreathDisplacement(x: number, y: number, z: number): number {
  const height = smoothstep(0.95, 1.06, y) * smoothstep(1.34, 1.1, y);
  return 0.024 * height * smoothstep(-0.06, 0.07, z) * smoothstep(0.23, 0.19, Math.abs(x));
}
