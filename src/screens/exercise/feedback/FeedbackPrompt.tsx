import {
  EXERCISE_FEEDBACK,
  type Exercise,
  type ExerciseFeedback,
  type PersonalCatalogue,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { IconName } from '../../../constants/icons';
import { MAX_HEADER_FONT_SCALE, radius, space } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalMutation } from '../../../hooks/useLocalWrite';
import { createUseStyles } from '../../../hooks/useTheme';
import { saveExerciseFeedback } from '../../../session/exerciseActions';
import { usePersonalCatalogue } from '../usePersonalCatalogue';
import { describeFeedbackOutcome } from './describeFeedbackOutcome';
import { useReportPain } from './useReportPain';

const FEEDBACK_ICONS: Record<ExerciseFeedback, IconName> = {
  too_easy: 'feather',
  right: 'thumb-up-outline',
  too_hard: 'weight',
  hurt: 'bandage',
};

interface FeedbackPromptProps {
  title: string;
  exercises: readonly Exercise[];
  /** `outcome` says what changes next time. It is null for `hurt`, which opens the stop signs instead. */
  onAnswer: (outcome: string | null) => void;
  onDismiss?: () => void;
}

export function FeedbackPrompt({
  title,
  exercises,
  onAnswer,
  onDismiss,
}: FeedbackPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const catalogue = usePersonalCatalogue();
  const { mutate: saveFeedback, isPending } = useLocalMutation(saveExerciseFeedback);
  const reportPain = useReportPain();

  function submitFeedback(feedback: ExerciseFeedback, currentCatalogue: PersonalCatalogue): void {
    const exerciseIds = exercises.map(exercise => exercise.id);
    if (feedback === 'hurt') {
      onAnswer(null);
      reportPain(exerciseIds);
      return;
    }
    const outcome = describeFeedbackOutcome(exercises, feedback, currentCatalogue, t);
    saveFeedback({ exerciseIds, feedback }, { onSuccess: () => onAnswer(outcome) });
  }

  if (!catalogue) {
    return null;
  }
  return (
    <Stack>
      <Stack row>
        <AppText
          role="heading"
          aria-live="polite"
          variant="subheading"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          fill
        >
          {title}
        </AppText>
        {onDismiss && (
          <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
        )}
      </Stack>
      <Stack row wrap gap="xs" align="stretch">
        {EXERCISE_FEEDBACK.map(feedback => (
          <Touchable
            key={feedback}
            label={t(`exercise.feedback.${feedback}`)}
            disabled={isPending}
            onPress={() => submitFeedback(feedback, catalogue)}
            style={[
              styles.answer,
              isLargeText && styles.wideAnswer,
              feedback === 'hurt' && styles.hurtAnswer,
            ]}
          >
            {!isLargeText && (
              <Icon
                name={FEEDBACK_ICONS[feedback]}
                size={28}
                color={feedback === 'hurt' ? 'caution' : 'primary'}
              />
            )}
            <AppText variant="captionStrong" align="center">
              {t(`exercise.feedback.${feedback}`)}
            </AppText>
          </Touchable>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  answer: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxs,
    paddingVertical: 12,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.leafBorder,
    backgroundColor: colors.selectedSurface,
  },
  wideAnswer: { flexBasis: '45%' },
  hurtAnswer: { borderColor: colors.cautionBorder, backgroundColor: colors.cautionSurface },
}));
