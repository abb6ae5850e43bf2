import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { OptionCard } from '../../components/OptionCard';
import { Stack } from '../../components/Stack';
import { UNLISTED_COUNTRY_CODE, useHelpline } from '../../hooks/useHelpline';

export function HelplineCountryRow(): ReactElement {
  const { t } = useTranslation();
  const { helplines, helpline, setCountryCode } = useHelpline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('settings.helpline.title');

  function chooseCountry(countryCode: string): void {
    setCountryCode(countryCode);
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        icon="earth"
        title={title}
        description={helpline?.countryName ?? t('settings.helpline.none')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <AppText color="textSecondary">{t('settings.helpline.message')}</AppText>
        <Stack role="radiogroup" aria-label={title}>
          {helplines.map(({ id, countryName, emergencyNumber, crisisLineName }) => (
            <OptionCard
              key={id}
              role="radio"
              icon="map-marker-outline"
              title={countryName}
              description={t('settings.helpline.numbers', { emergencyNumber, crisisLineName })}
              isSelected={id === helpline?.id}
              onPress={() => chooseCountry(id)}
            />
          ))}
          <OptionCard
            role="radio"
            icon="earth"
            title={t('careTeam.unlistedCountry')}
            description={t('settings.helpline.none')}
            isSelected={!helpline}
            onPress={() => chooseCountry(UNLISTED_COUNTRY_CODE)}
          />
        </Stack>
      </BottomSheet>
    </>
  );
}
