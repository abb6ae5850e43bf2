import { BREATH_DURATIONS, BREATHING_PACES, type BreathingPace } from '@sorrel/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Segments } from '../../../components/Segments';
import { Stack } from '../../../components/Stack';
import { SummaryCard } from '../../../components/SummaryCard';
import { radius, space } from '../../../constants/theme';
import { BreathingCircle } from './BreathingCircle';
import { usePacer } from './usePacer';

const MINUTE_OPTIONS = [1, 3, 5];

export function BreathingPacerScreen(): ReactElement {
  const { t } = useTranslation();
  const [pace, setPace] = useState<BreathingPace>('gentle');
  const [minutes, setMinutes] = useState(3);
  const { phase, isFinished, startPacer, stopPacer } = usePacer(pace, minutes);
  const instruction = t(`mind.pacer.${phase?.direction ?? (isFinished ? 'finished' : 'ready')}`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(instruction), [instruction]);

  return (
    <Screen
      header={<ScreenHeader title={t('mind.pacer.title')} />}
      footer={
        phase ? (
          <Button variant="secondary" icon="stop" label={t('mind.pacer.stop')} onPress={stopPacer} />
        ) : (
          <Button icon="play" label={t('mind.pacer.start')} onPress={startPacer} />
        )
      }
    >
      <SummaryCard gap="md" align="center" justify="center" style={styles.card}>
        <BreathingCircle phase={phase} />
        <Stack gap="xxs">
          <AppText variant="title" color="onSummary" align="center" maxFontSizeMultiplier={1.5}>
            {instruction}
          </AppText>
          <AppText color="onSummarySecondary" align="center">
            {isFinished ? t('mind.pacer.finishedMessage') : t('mind.pacer.rhythm', BREATH_DURATIONS[pace])}
          </AppText>
        </Stack>
      </SummaryCard>
      {!phase && (
        <>
          <Segments
            label={t('mind.pacer.pace')}
            options={BREATHING_PACES.map(value => ({ value, label: t(`mind.pacer.paces.${value}`) }))}
            selectedValue={pace}
            onSelect={setPace}
          />
          <Segments
            label={t('mind.pacer.length')}
            options={MINUTE_OPTIONS.map(value => ({ value, label: t('common.minutes', { count: value }) }))}
            selectedValue={minutes}
            onSelect={setMinutes}
          />
        </>
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {t('mind.pacer.advice')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: space.lg, borderRadius: radius.hero },
});
