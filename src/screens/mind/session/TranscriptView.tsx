import type { ScriptSegment } from '@sorrel/domain';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { PlaybackErrorNotice } from '../../../components/player/PlaybackErrorNotice';
import type { Playback } from '../../../components/player/usePlayback';
import { Touchable } from '../../../components/Touchable';
import { radius, space } from '../../../constants/theme';
import { createUseStyles } from '../../../hooks/useTheme';

/** Keeps the end of the previous segment visible above the active one. */
const SCROLL_MARGIN = 96;

interface TranscriptLineProps {
  segment: ScriptSegment;
  playback: Playback;
  isActive: boolean;
}

function TranscriptLine({
  segment: { text, startSec },
  playback,
  isActive,
}: TranscriptLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (playback.isUnavailable || startSec === null) {
    return <AppText style={[styles.line, styles.text]}>{text}</AppText>;
  }
  return (
    <Touchable
      label={text}
      accessibilityHint={t('mind.session.jumpHint')}
      testID={isActive ? 'active-transcript-line' : undefined}
      onPress={() => playback.dispatch({ type: 'seek', positionSec: startSec })}
      style={[styles.line, isActive && styles.activeLine]}
    >
      <AppText color={isActive ? 'text' : 'textSecondary'} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

interface TranscriptViewProps {
  script: readonly ScriptSegment[];
  playback: Playback;
  /** The segment to highlight and scroll to, or -1 for none. */
  activeIndex: number;
  footer: ReactNode;
}

export function TranscriptView({ script, playback, activeIndex, footer }: TranscriptViewProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const activeOffset = offsetsByIndex[activeIndex];

  useEffect(() => {
    if (activeOffset !== undefined) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, activeOffset - SCROLL_MARGIN),
        animated: !isMotionReduced,
      });
    }
  }, [activeOffset, isMotionReduced]);

  return (
    <ScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
      <PlaybackErrorNotice playback={playback} />
      {script.map((segment, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByIndex(offsets => ({ ...offsets, [index]: layout.y }))
          }
        >
          <TranscriptLine segment={segment} playback={playback} isActive={index === activeIndex} />
        </View>
      ))}
      {footer}
    </ScrollView>
  );
}

const useStyles = createUseStyles(colors => ({
  content: { gap: space.xs, padding: space.md, paddingTop: space.xs },
  line: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  activeLine: { backgroundColor: colors.leafSurface },
  text: { fontSize: 18, lineHeight: 28 },
}));
