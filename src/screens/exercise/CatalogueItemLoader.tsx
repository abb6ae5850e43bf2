import type { ContentItem, ContentType, PersonalCatalogue } from '@sorrel/domain';
import type { ReactElement } from 'react';

import { ContentItemLoader } from '../../components/ContentItemLoader';
import { PendingScreen } from './PendingScreen';
import { usePersonalCatalogue } from './usePersonalCatalogue';

interface CatalogueItemLoaderProps<Type extends ContentType> {
  type: Type;
  id: string;
  fallbackTitle: string;
  children: (item: ContentItem<Type>, catalogue: PersonalCatalogue) => ReactElement;
}

/** A `ContentItemLoader` that also waits for the personal catalogue, so that nothing is shown unadapted. */
export function CatalogueItemLoader<Type extends ContentType>({
  children,
  ...loaderProps
}: CatalogueItemLoaderProps<Type>): ReactElement {
  const catalogue = usePersonalCatalogue();
  if (!catalogue) {
    return <PendingScreen title={loaderProps.fallbackTitle} />;
  }
  return <ContentItemLoader {...loaderProps}>{item => children(item, catalogue)}</ContentItemLoader>;
}
