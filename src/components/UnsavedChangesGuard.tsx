import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveGuard } from './LeaveGuard';

/** Asks before any kind of back navigation discards a form's input. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <LeaveGuard
      isActive={hasChanges}
      icon="pencil-off-outline"
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      cancelLabel={t('common.unsaved.keep')}
    />
  );
}
