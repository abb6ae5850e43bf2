import { TextSearch, type SearchText } from '@sorrel/domain';
import { useEffect, useMemo } from 'react';

/** Lets the first paint and the screen transition finish. */
const INDEX_DELAY_MS = 600;
const BATCH_INTERVAL_MS = 32;
const BATCH_SIZE = 25;

/**
 * A search over `items`, indexed in small batches after the first paint.
 * `items` and `getSearchText` must keep their identity between renders, because a change discards the index.
 */
export function useTextSearch<Item extends { id: string }>(
  items: readonly Item[] | undefined,
  getSearchText: (item: Item) => SearchText,
): TextSearch<Item> {
  const search = useMemo(() => new TextSearch(items ?? [], getSearchText), [items, getSearchText]);

  useEffect(() => {
    let timeout = setTimeout(indexNextBatch, INDEX_DELAY_MS);
    function indexNextBatch(): void {
      if (!search.indexItems(BATCH_SIZE)) {
        timeout = setTimeout(indexNextBatch, BATCH_INTERVAL_MS);
      }
    }
    return () => clearTimeout(timeout);
  }, [search]);

  return search;
}
