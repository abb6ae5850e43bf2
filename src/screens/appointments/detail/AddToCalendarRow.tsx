import { createCalendarFile, type Appointment } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { useDevice, useShowToast } from '../../../context/appContexts';

export function AddToCalendarRow({ appointments }: { appointments: Appointment[] }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showToast = useShowToast();
  const count = appointments.length;
  const shareCalendarFile = useMutation({
    mutationFn: () =>
      sharing.shareFile({
        fileName: t('appointments.calendar.fileName', { count }),
        mimeType: 'text/calendar',
        content: createCalendarFile(appointments),
      }),
    onError: () => showToast(t('appointments.calendar.failed'), 'error'),
  });
  return (
    <ListRow
      icon={count === 1 ? 'calendar-export-outline' : 'calendar-multiple'}
      title={t('appointments.calendar.title', { count })}
      description={t('appointments.calendar.description', { count })}
      onPress={() => shareCalendarFile.mutate()}
    />
  );
}
