import type { Collection, KeyRange } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';

import { useUserSession } from '../context/appContexts';

/** The user's records in key order, queued writes included. Undefined while the device is being read. */
export function useRecords<Value>(collection: Collection<Value>, range: KeyRange = {}): Value[] | undefined {
  const { records } = useUserSession();
  return useQuery({
    queryKey: ['records', collection.name, range],
    queryFn: () => records.listRecords(collection, range),
    throwOnError: true,
  }).data;
}
