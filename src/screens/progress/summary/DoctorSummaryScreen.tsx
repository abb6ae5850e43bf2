import { getTrailingPeriod, MAX_PATIENT_NAME_LENGTH, type PeriodWeekCount } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { RequestErrorNotice } from '../../../components/RequestErrorNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { useDevice, useUserSession } from '../../../context/appContexts';
import { useToday } from '../../../hooks/useClock';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { DEFAULT_WEEK_COUNT, PeriodSegments } from '../PeriodSegments';
import { createSummaryFile } from './createSummaryFile';
import { SummaryContents } from './SummaryContents';
import { SummaryIntroduction } from './SummaryIntroduction';

export function DoctorSummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const session = useUserSession();
  const today = useToday();
  const isOnline = useIsOnline();
  const [weekCount, setWeekCount] = useState<PeriodWeekCount>(DEFAULT_WEEK_COUNT);
  const [patientName, setPatientName] = useState('');
  const shareSummary = useMutation({
    async mutationFn() {
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      await sharing.shareFile(await createSummaryFile(session, { weekCount, today, timeZone, patientName }));
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('progress.summary.title')} />}
      footer={
        <>
          <RequestErrorNotice error={shareSummary.error} />
          <Button
            icon="share-variant-outline"
            label={t('progress.summary.share')}
            isBusy={shareSummary.isPending}
            disabled={!isOnline}
            onPress={() => shareSummary.mutate()}
          />
        </>
      }
    >
      {!isOnline && <OfflineNotice message={t('progress.summary.offline')} />}
      <SummaryIntroduction />
      <PeriodSegments weekCount={weekCount} onSelect={setWeekCount} />
      <SummaryContents period={getTrailingPeriod(today, weekCount)} />
      <TextField
        label={t('progress.summary.name')}
        hint={t('progress.summary.nameHint')}
        value={patientName}
        onChangeText={setPatientName}
        maxLength={MAX_PATIENT_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <AppText variant="caption" color="textSecondary">
        {t('progress.summary.privacy')}
      </AppText>
    </Screen>
  );
}
