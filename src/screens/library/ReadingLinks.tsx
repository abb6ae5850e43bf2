import { filterReadingLinks, type LibraryTopic, type ReadingLink } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { space } from '../../constants/theme';
import { useContent } from '../../hooks/useContent';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';

/** Says that the links lead to other websites, or that they need a connection. */
export function ReadingLinksIntroduction(): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <AppText color="textSecondary">{t('library.reading.introduction')}</AppText>
  ) : (
    <Notice
      icon="cloud-off-outline"
      title={t('common.connectionNeeded')}
      message={t('library.reading.offline')}
    />
  );
}

export function ReadingLinkList({ links }: { links: readonly ReadingLink[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {links.map(({ id, title, publisher, summary, url }) => (
        <Touchable
          key={id}
          role="link"
          label={`${title}. ${publisher}. ${summary}`}
          onPress={() => navigation.navigate('WebPage', { url })}
          style={styles.row}
        >
          <Stack fill gap="xxs">
            <AppText variant="captionStrong" color="teal">
              {publisher}
            </AppText>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </Stack>
          <Icon name="open-in-new" size={20} color="textSecondary" />
        </Touchable>
      ))}
    </ListCard>
  );
}

export function TopicReadingLinks({ topic }: { topic: LibraryTopic }): ReactElement | null {
  const { t } = useTranslation();
  const links = filterReadingLinks(useContent('reading-links') ?? [], topic);
  if (links.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeading title={t('library.reading.title')} />
      <ReadingLinksIntroduction />
      <ReadingLinkList links={links} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
});
