import { scaleIngredients, type Recipe } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { CompletionButton } from '../../../components/CompletionButton';
import { ContentItemLoader } from '../../../components/ContentItemLoader';
import { IconButton } from '../../../components/IconButton';
import { Meter } from '../../../components/Meter';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/theme';
import { useShowToast } from '../../../context/appContexts';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useKeepScreenAwake } from '../../../hooks/useKeepScreenAwake';
import { useAppNavigation, type AppScreenProps } from '../../../navigation/routes';
import { CookingStep } from './CookingStep';
import { IngredientAmounts } from './IngredientAmounts';
import { TimerList } from './TimerList';
import { useCookingTimers } from './useCookingTimers';

function CookingView({ recipe, servings }: { recipe: Recipe; servings: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const isNarrow = useIsNarrow();
  const [stepIndex, setStepIndex] = useState(0);
  const [areIngredientsVisible, setAreIngredientsVisible] = useState(false);
  const { timers, startTimer, addMinute, stopTimer } = useCookingTimers();
  const stepCount = recipe.steps.length;
  useKeepScreenAwake();

  function finishCooking(): void {
    showToast(t('nutrition.cooking.finished'));
    navigation.goBack();
  }

  const header = (
    <Stack gap="xs">
      <ScreenHeader
        title={t('nutrition.cooking.step', { number: stepIndex + 1, total: stepCount })}
        action={
          <IconButton
            icon="format-list-bulleted"
            label={t('nutrition.cooking.allIngredients')}
            onPress={() => setAreIngredientsVisible(true)}
          />
        }
      />
      <Meter fraction={(stepIndex + 1) / stepCount} />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {`${t('nutrition.servings', { count: servings })} · ${recipe.title}`}
      </AppText>
    </Stack>
  );

  const previousButtonProps = {
    icon: 'arrow-left',
    label: t('nutrition.cooking.previous'),
    disabled: stepIndex === 0,
    onPress: () => setStepIndex(stepIndex - 1),
  } as const;
  const footer = (
    <>
      {timers.length > 0 && <TimerList timers={timers} onAddMinute={addMinute} onStop={stopTimer} />}
      <Stack row align="stretch">
        {isNarrow ? (
          <IconButton {...previousButtonProps} />
        ) : (
          <Button variant="secondary" {...previousButtonProps} />
        )}
        {stepIndex < stepCount - 1 ? (
          <Button
            fill
            icon="arrow-right"
            label={t('nutrition.cooking.next')}
            onPress={() => setStepIndex(stepIndex + 1)}
          />
        ) : (
          <CompletionButton
            fill
            area="nutrition"
            item={recipe}
            label={t('nutrition.recipe.complete')}
            onComplete={finishCooking}
          />
        )}
      </Stack>
    </>
  );

  return (
    <Screen hasOwnScrolling header={header} footer={footer}>
      {/* The key resets the scroll position for each step. */}
      <CookingStep
        key={stepIndex}
        recipe={recipe}
        servings={servings}
        stepIndex={stepIndex}
        timers={timers}
        onStartTimer={startTimer}
      />
      <BottomSheet
        title={t('nutrition.cooking.allIngredients')}
        isVisible={areIngredientsVisible}
        onClose={() => setAreIngredientsVisible(false)}
      >
        <IngredientAmounts ingredients={scaleIngredients(recipe, servings)} />
      </BottomSheet>
      <LeaveGuard
        isActive={timers.length > 0}
        icon="timer-off-outline"
        title={t('nutrition.cooking.leave.title')}
        message={t('nutrition.cooking.leave.message')}
        confirmLabel={t('nutrition.cooking.leave.confirm')}
        cancelLabel={t('nutrition.cooking.leave.cancel')}
      />
    </Screen>
  );
}

export function CookingScreen({ route }: AppScreenProps<'Cooking'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="recipes" id={route.params.id} fallbackTitle={t('nutrition.recipe.title')}>
      {recipe => <CookingView recipe={recipe} servings={route.params.servings} />}
    </ContentItemLoader>
  );
}
