import { isBeforeFirstSet, type DosedExercise, type TimelineSegment } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { MAX_HEADER_FONT_SCALE } from '../../../constants/theme';
import { ExerciseInstructions } from '../detail/ExerciseInstructions';
import { ClipErrorNotice } from '../video/ClipErrorNotice';
import { ClipFrame } from '../video/ClipFrame';
import { useClip } from '../video/useClip';
import { NextItemCard } from './NextItemCard';
import { SegmentCounter } from './SegmentCounter';
import type { GuidedTimer } from './useGuidedTimer';

interface GuidedItemProps {
  item: DosedExercise;
  nextItem: DosedExercise | undefined;
  segment: TimelineSegment;
  timer: GuidedTimer;
  /** Secondary actions, shown above the steps. */
  children: ReactNode;
}

/** The current exercise: its clip, counter, safety note and steps. */
export function GuidedItem({ item, nextItem, segment, timer, children }: GuidedItemProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { exercise } = item;
  const clip = useClip(exercise.videoUrl);
  const isUpcoming = isBeforeFirstSet(segment);

  return (
    <>
      <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {isUpcoming && segment.kind === 'rest'
          ? t('exercise.guided.upcoming', { title: exercise.title })
          : exercise.title}
      </AppText>
      <Stack row={isLandscape} align={isLandscape ? 'flex-start' : 'stretch'}>
        <View style={isLandscape && styles.landscapeClip}>
          <ClipFrame
            clip={clip}
            posterUrl={exercise.posterUrl}
            isPlaying={timer.isRunning && segment.kind !== 'rest'}
            side={segment.side}
          />
        </View>
        <Stack fill={isLandscape}>
          <SegmentCounter
            item={item}
            segment={segment}
            elapsedSeconds={timer.progress.elapsedSeconds}
            isRunning={timer.isRunning}
          />
        </Stack>
      </Stack>
      {nextItem && !isUpcoming && <NextItemCard item={nextItem} />}
      <Notice tone="caution" message={exercise.safetyNote} />
      <ClipErrorNotice clip={clip} />
      {children}
      <ExerciseInstructions exercise={exercise} />
    </>
  );
}

const styles = StyleSheet.create({ landscapeClip: { width: '42%' } });
