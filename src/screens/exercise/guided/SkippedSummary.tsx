import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { deleteCheckpoint } from '../../../session/guidedSessionActions';

/** Ends a session in which every exercise was skipped, without recording it. */
export function SkippedSummary(): ReactElement {
  const { t } = useTranslation();
  const discardSession = useLocalWrite(deleteCheckpoint);
  useEffect(() => discardSession(), [discardSession]);
  return (
    <EmptyState
      icon="sofa-outline"
      title={t('exercise.finish.skippedTitle')}
      message={t('exercise.finish.skippedMessage')}
    />
  );
}
