import type { CreatedShare, Share, ShareRequest } from '@sorrel/domain';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useUserSession } from '../../../context/appContexts';
import { useForegroundListener } from '../../../hooks/useForegroundListener';
import { createShare, fetchShares, revokeShare } from '../../../services/sharesApi';

const SHARES_QUERY_KEY = ['shares'];

export function useShares(): UseQueryResult<Share[]> {
  const { api } = useUserSession();
  // Recipients change the view counts, so every screen fetches the list again when it opens.
  const shares = useQuery({ queryKey: SHARES_QUERY_KEY, queryFn: () => fetchShares(api), staleTime: 0 });
  useForegroundListener(() => void shares.refetch());
  return shares;
}

/** Never queued or retried: a request that failed offline must not create a link on reconnection. */
export function useCreateShare(): UseMutationResult<CreatedShare, Error, ShareRequest> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (request: ShareRequest) => createShare(api, request),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: SHARES_QUERY_KEY }),
    // Drops the token from memory when its screen closes.
    gcTime: 0,
  });
}

export function useRevokeShare(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useUserSession();
  return useMutation({
    mutationFn: (id: string) => revokeShare(api, id),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SHARES_QUERY_KEY }),
  });
}
