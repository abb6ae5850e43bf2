import { findCurrentUnit, toLocalTime, type MindSession, type ProgrammeUnit } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ContentPending } from '../../../components/ContentPending';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../navigation/routes';
import { UnitHeading } from './UnitHeading';
import { describeUnitPosition, describeUnitStatus, getUnlockMinute } from './unitTexts';
import { useProgrammeUnits } from './useProgrammeUnits';

function LockedUnit({ unit, units }: { unit: ProgrammeUnit; units: readonly ProgrammeUnit[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { session, unlocksAt } = unit;
  const suggestedUnit = unlocksAt ? units[units.indexOf(unit) - 1] : findCurrentUnit(units);
  const message = unlocksAt
    ? t('mind.unit.lockedUntil', { time: toLocalTime(getUnlockMinute(unlocksAt)) })
    : t('mind.unit.lockedWaiting', { title: suggestedUnit?.session.title });
  return (
    <Screen
      header={<ScreenHeader title={describeUnitPosition(session, t)} />}
      footer={
        suggestedUnit && (
          <Button
            variant="secondary"
            label={t(unlocksAt ? 'mind.unit.repeatPrevious' : 'mind.unit.openCurrent')}
            onPress={() => navigation.replace('CourseUnit', { id: suggestedUnit.session.id })}
          />
        )
      }
    >
      <Notice icon="lock-outline" title={describeUnitStatus(unit, t)} message={message} />
      <UnitHeading session={session} />
    </Screen>
  );
}

/** Renders `children`, a screen, unless the course unit `session` is locked. */
export function UnlockedUnitGuard({
  session,
  children,
}: {
  session: MindSession;
  children: ReactElement;
}): ReactElement {
  const units = useProgrammeUnits();
  if (!units) {
    return (
      <Screen header={<ScreenHeader title={session.title} />}>
        <ContentPending />
      </Screen>
    );
  }
  const unit = units.find(candidate => candidate.session.id === session.id);
  return unit?.status === 'locked' ? <LockedUnit unit={unit} units={units} /> : children;
}
