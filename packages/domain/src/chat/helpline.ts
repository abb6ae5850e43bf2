import { object, string, type InferType } from 'yup';

import { createTextListField } from '../schemaFields';

const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;
const PHONE_NUMBER_PATTERN = /^\d+( \d+)*$/;

/** One country's emergency and crisis numbers. Remove the spaces from a number to dial it. */
export const helplineSchema = object({
  /** The ISO 3166-1 alpha-2 country code, such as `GB`. */
  id: string().required().matches(COUNTRY_CODE_PATTERN),
  countryName: string().required(),
  // Strict, because casting an unquoted YAML value would turn 000 into "0".
  emergencyNumber: string().strict().required().matches(PHONE_NUMBER_PATTERN),
  crisisLineName: string().required(),
  crisisNumber: string().strict().required().matches(PHONE_NUMBER_PATTERN),
  /** Each entry is "Publisher: Title. https://address". */
  sources: createTextListField().min(1),
});
export type Helpline = InferType<typeof helplineSchema>;
