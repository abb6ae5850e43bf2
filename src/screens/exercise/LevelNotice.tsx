import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';

/** For a workout or plan above the user's level. */
export function LevelNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      icon="alert-outline"
      title={t('exercise.start.levelTitle')}
      message={t('exercise.start.levelMessage')}
    />
  );
}
