import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegisterUnsavedForm } from '../context/appContexts';
import { LeaveGuard } from './LeaveGuard';

/** Asks before any kind of back navigation discards a form's input, and defers the licence lock. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const registerUnsavedForm = useRegisterUnsavedForm();
  useEffect(() => (hasChanges ? registerUnsavedForm() : undefined), [hasChanges, registerUnsavedForm]);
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
