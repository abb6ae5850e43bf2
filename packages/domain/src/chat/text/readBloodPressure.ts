import inRange from 'lodash/inRange';

type BloodPressureLevel = 'low' | 'normal' | 'high';

// In mmHg. The high limits are those of a hypertensive crisis, so `normal` means only that no red flag applies.
const HIGH_SYSTOLIC_FROM = 180;
const HIGH_DIASTOLIC_FROM = 120;
const LOW_SYSTOLIC_BELOW = 90;
const MIN_SYSTOLIC = 60;
const MAX_SYSTOLIC = 300;
const MIN_DIASTOLIC = 30;
const MAX_DIASTOLIC = 160;
const MIN_PULSE_PRESSURE = 15;

export function isHighSystolic(value: number): boolean {
  return inRange(value, HIGH_SYSTOLIC_FROM, MAX_SYSTOLIC);
}

/** Classifies a reading such as "190/120" or "80 over 50" that starts at `words[index]`. Otherwise null. */
export function readBloodPressure(words: string[], index: number): BloodPressureLevel | null {
  const systolic = Number(words[index]);
  const diastolic = Number(words[index + 1] === 'over' ? words[index + 2] : words[index + 1]);
  const isReading =
    inRange(systolic, MIN_SYSTOLIC, MAX_SYSTOLIC) &&
    inRange(diastolic, MIN_DIASTOLIC, MAX_DIASTOLIC) &&
    systolic - diastolic >= MIN_PULSE_PRESSURE;
  if (!isReading) {
    return null;
  }
  if (isHighSystolic(systolic) || diastolic >= HIGH_DIASTOLIC_FROM) {
    return 'high';
  }
  return systolic < LOW_SYSTOLIC_BELOW ? 'low' : 'normal';
}
