import { filterReadingLinks } from '@sorrel/domain';
import uniq from 'lodash/uniq';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPending } from '../../components/ContentPending';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { useContent } from '../../hooks/useContent';
import { ReadingLinkList, ReadingLinksIntroduction } from './ReadingLinks';

export function MoreReadingScreen(): ReactElement {
  const { t } = useTranslation();
  const allLinks = useContent('reading-links');
  const links = filterReadingLinks(allLinks ?? [], null);
  return (
    <Screen header={<ScreenHeader title={t('library.reading.title')} />}>
      <ReadingLinksIntroduction />
      {!allLinks && <ContentPending />}
      {allLinks && links.length === 0 && (
        <EmptyState icon="web" title={t('library.empty.title')} message={t('library.reading.empty')} />
      )}
      {uniq(links.map(link => link.topic)).map(topic => (
        <Fragment key={topic}>
          <SectionHeading title={t(`article.topics.${topic}`)} />
          <ReadingLinkList links={filterReadingLinks(links, topic)} />
        </Fragment>
      ))}
    </Screen>
  );
}
