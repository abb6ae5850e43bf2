import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

interface NoMatchesProps {
  /** The matches that do not suit the user. */
  hiddenCount: number;
  onShowHidden: () => void;
  onReset: () => void;
}

export function NoMatches({ hiddenCount, onShowHidden, onReset }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const reason = hiddenCount > 0 ? 'hidden' : 'empty';
  return (
    <EmptyState
      icon="magnify"
      title={t(`exercise.search.${reason}Title`)}
      message={t(`exercise.search.${reason}Message`, { count: hiddenCount })}
    >
      <Button variant="secondary" label={t('exercise.search.reset')} onPress={onReset} />
      {hiddenCount > 0 && (
        <Button variant="link" label={t('exercise.search.showHidden')} onPress={onShowHidden} />
      )}
    </EmptyState>
  );
}
