import { canSwapGoal, type Goal, type GoalKind } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { ContentImage } from '../../components/ContentImage';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { AREA_ICONS } from '../../constants/icons';
import { space } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { describeGoal, MAX_REGULAR_TITLE_LENGTH } from './describeGoal';
import { GoalToggle } from './GoalToggle';
import { SwapButton } from './SwapButton';

const DETAIL_ROUTES = {
  recipe: 'Recipe',
  habit: 'Recipe',
  exercise: 'ExerciseDetail',
  workout: 'Workout',
  mind_session: 'MindSession',
} as const satisfies Record<Exclude<GoalKind, 'rest'>, string>;

const REST_ICONS = { nutrition: 'cup-water', exercise: 'bed-outline', mind: 'weather-sunset' } as const;

/** With less safe-area height, only compact cards keep all three goals above the chat button. */
const MIN_HEIGHT_FOR_REGULAR_CARDS = 820;

function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom < MIN_HEIGHT_FOR_REGULAR_CARDS;
}

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompact() && !isLargeText;
  const sizeStyles = isCompact ? compactStyles : regularStyles;

  const { area, kind, contentRef } = goal;
  const { overline, title, reason } = describeGoal(goal, t);
  const icons = kind === 'rest' ? REST_ICONS : AREA_ICONS;

  const summary = (
    <>
      {!isLargeText && (
        <ContentImage imageUrl={goal.imageUrl} placeholderIcon={icons[area]} style={sizeStyles.picture} />
      )}
      <Stack fill justify="center" style={sizeStyles.text}>
        <Stack row gap="xs">
          <Icon name={AREA_ICONS[area]} size={15} color="teal" />
          <AppText variant="captionStrong" color="teal">
            {overline}
          </AppText>
        </Stack>
        <AppText
          variant="bodyStrong"
          style={isCompact && title.length > MAX_REGULAR_TITLE_LENGTH && compactStyles.longTitle}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
        </AppText>
      </Stack>
    </>
  );

  return (
    <View role="listitem" style={[cardStyles.surface, goal.done && cardStyles.selected, styles.card]}>
      {kind === 'rest' || contentRef === null ? (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      ) : (
        <Touchable
          label={`${overline}. ${title}. ${reason}`}
          onPress={() => navigation.navigate(DETAIL_ROUTES[kind], { id: contentRef })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      )}
      <Stack gap="none" align="center" justify="space-evenly" style={styles.actions}>
        <GoalToggle goal={goal} />
        {canSwapGoal(goal) && <SwapButton goal={goal} />}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', overflow: 'hidden' },
  summary: { flex: 1, flexDirection: 'row', minHeight: 102 },
  reason: { lineHeight: 17 },
  actions: { paddingTop: 4, paddingLeft: 5, paddingRight: 7 },
});

const regularStyles = StyleSheet.create({
  picture: { width: '34%' },
  text: { gap: space.xxs, paddingVertical: space.xs, paddingLeft: 12 },
});

const compactStyles = StyleSheet.create({
  picture: { width: '30%' },
  text: { gap: space.none, paddingVertical: 5, paddingLeft: space.sm },
  longTitle: { fontSize: 14, lineHeight: 17 },
});
