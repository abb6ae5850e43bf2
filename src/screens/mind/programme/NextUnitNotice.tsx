import { findCurrentUnit } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { describeUnitStatus } from './unitTexts';
import { useProgrammeUnits } from './useProgrammeUnits';

/** Says how the programme continues. Renders nothing unless `sessionId` is a completed course unit. */
export function NextUnitNotice({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const units = useProgrammeUnits();
  if (!units?.some(({ session, status }) => session.id === sessionId && status === 'completed')) {
    return null;
  }
  const nextUnit = findCurrentUnit(units);
  return nextUnit ? (
    <Notice
      icon="calendar-check-outline"
      title={t('mind.unit.next', { title: nextUnit.session.title })}
      message={describeUnitStatus(nextUnit, t)}
    />
  ) : (
    <Notice icon="check-circle-outline" message={t('mind.programme.finished')} />
  );
}
