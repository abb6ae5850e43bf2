import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { usePreferences, useSetPreference } from '../../../hooks/usePreferences';

export function CueToggle(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = usePreferences()?.spokenCues ?? true;
  const setIsEnabled = useSetPreference('spokenCues');
  return (
    <IconButton
      icon={isEnabled ? 'volume-high' : 'volume-off'}
      label={t(isEnabled ? 'exercise.guided.mute' : 'exercise.guided.unmute')}
      onPress={() => setIsEnabled(!isEnabled)}
    />
  );
}
