import type { WeekNote } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionCard } from '../../../components/SectionCard';
import { AREA_ICONS, type IconName } from '../../../constants/icons';
import { IconLine } from '../IconLine';

const NOTE_ICONS: Record<WeekNote['kind'], IconName> = {
  ...AREA_ICONS,
  quiet: 'weather-sunset',
  treatment: 'calendar-heart',
  difficultDays: 'weather-partly-cloudy',
  goodEnergy: 'white-balance-sunny',
  fullSprigs: 'flower-outline',
  goalDays: 'leaf',
  ownChoices: 'star-outline',
  checkIns: 'heart-outline',
  rest: 'bed-outline',
  moreMinutes: 'trending-up',
};

export function WeekReviewCard({
  notes,
  isCurrentWeek,
}: {
  notes: WeekNote[];
  isCurrentWeek: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t(isCurrentWeek ? 'progress.week.reviewSoFar' : 'progress.week.review')}>
      {notes.map(({ kind, count }) => (
        <IconLine key={kind} icon={NOTE_ICONS[kind]} text={t(`progress.notes.${kind}`, { count })} />
      ))}
    </SectionCard>
  );
}
