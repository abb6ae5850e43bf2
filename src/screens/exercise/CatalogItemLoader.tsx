import type { ContentItem, ContentType, PersonalCatalog } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { ContentItemLoader } from '../../components/ContentItemLoader';
import { PendingScreen } from './PendingScreen';
import { usePersonalCatalog } from './usePersonalCatalog';

interface CatalogItemLoaderProps<Type extends ContentType> {
  type: Type;
  id: string;
  fallbackTitle: string;
  children: (item: ContentItem<Type>, catalog: PersonalCatalog) => ReactElement;
}

/** A `ContentItemLoader` that also waits for the personal catalog, so that nothing is shown unadapted. */
export function CatalogItemLoader<Type extends ContentType>({
  children,
  ...loaderProps
}: CatalogItemLoaderProps<Type>): ReactElement {
  const catalog = usePersonalCatalog();
  if (!catalog) {
    return <PendingScreen title={loaderProps.fallbackTitle} />;
  }
  return <ContentItemLoader {...loaderProps}>{item => children(item, catalog)}</ContentItemLoader>;
}
