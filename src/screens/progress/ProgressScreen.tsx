import { getTrailingPeriod, hasDayEntries } from '@sorrel/domain';
import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Segments } from '../../components/Segments';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../hooks/useClock';
import { useAppNavigation } from '../../navigation/routes';
import { useSignUpDate } from '../today/useSignUpDate';
import { FirstDayIntroduction } from './FirstDayIntroduction';
import { MonthView } from './month/MonthView';
import { DEFAULT_WEEK_COUNT } from './PeriodSegments';
import { ProgressOverview } from './ProgressOverview';
import { TrendsView } from './trends/TrendsView';
import { useDayLogs } from './useDayLogs';
import { WeekView } from './week/WeekView';

const VIEW_NAMES = ['month', 'week', 'trends'] as const;

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const signUpDate = useSignUpDate();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('month');
  const recentPeriod = getTrailingPeriod(today, DEFAULT_WEEK_COUNT);
  const recentDays = useDayLogs(recentPeriod);
  const openSummary = (): void => navigation.navigate('DoctorSummary');
  const header = <ScreenHeader title={t('progress.title')} />;

  if (!recentDays) {
    return (
      <Screen header={header}>
        <Skeleton />
      </Screen>
    );
  }
  if (signUpDate >= recentPeriod.firstDate && !recentDays.some(hasDayEntries)) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('progress.firstDay.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
          />
        }
      >
        <FirstDayIntroduction />
        <Button variant="link" label={t('progress.summary.title')} onPress={openSummary} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<Button icon="file-chart-outline" label={t('progress.summary.title')} onPress={openSummary} />}
    >
      <ProgressOverview days={recentDays.slice(-daysInWeek)} today={today} />
      <Segments
        label={t('progress.view')}
        options={VIEW_NAMES.map(value => ({ value, label: t(`progress.views.${value}`) }))}
        selectedValue={viewName}
        onSelect={setViewName}
      />
      {viewName === 'month' && <MonthView today={today} signUpDate={signUpDate} />}
      {viewName === 'week' && <WeekView today={today} signUpDate={signUpDate} />}
      {viewName === 'trends' && <TrendsView today={today} />}
    </Screen>
  );
}
