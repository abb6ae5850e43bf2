import type { ProgrammeUnit, UnitStatus } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { IconName } from '../../../constants/icons';
import { radius, space, type ColorName } from '../../../constants/theme';
import { createUseStyles } from '../../../hooks/useTheme';
import { useAppNavigation } from '../../../navigation/routes';
import { describeUnitStatus } from './unitTexts';

const STATUS_ICONS: Record<UnitStatus, { name: IconName; color: ColorName }> = {
  completed: { name: 'check', color: 'onPrimary' },
  open: { name: 'play', color: 'primary' },
  locked: { name: 'lock-outline', color: 'textSecondary' },
};

interface UnitRowProps {
  unit: ProgrammeUnit;
  isFirst: boolean;
  isLast: boolean;
}

/** A unit's status marker and title. Connector lines join the markers of adjacent rows. */
export function UnitRow({ unit, isFirst, isLast }: UnitRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { session, status, unlocksAt } = unit;
  const overline = `${t('mind.programme.week', { number: session.weekNo })} · ${t('common.minutes', { count: session.minutes })}`;
  const statusText = describeUnitStatus(unit, t);
  // Every later unit has the same status text, so only its lock icon is drawn.
  const isStatusVisible = status !== 'locked' || unlocksAt !== null;
  return (
    <Touchable
      label={`${session.title}. ${overline}. ${statusText}`}
      onPress={() => navigation.navigate('CourseUnit', { id: session.id })}
      style={styles.row}
    >
      <View style={styles.markerColumn}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={[styles.marker, styles[status]]}>
          <Icon {...STATUS_ICONS[status]} size={20} />
        </View>
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <Stack fill gap="xxs" style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {overline}
        </AppText>
        <AppText variant="bodyStrong" color={status === 'locked' ? 'textSecondary' : 'text'}>
          {session.title}
        </AppText>
        {isStatusVisible && (
          <AppText variant="captionStrong" color="teal">
            {statusText}
          </AppText>
        )}
      </Stack>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { paddingVertical: space.sm },
  markerColumn: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.leafBorder },
  hidden: { opacity: 0 },
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  completed: { borderColor: colors.primary, backgroundColor: colors.primary },
  open: { borderColor: colors.primary, backgroundColor: colors.leafSurface },
  locked: { borderColor: colors.border, backgroundColor: colors.background },
}));
