import type { ContentItem, ContentType } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContent } from '../hooks/useContent';
import { ContentPending } from './ContentPending';
import { ItemLoader } from './ItemLoader';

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
  return (
    <ItemLoader
      items={items}
      id={id}
      fallbackTitle={fallbackTitle}
      missingState={{
        icon: 'archive-outline',
        title: t('common.retired.title'),
        message: t('common.retired.message'),
      }}
      loadingElement={<ContentPending />}
    >
      {children}
    </ItemLoader>
  );
}
