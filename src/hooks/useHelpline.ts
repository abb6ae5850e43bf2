import type { Helpline } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';

import { useDevice } from '../context/appContexts';
import { useContent } from './useContent';
import { usePreferences, useSetPreference } from './usePreferences';

/** The user-assigned ISO 3166-1 code for an unknown region. It stops the device's region from applying. */
export const UNLISTED_COUNTRY_CODE = 'ZZ';

interface HelplineChoice {
  /** Sorted by country name. */
  helplines: Helpline[];
  /** That of the chosen country, or else of the device's region. */
  helpline: Helpline | undefined;
  setCountryCode: (countryCode: string) => void;
}

export function useHelpline(): HelplineChoice {
  const { telephony } = useDevice();
  const helplines = sortBy(useContent('helplines'), 'countryName');
  const preferences = usePreferences();
  const setCountryCode = useSetPreference('helplineCountry');
  const countryCode = preferences && (preferences.helplineCountry ?? telephony.getRegionCode());
  return { helplines, helpline: helplines.find(({ id }) => id === countryCode), setCountryCode };
}
