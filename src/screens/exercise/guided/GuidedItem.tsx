import type { DosedExercise, TimelineSegment } from '@sorrel/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stack } from '../../../components/Stack';
import { useMediaFile } from '../../../hooks/useMediaFile';
import { ClipErrorNotice } from '../video/ClipErrorNotice';
import { ClipFrame } from '../video/ClipFrame';
import { SegmentCounter } from './SegmentCounter';
import type { GuidedTimer } from './useGuidedTimer';

interface GuidedItemProps {
  item: DosedExercise;
  segment: TimelineSegment;
  timer: GuidedTimer;
  isCompact: boolean;
  /** Shown below the counter. */
  children: ReactNode;
}

/** The clip and the counter of the current exercise, side by side in landscape. */
export function GuidedItem({ item, segment, timer, isCompact, children }: GuidedItemProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const clip = useMediaFile(item.exercise.videoUrl);
  return (
    <>
      <Stack row={isLandscape} align={isLandscape ? 'flex-start' : 'stretch'}>
        <View style={isLandscape && styles.landscapeClip}>
          <ClipFrame
            clip={clip}
            exercise={item.exercise}
            isPlaying={timer.isRunning && segment.kind !== 'rest'}
            segment={segment}
          />
        </View>
        <Stack fill={isLandscape}>
          <SegmentCounter
            item={item}
            segment={segment}
            elapsedSeconds={timer.progress.elapsedSeconds}
            isRunning={timer.isRunning}
            isCompact={isCompact}
          />
          {children}
        </Stack>
      </Stack>
      <ClipErrorNotice clip={clip} />
    </>
  );
}

const styles = StyleSheet.create({ landscapeClip: { width: '42%' } });
