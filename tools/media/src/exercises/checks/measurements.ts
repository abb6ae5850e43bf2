import { FRAMES_PER_SECOND } from '../poses/clip';

export interface Measurement {
  name: string;
  value: number;
  limit: number;
  unit: 'degrees' | 'degrees/s' | 'mm' | '%';
  /** The body part responsible, where `name` does not say. */
  part?: string;
}

export function formatFrameTime(frame: number): string {
  return `${(frame / FRAMES_PER_SECOND).toFixed(1)} s`;
}

export function measureDistance(
  name: string,
  metres: number,
  limitMetres: number,
  part?: string,
): Measurement {
  return { name, value: metres * 1000, limit: limitMetres * 1000, unit: 'mm', part };
}

/** Returns one message for each measurement that exceeds its limit or is NaN, at its worst frame. */
export function findViolations<Sample extends { frame: number }>(
  samples: Sample[],
  measureSample: (sample: Sample) => Measurement[],
): string[] {
  const worstByName = new Map<string, Measurement & { frame: number }>();
  for (const sample of samples) {
    for (const measurement of measureSample(sample)) {
      const { name, value, limit } = measurement;
      if (Number.isNaN(value) || value > (worstByName.get(name)?.value ?? limit)) {
        worstByName.set(name, { ...measurement, frame: sample.frame });
      }
    }
  }
  return [...worstByName.values()].map(
    ({ name, part, value, unit, frame, limit }) =>
      `${name}${part ? ` (${part})` : ''} is ${value.toFixed(0)} ${unit} at ${formatFrameTime(frame)}, limit ${limit}`,
  );
}
