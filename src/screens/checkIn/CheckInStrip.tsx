import { RATING, RATINGS, type Rating } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { IconName } from '../../constants/icons';
import { radius, space } from '../../constants/theme';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { createUseStyles } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/routes';
import { saveCheckInAnswer } from '../../session/checkInActions';

const ENERGY_ICONS: Record<Rating, IconName> = {
  1: 'battery-outline',
  2: 'battery-low',
  3: 'battery-medium',
  4: 'battery-high',
};

function getCaptionKey(energy: Rating | null): 'question' | 'gentleGoals' | 'addMore' {
  if (energy === null) {
    return 'question';
  }
  return energy <= RATING.low ? 'gentleGoals' : 'addMore';
}

function EnergyOptions(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const saveAnswer = useLocalWrite(saveCheckInAnswer);
  return (
    <View style={styles.options}>
      {RATINGS.map(value => (
        <Touchable
          key={value}
          label={t('checkIn.strip.option', { rating: t(`checkIn.ratings.${value}`) })}
          onPress={() => saveAnswer({ question: 'energy', value })}
          style={styles.option}
        >
          <Icon name={ENERGY_ICONS[value]} size={20} />
          <AppText variant="captionStrong">{t(`checkIn.ratings.${value}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** One row on Today: energy in one tap, and the way to the rest of the check-in. */
export function CheckInStrip({ energy }: { energy: Rating | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isAnswered = energy !== null;
  const title = isAnswered
    ? t('checkIn.strip.answered', { rating: t(`checkIn.ratings.${energy}`).toLowerCase() })
    : t('checkIn.strip.open');
  const caption = t(`checkIn.strip.${getCaptionKey(energy)}`);

  return (
    <View style={styles.strip}>
      <Touchable
        label={`${title}. ${caption}`}
        onPress={() => navigation.navigate('CheckIn')}
        style={styles.link}
      >
        {isAnswered && <Icon name={ENERGY_ICONS[energy]} />}
        <Stack gap="none" style={styles.text}>
          <Stack row gap="none">
            <AppText variant="label" color="primary">
              {title}
            </AppText>
            <Icon name="chevron-right" size={18} />
          </Stack>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </Stack>
      </Touchable>
      {!isAnswered && <EnergyOptions />}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  strip: {
    flexGrow: 1,
    alignContent: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.leafBorder,
    backgroundColor: colors.selectedSurface,
  },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 5,
  },
  text: { flexShrink: 1 },
  options: { flexGrow: 4, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch' },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 5,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.card,
  },
}));
