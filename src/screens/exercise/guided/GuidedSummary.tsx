import type { Exercise } from '@sorrel/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Sprig } from '../../../components/Sprig';
import { Stack } from '../../../components/Stack';
import { space } from '../../../constants/theme';
import { useLocalMutation } from '../../../hooks/useLocalWrite';
import { useAppNavigation } from '../../../navigation/routes';
import { completeGuidedSession, type GuidedSource } from '../../../session/guidedSessionActions';
import { FeedbackPrompt } from '../feedback/FeedbackPrompt';
import { WeekCard } from '../WeekCard';
import { CuePlayer } from './CuePlayer';

interface GuidedSummaryProps {
  source: GuidedSource;
  /** The exercises that the user performed. Not empty. */
  exercises: readonly Exercise[];
  minutes: number;
}

/** Records the session when it mounts, then asks for feedback. */
export function GuidedSummary({ source, exercises, minutes }: GuidedSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [outcome, setOutcome] = useState<string>();
  const { mutate: saveCompletion, isError } = useLocalMutation(completeGuidedSession);
  useEffect(() => saveCompletion({ source, minutes }), [saveCompletion, source, minutes]);

  if (isError) {
    return (
      <Notice tone="urgent" message={t('exercise.finish.saveFailed')}>
        <Button
          variant="urgent"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => saveCompletion({ source, minutes })}
        />
      </Notice>
    );
  }
  return (
    <>
      <Stack align="center" gap="xs" style={{ paddingVertical: space.md }}>
        <Sprig size={112} leafColors={['leaf', 'leaf', 'leaf']} stemColor="primary" />
        <AppText role="heading" variant="title">
          {t('exercise.finish.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('exercise.finish.summary', { count: minutes })}
        </AppText>
      </Stack>
      {outcome === undefined ? (
        <Card>
          <FeedbackPrompt
            title={t('exercise.feedback.question')}
            exercises={exercises}
            onAnswer={answerOutcome =>
              answerOutcome === null ? navigation.goBack() : setOutcome(answerOutcome)
            }
          />
        </Card>
      ) : (
        <View role="status">
          <Notice icon="check-circle-outline" message={outcome} />
        </View>
      )}
      <WeekCard />
      <CuePlayer cue="finished" />
    </>
  );
}
