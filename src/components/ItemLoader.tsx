import type { ReactElement } from 'react';

import type { IconName } from '../constants/icons';
import { EmptyState } from './EmptyState';
import { GoBackButton } from './GoBackButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Skeleton } from './Skeleton';

interface ItemLoaderProps<Item> {
  /** Undefined while loading. */
  items: Item[] | undefined;
  id: string;
  /** The header's title while there is no item. */
  fallbackTitle: string;
  /** Shown when no item in `items` has `id`. */
  missingState: { icon: IconName; title: string; message: string };
  loadingElement?: ReactElement;
  children: (item: Item, items: Item[]) => ReactElement;
}

/** Renders the loading screen, the screen for a missing item, or `children`. */
export function ItemLoader<Item extends { id: string }>({
  items,
  id,
  fallbackTitle,
  missingState,
  loadingElement = <Skeleton />,
  children,
}: ItemLoaderProps<Item>): ReactElement {
  const item = items?.find(candidate => candidate.id === id);
  if (items && item) {
    return children(item, items);
  }
  return (
    <Screen header={<ScreenHeader title={fallbackTitle} />}>
      {items ? (
        <EmptyState {...missingState}>
          <GoBackButton />
        </EmptyState>
      ) : (
        loadingElement
      )}
    </Screen>
  );
}
