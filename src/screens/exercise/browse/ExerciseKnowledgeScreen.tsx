import { listTherapies, type LibraryItem } from '@sorrel/domain';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ContentPending } from '../../../components/ContentPending';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeading } from '../../../components/SectionHeading';
import { useProfile } from '../../../hooks/useAccount';
import { useContent } from '../../../hooks/useContent';
import { ArticleRow } from '../../article/ArticleRow';

function KnowledgeList({ library }: { library: readonly LibraryItem[] }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const articles = sortBy(
    library.filter(item => item.topic === 'movement'),
    item => item.sortIndex,
  );
  if (articles.length === 0) {
    return (
      <EmptyState
        icon="book-open-page-variant-outline"
        title={t('exercise.knowledge.emptyTitle')}
        message={t('exercise.knowledge.emptyMessage')}
      />
    );
  }
  const [personal, general] = partition(
    articles,
    ({ therapyTags, sideEffects }) =>
      intersection(therapyTags, listTherapies(profile)).length > 0 ||
      intersection(sideEffects, profile.sideEffects).length > 0,
  );
  return (
    <>
      <AppText color="textSecondary">{t('exercise.knowledge.introduction')}</AppText>
      {personal.length > 0 && <SectionHeading title={t('exercise.knowledge.personal')} />}
      {personal.map(article => (
        <ArticleRow key={article.id} article={article} />
      ))}
      {general.length > 0 && <SectionHeading title={t('exercise.knowledge.general')} />}
      {general.map(article => (
        <ArticleRow key={article.id} article={article} />
      ))}
    </>
  );
}

export function ExerciseKnowledgeScreen(): ReactElement {
  const { t } = useTranslation();
  const library = useContent('library');
  return (
    <Screen header={<ScreenHeader title={t('exercise.knowledge.title')} />}>
      {library ? <KnowledgeList library={library} /> : <ContentPending />}
    </Screen>
  );
}
