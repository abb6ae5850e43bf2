import type { MindSession } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { ContentImage } from '../../../components/ContentImage';
import { EmptyState } from '../../../components/EmptyState';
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
  const caption = spokenText ?? session.introduction;

  if (playback.status === 'ended') {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState
          icon="check"
          title={t('mind.session.finishedTitle')}
          message={t('mind.session.finishedMessage')}
        />
        {session.suggestion !== null && (
          <SuggestionCard title={t('mind.unit.suggestion')} suggestion={session.suggestion} />
        )}
        <NextUnitNotice sessionId={session.id} />
      </ScrollView>
    );
  }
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
          <AppText color="onSummary" align="center" style={styles.caption}>
            {caption}
          </AppText>
        </Animated.View>
      </View>
      <Stack gap="none">
        <AppText variant="caption" color="textSecondary" align="center">
          {t('mind.session.reassurance')}
        </AppText>
        <RecordingNote playback={playback} />
      </Stack>
    </ScrollView>
  );
}

const useStyles = createUseStyles(colors => ({
  content: { flexGrow: 1, gap: space.sm, padding: space.md, paddingTop: space.xs },
  card: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.hero, backgroundColor: colors.summary },
  cover: { aspectRatio: 4 / 3, padding: space.sm },
  captionArea: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  caption: { fontSize: 18, lineHeight: 28 },
}));
