import { isBeforeFirstSet, type DosedExercise, type TimelineSegment } from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Meter } from '../../../components/Meter';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE, radius, space } from '../../../constants/theme';
import { formatClockDuration } from '../../../helpers/durationFormats';
import { createUseStyles } from '../../../hooks/useTheme';
import { formatDose } from '../formatDose';

function formatCountdown(seconds: number): string {
  return seconds < secondsInMinute ? String(seconds) : formatClockDuration(seconds);
}

interface SegmentCounterProps {
  item: DosedExercise;
  segment: TimelineSegment;
  elapsedSeconds: number;
  isRunning: boolean;
  /** Reduces the height for a short window. */
  isCompact: boolean;
}

/** Dark while the user moves and pale while they do not, so that the colour alone reads from a distance. */
export function SegmentCounter({
  item,
  segment,
  elapsedSeconds,
  isRunning,
  isCompact,
}: SegmentCounterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const {
    exercise: { title, secondsPerRepetition },
    dose,
  } = item;
  const isWork = segment.kind === 'work';
  const isMoving = isWork && isRunning;
  const color = isMoving ? 'onBrand' : 'teal';
  const repetition =
    isWork && secondsPerRepetition !== null ? Math.floor(elapsedSeconds / secondsPerRepetition) + 1 : null;
  const phase = isWork ? (segment.side ?? 'work') : segment.kind;
  const phaseText = t(`exercise.guided.${isRunning ? phase : 'paused'}`);
  const doseText = formatDose(item, t);
  const detailText =
    isBeforeFirstSet(segment) || dose.sets === 1
      ? doseText
      : t('exercise.guided.setPosition', { number: segment.setNumber, total: dose.sets });

  const announcement = `${phaseText}. ${title}. ${detailText}`;
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <Stack
      accessible
      role="timer"
      gap="xs"
      style={[styles.counter, isCompact && styles.compactCounter, isMoving && styles.moving]}
    >
      <Stack gap="none" align="center">
        <AppText
          variant={isCompact ? 'heading' : 'title'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {phaseText}
        </AppText>
        <Stack row align="baseline">
          <AppText
            variant="display"
            color={color}
            allowFontScaling={false}
            style={[styles.figure, isCompact && styles.compactFigure]}
          >
            {repetition ?? formatCountdown(Math.ceil(segment.seconds - elapsedSeconds))}
          </AppText>
          {repetition !== null && (
            <AppText variant="display" color={color} allowFontScaling={false}>
              {t('exercise.guided.repetitionTotal', { total: dose.amount })}
            </AppText>
          )}
        </Stack>
      </Stack>
      <Meter
        fraction={elapsedSeconds / segment.seconds}
        color={isMoving ? 'onBrandLeaf' : 'teal'}
        trackColor={isMoving ? 'scrim' : 'card'}
      />
      <AppText
        variant="subheading"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {detailText}
      </AppText>
    </Stack>
  );
}

const useStyles = createUseStyles(colors => ({
  counter: {
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.hero,
    backgroundColor: colors.tealSurface,
  },
  moving: { backgroundColor: colors.brand },
  figure: { fontSize: 88, lineHeight: 104, fontVariant: ['tabular-nums'] },
  compactCounter: { paddingVertical: space.xs },
  compactFigure: { fontSize: 64, lineHeight: 76 },
}));
