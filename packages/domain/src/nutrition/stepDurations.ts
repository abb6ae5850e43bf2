export interface StepDuration {
  /** As written in the step, such as "8 to 10 minutes". */
  label: string;
  /** The lower bound of a range, so that a timer rings when it is time to check. */
  seconds: number;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;

/** A qualifier marks a storage limit, an interval or part of another duration, none of which needs a timer. */
const DURATION_PATTERN = new RegExp(
  String.raw`(\b(?:within|up to|every|last|final)\s+)?(${NUMBER})(?:\s*(?:to|or|-|–)\s*${NUMBER})?\s*(?:more\s+)?` +
    String.raw`(?:(hour|hr)s?(?:\s+(?:and\s+)?(\d+)\s*min(?:ute)?s?)?|(min)(?:ute)?s?|sec(?:ond)?s?)\b`,
  'gi',
);

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** The durations in `step` that a cook can set a timer for, in reading order. */
export function findStepDurations(step: string): StepDuration[] {
  return [...step.matchAll(DURATION_PATTERN)].flatMap(match => {
    const [label, qualifier, amountText = '', hourUnit, extraMinutes = '0', minuteUnit] = match;
    if (qualifier) {
      return [];
    }
    const amount = Number(amountText.replace(',', '.'));
    if (hourUnit) {
      return [{ label, seconds: amount * SECONDS_PER_HOUR + Number(extraMinutes) * SECONDS_PER_MINUTE }];
    }
    return [{ label, seconds: minuteUnit ? amount * SECONDS_PER_MINUTE : amount }];
  });
}
