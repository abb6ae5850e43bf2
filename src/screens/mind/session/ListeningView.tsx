import type { MindSession } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ContentImage } from '../../../components/ContentImage';
import { Icon } from '../../../components/Icon';
import { RecordingNote } from '../../../components/player/RecordingNote';
import type { Playback } from '../../../components/player/usePlayback';
import { Stack } from '../../../components/Stack';
import { SuggestionCard } from '../../../components/SuggestionCard';
import { SuitabilityNotice } from '../../../components/SuitabilityNotice';
import { AREA_ICONS } from '../../../constants/icons';
import { radius, space } from '../../../constants/theme';
import { createUseStyles } from '../../../hooks/useTheme';
import { NextUnitNotice } from '../programme/NextUnitNotice';

const CAPTION_FADE = FadeIn.duration(700);

interface ListeningViewProps {
  session: MindSession;
  playback: Playback;
  /** The script segment at the current position. Undefined before the first one. */
  spokenText: string | undefined;
}

export function ListeningView({ session, playback, spokenText }: ListeningViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasEnded = playback.status === 'ended';
  const caption = hasEnded ? t('mind.session.finishedMessage') : (spokenText ?? session.introduction);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <SuitabilityNotice item={session} />
      <View style={styles.card}>
        <ContentImage imageUrl={session.coverUrl} placeholderIcon={AREA_ICONS.mind} style={styles.cover}>
          <Badge
            label={`${t(`mind.types.${session.type}`)} · ${t('common.minutes', { count: session.minutes })}`}
          />
        </ContentImage>
        <Animated.View key={caption} entering={CAPTION_FADE} style={styles.captionArea}>
          {hasEnded && (
            <Stack gap="xs" align="center">
              <Icon name="check-circle" size={32} color="onSummaryAccent" />
              <AppText role="heading" variant="heading" color="onSummary" align="center">
                {t('mind.session.finishedTitle')}
              </AppText>
            </Stack>
          )}
          <AppText color="onSummary" align="center" style={styles.caption}>
            {caption}
          </AppText>
        </Animated.View>
      </View>
      {hasEnded ? (
        <>
          <NextUnitNotice sessionId={session.id} />
          {session.suggestion !== null && (
            <SuggestionCard title={t('mind.unit.suggestion')} suggestion={session.suggestion} />
          )}
        </>
      ) : (
        <Stack gap="none">
          <AppText variant="caption" color="textSecondary" align="center">
            {t('mind.session.reassurance')}
          </AppText>
          <RecordingNote playback={playback} />
        </Stack>
      )}
    </ScrollView>
  );
}

const useStyles = createUseStyles(colors => ({
  content: { flexGrow: 1, gap: space.sm, padding: space.md, paddingTop: space.xs },
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.hero, backgroundColor: colors.summary },
  cover: { flexGrow: 1, minHeight: 140, padding: space.sm },
  captionArea: {
    // Fits five lines, so that the cover keeps its size from one caption to the next.
    minHeight: 172,
    gap: space.xs,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  caption: { fontSize: 18, lineHeight: 28 },
}));
