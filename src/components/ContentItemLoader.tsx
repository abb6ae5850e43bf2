import type { ContentItem, ContentType } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContent } from '../hooks/useContent';
import { ContentPending } from './ContentPending';
import { EmptyState } from './EmptyState';
import { GoBackButton } from './GoBackButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ContentItemLoaderProps<Type extends ContentType> {
  type: Type;
  id: string;
  /** The header's title while there is no item. */
  fallbackTitle: string;
  children: (item: ContentItem<Type>) => ReactElement;
}

/** Renders a detail screen once its item is read, and the loading or retired state otherwise. */
export function ContentItemLoader<Type extends ContentType>({
  type,
  id,
  fallbackTitle,
  children,
}: ContentItemLoaderProps<Type>): ReactElement {
  const { t } = useTranslation();
  const items = useContent(type);
  const item = items?.find(candidate => candidate.id === id);
  if (item) {
    return children(item);
  }
  return (
    <Screen header={<ScreenHeader title={fallbackTitle} />}>
      {items ? (
        <EmptyState
          icon="archive-outline"
          title={t('common.retired.title')}
          message={t('common.retired.message')}
        >
          <GoBackButton />
        </EmptyState>
      ) : (
        <ContentPending />
      )}
    </Screen>
  );
}
