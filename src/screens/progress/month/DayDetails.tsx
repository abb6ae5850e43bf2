import { listRatingTrends, listSymptomTrends, type Area, type DayLog } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card, useCardStyles } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SectionCard } from '../../../components/SectionCard';
import { Stack } from '../../../components/Stack';
import { AREA_ICONS } from '../../../constants/icons';
import { space } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { APPOINTMENT_ICONS } from '../../appointments/appointmentIcons';
import { describeGoal } from '../../today/describeGoal';
import { IconLine } from '../IconLine';
import { describeLatestLevel, getMeasureName } from '../progressText';

interface EntryRowProps {
  area: Area;
  overline: string;
  title: string;
  isDone: boolean;
}

function EntryRow({ area, overline, title, isDone }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const isLargeText = useIsLargeText();
  return (
    <Card row accessible style={[{ padding: space.sm }, isDone && cardStyles.selected]}>
      {!isLargeText && <IconTile icon={AREA_ICONS[area]} />}
      <Stack fill gap="none">
        <AppText variant="captionStrong" color="teal">
          {overline}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
      </Stack>
      {isDone && (
        <Stack align="center" gap="none">
          <Icon name="check-circle" />
          <AppText variant="captionStrong" color="primary">
            {t('progress.day.done')}
          </AppText>
        </Stack>
      )}
    </Card>
  );
}

export function DayDetails({ day }: { day: DayLog }): ReactElement {
  const { t } = useTranslation();
  const { goals, extraCompletions, checkIn, treatments } = day;
  const answers = [...listRatingTrends([day]), ...listSymptomTrends([day])];
  return (
    <>
      {treatments.map(type => (
        <Badge key={type} icon={APPOINTMENT_ICONS[type]} label={t(`appointments.types.${type}.title`)} />
      ))}
      {goals.map(goal => {
        const { overline, title } = describeGoal(goal, t);
        return (
          <EntryRow key={goal.id} area={goal.area} overline={overline} title={title} isDone={goal.done} />
        );
      })}
      {extraCompletions.map(({ contentId, area, minutes }) => (
        <EntryRow
          key={contentId}
          area={area}
          overline={`${t(`vocabulary.areas.${area}`)} · ${t('common.minutes', { count: minutes })}`}
          title={t('progress.day.extra')}
          isDone
        />
      ))}
      {checkIn && (
        <SectionCard title={t('progress.views.trends')}>
          <Stack row wrap gap="xs">
            {checkIn.hasWarningSign && (
              <Badge icon="thermometer-alert" label={t('checkIn.warningSign.title')} />
            )}
            {answers.map(answer => (
              <Badge
                key={answer.measure}
                label={t('progress.day.answer', {
                  name: getMeasureName(answer, t),
                  level: describeLatestLevel(answer, t),
                })}
              />
            ))}
          </Stack>
        </SectionCard>
      )}
      {goals.length === 0 && extraCompletions.length === 0 && !checkIn && (
        <Card>
          <IconLine icon="weather-sunset" text={t('progress.day.empty')} />
        </Card>
      )}
    </>
  );
}
