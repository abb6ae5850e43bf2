import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Sprig } from '../components/Sprig';
import { Touchable } from '../components/Touchable';
import { AREA_ICONS } from '../constants/icons';
import { MAX_CONTENT_WIDTH, radius, shadows, space, type ColorName } from '../constants/theme';
import { createUseStyles } from '../hooks/useTheme';
import type { TabRoutes } from './routes';

const ICON_SIZE = 26;
const TAB_ICONS = {
  Nutrition: AREA_ICONS.nutrition,
  Mind: AREA_ICONS.mind,
  More: 'dots-horizontal-circle-outline',
} as const;

function TabIcon({ name, color }: { name: keyof TabRoutes; color: ColorName }): ReactElement {
  const styles = useStyles();
  switch (name) {
    case 'Today':
      return <Sprig size={ICON_SIZE} leafColors={[color, color, color]} stemColor={color} />;
    case 'Exercise':
      return (
        <View style={styles.raisedIcon}>
          <Icon name={AREA_ICONS.exercise} size={30} color="onPrimary" />
        </View>
      );
    default:
      return <Icon name={TAB_ICONS[name]} size={ICON_SIZE} color={color} />;
  }
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { maxWidth: MAX_CONTENT_WIDTH / state.routes.length }]}
          >
            <TabIcon name={name} color={color} />
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const RAISED_ICON_SIZE = 56;

const useStyles = createUseStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xxs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  label: { fontSize: 12 },
  raisedIcon: {
    width: RAISED_ICON_SIZE,
    height: RAISED_ICON_SIZE,
    marginTop: ICON_SIZE - RAISED_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
