import { getTimerRemainingSeconds, type CookingTimer } from '@sorrel/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { MAX_HEADER_FONT_SCALE, radius, space } from '../../../constants/theme';
import { formatClockDuration } from '../../../helpers/durationFormats';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { createUseStyles } from '../../../hooks/useTheme';
import { usePolledClockValue } from './usePolledClockValue';
import { useTimerNotification } from './useTimerNotification';

interface TimerRowProps {
  timer: CookingTimer;
  onAddMinute: () => void;
  onStop: () => void;
}

export function TimerRow({ timer, onAddMinute, onStop }: TimerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const name = t('nutrition.cooking.timerName', { number: timer.stepIndex + 1, duration: timer.label });
  const remainingSeconds = usePolledClockValue(nowMs => getTimerRemainingSeconds(timer, nowMs));
  const isExpired = remainingSeconds === 0;
  const color = isExpired ? 'caution' : 'teal';
  useTimerNotification(timer, name);

  useEffect(() => {
    if (isExpired) {
      AccessibilityInfo.announceForAccessibility(`${t('nutrition.cooking.timeUp')}. ${name}`);
    }
  }, [isExpired, name, t]);

  return (
    <Stack row gap="xs" style={[styles.row, isExpired && styles.expired]}>
      {!isLargeText && <Icon name={isExpired ? 'bell-ring' : 'timer-outline'} size={28} color={color} />}
      <Stack fill accessible role="timer" gap="none">
        <AppText
          variant="heading"
          color={color}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.countdown}
        >
          {isExpired ? t('nutrition.cooking.timeUp') : formatClockDuration(remainingSeconds)}
        </AppText>
        <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {name}
        </AppText>
      </Stack>
      <Touchable
        label={t('nutrition.cooking.extendTimer', { name })}
        onPress={onAddMinute}
        style={styles.extendButton}
      >
        <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {t('nutrition.cooking.extend')}
        </AppText>
      </Touchable>
      <IconButton
        icon={isExpired ? 'check' : 'close'}
        label={t('nutrition.cooking.stopTimer', { name })}
        onPress={onStop}
      />
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  row: {
    padding: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.tealBorder,
    backgroundColor: colors.tealSurface,
  },
  expired: { borderColor: colors.highlight, backgroundColor: colors.cautionSurface },
  countdown: { fontVariant: ['tabular-nums'] },
  extendButton: { justifyContent: 'center', paddingHorizontal: space.xs },
}));
