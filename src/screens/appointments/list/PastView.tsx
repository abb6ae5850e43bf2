import { buildAgenda } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { AppointmentsByMonth, type AgendaViewProps } from './AppointmentsByMonth';

export function PastView({ appointments, now }: AgendaViewProps): ReactElement {
  const { t } = useTranslation();
  const { past } = buildAgenda(appointments, now);
  if (past.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('appointments.nonePast.title')}
        message={t('appointments.nonePast.message')}
      />
    );
  }
  return <AppointmentsByMonth items={past} appointments={appointments} now={now} />;
}
