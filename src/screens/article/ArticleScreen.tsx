import { findRecipePredicate, type LibraryItem } from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ContentImage } from '../../components/ContentImage';
import { ContentItemLoader } from '../../components/ContentItemLoader';
import { FavouriteButton } from '../../components/FavouriteButton';
import { IconText } from '../../components/IconText';
import { Notice } from '../../components/Notice';
import { AudioOutput } from '../../components/player/AudioOutput';
import { PlaybackControls } from '../../components/player/PlaybackControls';
import { PlaybackErrorNotice } from '../../components/player/PlaybackErrorNotice';
import { RecordingNote } from '../../components/player/RecordingNote';
import { usePlayback, type Playback } from '../../components/player/usePlayback';
import { VideoOutput } from '../../components/player/VideoOutput';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionCard } from '../../components/SectionCard';
import { SectionHeading } from '../../components/SectionHeading';
import { SuggestionCard } from '../../components/SuggestionCard';
import { radius, space } from '../../constants/theme';
import type { AppScreenProps } from '../../navigation/routes';
import { FORMAT_ICONS, getArticleIcon, VERDICT_STYLES } from './articleIcons';
import { ArticleSources } from './ArticleSources';
import { formatArticleOverline } from './formatArticleOverline';
import { MarkdownBody } from './MarkdownBody';
import { MatchingRecipes } from './MatchingRecipes';
import { NextChapterButton } from './NextChapterButton';

function Summary({ article: { summary, verdict } }: { article: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  if (!verdict) {
    return <AppText color="textSecondary">{summary}</AppText>;
  }
  const { tone, icon } = VERDICT_STYLES[verdict];
  const title = t('article.verdictTitle', { verdict: t(`article.verdicts.${verdict}`) });
  return <Notice tone={tone} icon={icon} title={title} message={summary} />;
}

function KeyPoints({ keyPoints }: { keyPoints: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('article.keyPoints')}>
      {keyPoints.map(keyPoint => (
        <IconText key={keyPoint} icon="leaf" iconColor="leaf">
          {keyPoint}
        </IconText>
      ))}
    </SectionCard>
  );
}

function ArticleContent({ article, playback }: { article: LibraryItem; playback?: Playback }): ReactElement {
  const { t } = useTranslation();
  const recipePredicate = useMemo(() => findRecipePredicate(article), [article]);
  const controls = playback && !playback.isUnavailable && <PlaybackControls playback={playback} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`article.topics.${article.topic}`)}
          action={<FavouriteButton contentId={article.id} />}
        />
      }
      footer={controls || (article.topic === 'plate' && <NextChapterButton chapter={article} />)}
    >
      {playback && article.format === 'audio' && <AudioOutput playback={playback} />}
      {playback && article.format === 'video' ? (
        <VideoOutput playback={playback} posterUrl={article.imageUrl} />
      ) : (
        <ContentImage
          imageUrl={article.imageUrl}
          placeholderIcon={getArticleIcon(article)}
          style={[styles.picture, article.imageUrl === null && styles.iconBanner]}
        >
          <Badge icon={FORMAT_ICONS[article.format]} label={formatArticleOverline(article, t)} />
        </ContentImage>
      )}
      {playback && <PlaybackErrorNotice playback={playback} />}
      {playback && !playback.isUnavailable && <RecordingNote playback={playback} />}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {article.title}
      </AppText>
      <Summary article={article} />
      <KeyPoints keyPoints={article.keyPoints} />
      {article.body !== null && article.format !== 'text' && (
        <SectionHeading title={t('article.transcript')} />
      )}
      {article.body !== null && <MarkdownBody markdown={article.body} />}
      {article.suggestion !== null && (
        <SuggestionCard title={t('article.suggestion')} suggestion={article.suggestion} />
      )}
      {recipePredicate && <MatchingRecipes predicate={recipePredicate} />}
      <ArticleSources sources={article.sources} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('article.disclaimer')}
      </AppText>
    </Screen>
  );
}

function RecordedArticleContent({ article }: { article: LibraryItem }): ReactElement {
  const playback = usePlayback(article.id, article.mediaUrl, article.minutes * secondsInMinute);
  return <ArticleContent article={article} playback={playback} />;
}

export function ArticleScreen({ route }: AppScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ContentItemLoader type="library" id={route.params.id} fallbackTitle={t('article.fallbackTitle')}>
      {article =>
        article.format === 'text' ? (
          <ArticleContent key={article.id} article={article} />
        ) : (
          <RecordedArticleContent key={article.id} article={article} />
        )
      }
    </ContentItemLoader>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, justifyContent: 'flex-end', padding: space.sm, borderRadius: radius.hero },
  iconBanner: { aspectRatio: 5 / 2 },
});
