import type { Helpline } from '@sorrel/domain';

import { checkRows } from '../checkRows';

const REQUIRED_COUNTRY_CODES = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ', 'DE', 'AT', 'CH'];
const EMERGENCY_NUMBER_PATTERN = /^\d{2,3}$/;

function checkEmergencyNumber({ emergencyNumber }: Helpline): string[] {
  return EMERGENCY_NUMBER_PATTERN.test(emergencyNumber) ? [] : ['emergencyNumber must have 2 or 3 digits'];
}

/** Returns one message for each violation of the helplines' content rules. */
export function checkHelplines(helplines: Helpline[]): string[] {
  const ids = helplines.map(helpline => helpline.id);
  return [
    ...REQUIRED_COUNTRY_CODES.filter(code => !ids.includes(code)).map(code => `${code}: helpline is missing`),
    ...checkRows(helplines, checkEmergencyNumber),
  ];
}
