import type { UrgencyLevel } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialNumber } from '../hooks/useDialNumber';
import { UNLISTED_COUNTRY_CODE, useHelpline } from '../hooks/useHelpline';
import { AppText } from './AppText';
import { Button } from './Button';
import { Chip } from './Chip';
import { FieldError } from './FieldError';
import { Stack } from './Stack';

const NO_BREAK_SPACE = '\u00a0';

interface HelplineAdviceProps {
  urgency: UrgencyLevel;
  showsCrisisLine: boolean;
}

/** Emergency and crisis advice. It shows numbers only for a chosen country or the device's region. */
export function HelplineAdvice({ urgency, showsCrisisLine }: HelplineAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { dialNumber, errorMessage } = useDialNumber();
  const { helplines, helpline, setCountryCode } = useHelpline();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);

  function chooseCountry(chosenCode: string): void {
    setCountryCode(chosenCode);
    setIsChoosingCountry(false);
  }

  return (
    <Stack>
      {urgency === 'emergency' && (
        <AppText variant="bodyStrong" color="urgent">
          {t('careTeam.emergencyAdvice')}
        </AppText>
      )}
      {urgency === 'urgent' && <AppText>{t('careTeam.urgentAdvice')}</AppText>}
      {urgency !== 'care_team' && helpline && (
        <Button
          variant={urgency === 'emergency' ? 'urgent' : 'urgentOutline'}
          icon="ambulance"
          label={t('careTeam.callEmergency', { phoneNumber: helpline.emergencyNumber })}
          onPress={() => dialNumber(helpline.emergencyNumber)}
        />
      )}
      {showsCrisisLine && <AppText>{t('careTeam.crisisAdvice')}</AppText>}
      {showsCrisisLine && helpline && (
        <Button
          variant="urgentOutline"
          icon="phone-in-talk"
          label={t('careTeam.callCrisisLine', {
            name: helpline.crisisLineName,
            phoneNumber: helpline.crisisNumber.replaceAll(' ', NO_BREAK_SPACE),
          })}
          onPress={() => dialNumber(helpline.crisisNumber)}
        />
      )}
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {isChoosingCountry ? (
        <>
          <AppText variant="label">{t('careTeam.countryQuestion')}</AppText>
          <Stack row wrap gap="xs">
            {helplines.map(({ id, countryName }) => (
              <Chip key={id} label={countryName} onPress={() => chooseCountry(id)} />
            ))}
            <Chip
              label={t('careTeam.unlistedCountry')}
              onPress={() => chooseCountry(UNLISTED_COUNTRY_CODE)}
            />
          </Stack>
        </>
      ) : (
        <Button
          variant="link"
          label={
            helpline
              ? t('careTeam.changeCountry', { country: helpline.countryName })
              : t('careTeam.chooseCountry')
          }
          onPress={() => setIsChoosingCountry(true)}
        />
      )}
    </Stack>
  );
}
