import type { Appointment } from '@sorrel/domain';
import groupBy from 'lodash/groupBy';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { formatMonthAndYear } from '../../../helpers/dateFormats';
import { AppointmentRow } from './AppointmentRow';

const PAGE_SIZE = 30;

export interface AgendaViewProps {
  /** All of the user's appointments. */
  appointments: readonly Appointment[];
  now: Date;
}

/** Lists `items` in their given order, under month headings. */
export function AppointmentsByMonth({
  items,
  appointments,
  now,
}: AgendaViewProps & { items: Appointment[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const itemsByMonth = groupBy(items.slice(0, visibleCount), item =>
    formatMonthAndYear(new Date(item.startsAt)),
  );
  return (
    <>
      {Object.entries(itemsByMonth).map(([month, monthItems]) => (
        <Fragment key={month}>
          <SectionHeading title={month} />
          <ListCard>
            {monthItems.map(item => (
              <AppointmentRow key={item.id} appointment={item} appointments={appointments} now={now} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('appointments.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
