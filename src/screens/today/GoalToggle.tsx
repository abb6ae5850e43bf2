import type { Goal } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radius } from '../../constants/theme';
import { useToggleGoal } from '../../hooks/useGoals';
import { createUseStyles } from '../../hooks/useTheme';

const FILL_DURATION_MS = 180;

export function GoalToggle({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggleGoal = useToggleGoal();
  const { done } = goal;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(done ? 1 : 0, { duration: FILL_DURATION_MS }) }],
  }));

  return (
    <Touchable
      role="checkbox"
      label={t('goals.done', { area: t(`vocabulary.areas.${goal.area}`) })}
      aria-checked={done}
      onPress={() => toggleGoal(goal)}
      style={[styles.circle, styles.outline]}
    >
      <Icon name="check" size={28} color="border" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.circle, styles.fill, fillStyle]}>
        <Icon name="check" size={28} color="onPrimary" />
      </Animated.View>
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createUseStyles(colors => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  outline: { borderWidth: BORDER_WIDTH, borderColor: colors.primary },
  fill: { margin: -BORDER_WIDTH, backgroundColor: colors.primary },
}));
