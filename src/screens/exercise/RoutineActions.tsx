import type { Routine } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { CompletionButton } from '../../components/CompletionButton';
import { Stack } from '../../components/Stack';
import { MAX_HEADER_FONT_SCALE } from '../../constants/theme';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { advancePlans } from '../../session/exerciseActions';
import { FeedbackPrompt } from './feedback/FeedbackPrompt';
import { GuidedStartButton } from './guided/GuidedStartButton';

interface RoutineActionsProps {
  routine: Routine;
  /** The content id that finishing records. */
  completionId: string;
}

/** The footer of an exercise or a workout. It asks for feedback once the user marks `routine` done. */
export function RoutineActions({ routine, completionId }: RoutineActionsProps): ReactElement {
  const { t } = useTranslation();
  const [isFeedbackVisible, setIsFeedbackVisible] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);
  const countPlanSession = useLocalWrite(advancePlans);

  function handleComplete(): void {
    setIsFeedbackVisible(true);
    if (routine.kind === 'workout') {
      countPlanSession(routine.id);
    }
  }

  function handleFeedback(feedbackOutcome: string | null): void {
    setIsFeedbackVisible(false);
    setOutcome(feedbackOutcome);
  }

  if (isFeedbackVisible) {
    return (
      <FeedbackPrompt
        title={t('exercise.feedback.questionAfterMarking')}
        exercises={routine.items.map(item => item.exercise)}
        onAnswer={handleFeedback}
        onDismiss={() => setIsFeedbackVisible(false)}
      />
    );
  }
  return (
    <>
      {outcome !== null && (
        <AppText
          role="status"
          variant="label"
          color="teal"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {outcome}
        </AppText>
      )}
      <Stack row wrap>
        <CompletionButton
          fill
          variant="secondary"
          area="exercise"
          item={{ id: completionId, minutes: routine.minutes }}
          label={t('exercise.complete')}
          onComplete={handleComplete}
        />
        <GuidedStartButton routine={routine} completionId={completionId} />
      </Stack>
    </>
  );
}
