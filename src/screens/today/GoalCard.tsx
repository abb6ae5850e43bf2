import type { Area, Goal } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { ContentImage } from '../../components/ContentImage';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { AREA_ICONS } from '../../constants/icons';
import { radius, space } from '../../constants/theme';
import { useToggleGoal } from '../../hooks/useGoals';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createUseStyles } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';

const DETAIL_ROUTES = {
  nutrition: 'Recipe',
  exercise: 'ExerciseDetail',
  mind: 'MindSession',
} as const satisfies Record<Area, string>;

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const toggleGoal = useToggleGoal();

  const { area, contentRef, done } = goal;
  const areaName = t(`vocabulary.areas.${area}`);
  const overline =
    contentRef === null ? areaName : `${areaName} · ${t('common.minutes', { count: goal.minutes })}`;
  const title = contentRef === null ? t(`today.restGoals.${area}`) : goal.text;
  const reason =
    goal.reason === 'general' ? t(`today.generalReasons.${area}`) : t(`today.reasons.${goal.reason}`);

  function openGoal(): void {
    if (contentRef === null) {
      toggleGoal(goal);
    } else {
      navigation.navigate(DETAIL_ROUTES[area], { id: contentRef });
    }
  }

  return (
    <View role="listitem" style={[cardStyles.surface, done && cardStyles.selected, styles.card]}>
      <Touchable label={`${overline}. ${title}. ${reason}`} onPress={openGoal} style={styles.link}>
        {!isLargeText && (
          <ContentImage imageUrl={goal.imageUrl} placeholderIcon={AREA_ICONS[area]} style={styles.picture} />
        )}
        <Stack fill gap="xxs" justify="center" style={styles.text}>
          <Stack row gap="xs">
            <Icon name={AREA_ICONS[area]} size={15} color="teal" />
            <AppText variant="captionStrong" color="teal">
              {overline}
            </AppText>
          </Stack>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {reason}
          </AppText>
        </Stack>
      </Touchable>
      <Touchable
        role="checkbox"
        label={t('today.goalDone', { area: areaName })}
        aria-checked={done}
        onPress={() => toggleGoal(goal)}
        style={[styles.toggle, done && styles.toggleDone]}
      >
        <Icon name="check" size={28} color={done ? 'onPrimary' : 'leafBorder'} />
      </Touchable>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  card: { flexDirection: 'row', overflow: 'hidden' },
  link: { flex: 1, flexDirection: 'row', minHeight: 112 },
  picture: { width: '36%', maxWidth: 160 },
  text: { paddingVertical: space.xs, paddingLeft: space.sm, paddingRight: space.xxs },
  toggle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: space.sm,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  toggleDone: { backgroundColor: colors.primary },
}));
