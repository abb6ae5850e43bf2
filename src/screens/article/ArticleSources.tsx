import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/SectionCard';

const TRAILING_URL_PATTERN = /\s*https?:\/\/\S+$/;

export function ArticleSources({ sources }: { sources: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('article.sources')}>
      {sources.map(source => (
        <AppText key={source} variant="caption" color="textSecondary">
          {source.replace(TRAILING_URL_PATTERN, '')}
        </AppText>
      ))}
    </SectionCard>
  );
}
