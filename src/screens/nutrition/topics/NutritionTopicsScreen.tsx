import { listPersonalPages, listTopicPages, NUTRITION_TOPICS } from '@sorrel/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ContentPending } from '../../../components/ContentPending';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { useProfile } from '../../../hooks/useAccount';
import { useContent } from '../../../hooks/useContent';
import { ArticleRow } from '../../article/ArticleRow';

const SECTIONS = ['personal', ...NUTRITION_TOPICS.filter(topic => topic !== 'plate')] as const;

export function NutritionTopicsScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const items = useContent('library');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('personal');
  const pages =
    items &&
    (section === 'personal' ? listPersonalPages(items, profile) : listTopicPages(items, section, profile));
  const introduction = t(`nutrition.topics.sections.${section}.introduction`);

  return (
    <Screen header={<ScreenHeader title={t('nutrition.topics.title')} />}>
      <Stack row wrap gap="xs">
        {SECTIONS.map(option => (
          <Chip
            key={option}
            label={t(`nutrition.topics.sections.${option}.label`)}
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </Stack>
      {section === 'supplements' ? (
        <Notice tone="caution" message={introduction} />
      ) : (
        <AppText color="textSecondary">{introduction}</AppText>
      )}
      {!pages && <ContentPending />}
      {pages?.length === 0 && (
        <EmptyState
          icon="book-open-variant"
          title={t('nutrition.topics.emptyTitle')}
          message={t('nutrition.topics.emptyMessage')}
        />
      )}
      {pages?.map(page => (
        <ArticleRow key={page.id} article={page} />
      ))}
    </Screen>
  );
}
