import type { ContentItem, ContentType } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';

import { useUserSession } from '../context/appContexts';

/** All items of `type`. Undefined until they are downloaded and read; render `ContentPending` meanwhile. */
export function useContent<Type extends ContentType>(type: Type): ContentItem<Type>[] | undefined {
  const { content } = useUserSession();
  const { data } = useQuery({
    queryKey: ['content', type],
    queryFn: async () => (await content.listItems(type)) ?? null,
    // The repository returns the same array until the content changes, so a deep comparison is wasted.
    structuralSharing: false,
    gcTime: Infinity,
    throwOnError: true,
  });
  return data ?? undefined;
}
