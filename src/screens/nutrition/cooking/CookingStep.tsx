import {
  listTimerPresets,
  scaleStepIngredients,
  type CookingTimer,
  type Recipe,
  type TimerPreset,
} from '@sorrel/domain';
import compact from 'lodash/compact';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ContentImage } from '../../../components/ContentImage';
import { Notice } from '../../../components/Notice';
import { SectionCard } from '../../../components/SectionCard';
import { AREA_ICONS } from '../../../constants/icons';
import { radius, space } from '../../../constants/theme';
import { useReminderStatus } from '../../../hooks/useReminderStatus';
import { LeftoversCard } from '../recipe/LeftoversCard';
import { ScaledTimesNotice } from '../recipe/ScaledTimesNotice';
import { IngredientAmounts } from './IngredientAmounts';

interface CookingStepProps {
  recipe: Recipe;
  servings: number;
  stepIndex: number;
  timers: readonly CookingTimer[];
  onStartTimer: (preset: TimerPreset) => void;
}

export function CookingStep({
  recipe,
  servings,
  stepIndex,
  timers,
  onStartTimer,
}: CookingStepProps): ReactElement {
  const { t } = useTranslation();
  const { permission } = useReminderStatus();
  const canNotifyOnTime = permission?.allowsNotifications && permission.allowsExactAlarms;
  const step = recipe.steps[stepIndex] ?? '';
  const timerPresets = listTimerPresets(step, stepIndex);
  const ingredients = scaleStepIngredients(recipe, stepIndex, servings).map(({ isShared, ...ingredient }) =>
    isShared
      ? { ...ingredient, note: compact([ingredient.note, t('nutrition.cooking.sharedAmount')]).join(' · ') }
      : ingredient,
  );
  // Screen reader focus stays on the footer button, so a new step would otherwise go unread.
  useEffect(() => AccessibilityInfo.announceForAccessibility(step), [step]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <AppText maxFontSizeMultiplier={1.5} style={styles.step}>
        {step}
      </AppText>
      {timerPresets.map(preset => {
        const isStarted = timers.some(({ id }) => id === preset.id);
        return (
          <Button
            key={preset.id}
            variant="secondary"
            icon={isStarted ? 'timer-check-outline' : 'timer-play-outline'}
            label={t(isStarted ? 'nutrition.cooking.timerStarted' : 'nutrition.cooking.startTimer', {
              duration: preset.label,
            })}
            disabled={isStarted}
            onPress={() => onStartTimer(preset)}
          />
        );
      })}
      {timers.length > 0 && !canNotifyOnTime && (
        <Notice tone="caution" icon="bell-off-outline" message={t('nutrition.cooking.keepOpen')} />
      )}
      {ingredients.length > 0 && (
        <SectionCard title={t('nutrition.cooking.stepIngredients')}>
          <IngredientAmounts ingredients={ingredients} />
        </SectionCard>
      )}
      {timerPresets.length > 0 && <ScaledTimesNotice recipe={recipe} servings={servings} />}
      {stepIndex === recipe.steps.length - 1 && (
        <>
          <LeftoversCard recipe={recipe} />
          <ContentImage
            imageUrl={recipe.imageUrl}
            placeholderIcon={AREA_ICONS.nutrition}
            style={styles.picture}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.md },
  step: { fontSize: 23, lineHeight: 33 },
  picture: { aspectRatio: 3 / 2, borderRadius: radius.hero },
});
