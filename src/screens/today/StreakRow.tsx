import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { usePreferences, useSetPreference } from '../../hooks/usePreferences';

/** The setting that hides the streak. */
export function StreakRow(): ReactElement {
  const { t } = useTranslation();
  const isShown = usePreferences()?.showStreak ?? true;
  const setIsShown = useSetPreference('showStreak');
  return (
    <ListRow
      icon="calendar-check-outline"
      title={t('today.streakSetting.title')}
      description={t('today.streakSetting.description')}
      isOn={isShown}
      onPress={() => setIsShown(!isShown)}
    />
  );
}
