import type { Helpline } from '@sorrel/domain';

const REQUIRED_COUNTRY_CODES = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'DE', 'AT', 'CH'];
const EMERGENCY_NUMBER_PATTERN = /^\d{2,3}$/;

/** Returns one message for each violation of the helplines' content rules. */
export function checkHelplines(helplines: Helpline[]): string[] {
  const ids = helplines.map(helpline => helpline.id);
  return [
    ...REQUIRED_COUNTRY_CODES.filter(code => !ids.includes(code)).map(code => `${code}: helpline is missing`),
    ...ids.filter((id, index) => ids.indexOf(id) !== index).map(id => `${id}: id is not unique`),
    ...helplines
      .filter(helpline => !EMERGENCY_NUMBER_PATTERN.test(helpline.emergencyNumber))
      .map(helpline => `${helpline.id}: emergencyNumber must have 2 or 3 digits`),
  ];
}
