import {
  array,
  number,
  string,
  type ArraySchema,
  type AnyObject,
  type NumberSchema,
  type StringSchema,
} from 'yup';

const CONTENT_ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const MAX_CONTENT_ID_LENGTH = 100;

/** A lowercase, hyphenated identifier such as `red-lentil-soup`. */
export function createContentIdField(): StringSchema<string> {
  return string().required().max(MAX_CONTENT_ID_LENGTH).matches(CONTENT_ID_PATTERN);
}

export function createEnumField<Value extends string>(values: readonly Value[]): StringSchema<Value> {
  return string<Value>().required().oneOf(values);
}

export function createEnumListField<Value extends string>(
  values: readonly Value[],
): ArraySchema<Value[], AnyObject> {
  return array(createEnumField(values)).required().max(values.length);
}

export function createTextListField(): ArraySchema<string[], AnyObject> {
  return array(string().required()).required();
}

export function createIntegerField(min: number, max: number): NumberSchema<number> {
  return number().required().integer().min(min).max(max);
}

/**
 * A UTC instant in the exact format of `Date.prototype.toISOString`.
 * The fixed format makes string comparison equal to chronological comparison.
 */
export function createTimestampField(): StringSchema<string> {
  return string()
    .required()
    .test({
      name: 'timestamp',
      message: '${path} must be a UTC timestamp such as 2027-01-31T08:00:00.000Z',
      skipAbsent: true,
      test: value => value.length === 24 && new Date(value).toJSON() === value,
    });
}

/** A calendar date, `YYYY-MM-DD`. The round trip rejects dates such as 30 February. */
export function createLocalDateField(): StringSchema<string> {
  return string()
    .required()
    .test({
      name: 'localDate',
      message: '${path} must be a calendar date such as 2027-01-31',
      skipAbsent: true,
      test: value => value.length === 10 && new Date(value).toJSON() === `${value}T00:00:00.000Z`,
    });
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function createTimeZoneField(): StringSchema<string> {
  return string().required().max(64).test({
    name: 'timeZone',
    message: 'timeZone must be an IANA time zone such as Europe/London',
    skipAbsent: true,
    test: isTimeZone,
  });
}
