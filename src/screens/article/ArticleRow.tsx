import type { LibraryItem } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { ContentImage } from '../../components/ContentImage';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppNavigation } from '../../navigation/routes';
import { FORMAT_ICONS, getArticleIcon, VERDICT_STYLES } from './articleIcons';
import { formatArticleOverline } from './formatArticleOverline';

/** A card that opens `article`. */
export function ArticleRow({ article }: { article: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const { id, title, summary, format, verdict } = article;
  const overline = formatArticleOverline(article, t);
  const verdictLabel = verdict && t(`article.verdicts.${verdict}`);

  return (
    <Touchable
      label={[title, overline, verdictLabel, summary].filter(Boolean).join('. ')}
      onPress={() => navigation.push('Article', { id })}
      style={[cardStyles.surface, styles.row]}
    >
      {!isLargeText && (
        <ContentImage
          imageUrl={article.imageUrl}
          placeholderIcon={getArticleIcon(article)}
          style={[styles.picture, isNarrow && styles.narrowPicture]}
        />
      )}
      <Stack fill gap="xxs">
        <Stack row gap="xs">
          <Icon name={FORMAT_ICONS[format]} size={16} color="teal" />
          <AppText variant="captionStrong" color="teal">
            {overline}
          </AppText>
        </Stack>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        {verdict && (
          <Stack row gap="xs">
            <Icon name={VERDICT_STYLES[verdict].icon} size={16} color={VERDICT_STYLES[verdict].color} />
            <AppText variant="captionStrong" color={VERDICT_STYLES[verdict].color}>
              {verdictLabel}
            </AppText>
          </Stack>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.sm },
  picture: { width: 84, height: 84, borderRadius: radius.button },
  narrowPicture: { width: 60, height: 60, alignSelf: 'flex-start' },
});
