import type { CheckInWarning, SideEffect } from '@sorrel/domain';
import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CareTeamCard } from '../../components/CareTeamCard';

interface CheckInWarningCardProps {
  warning: CheckInWarning;
  children?: ReactNode;
}

export function CheckInWarningCard({ warning, children }: CheckInWarningCardProps): ReactElement {
  const { t } = useTranslation();
  const { hasWarningSign, hasVeryLowMood, severeSymptoms, worseningSymptoms } = warning;

  const formatSymptoms = (symptoms: SideEffect[]): string =>
    symptoms.map(symptom => t(`vocabulary.sideEffects.${symptom}.title`).toLowerCase()).join(', ');
  const sentences = compact([
    hasWarningSign && t('checkIn.warnings.warningSign'),
    severeSymptoms.length > 0 && t('checkIn.warnings.severe', { symptoms: formatSymptoms(severeSymptoms) }),
    worseningSymptoms.length > 0 &&
      t('checkIn.warnings.worsening', { symptoms: formatSymptoms(worseningSymptoms) }),
    hasVeryLowMood && t('checkIn.warnings.veryLowMood'),
    t('checkIn.warnings.notMonitored'),
  ]);

  return (
    <CareTeamCard
      message={sentences.join(' ')}
      urgency={warning.urgency}
      showsCrisisLine={warning.showsCrisisLine}
    >
      {children}
    </CareTeamCard>
  );
}
