import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserSession } from '../../context/appContexts';
import { RequestError } from '../../services/requestError';
import type { WalletFinding } from '../../storage/findingRepository';

/** Latest first, queued changes included. Undefined while the device is being read. */
export function useFindings(): WalletFinding[] | undefined {
  const { findings } = useUserSession();
  return useQuery({
    queryKey: ['findings', 'list'],
    queryFn: () => findings.listFindings(),
    throwOnError: true,
  }).data;
}

/** Succeeds once the wallet has been pulled on this device. Until then, an empty list may be incomplete. */
export function useFirstWalletPull(): UseQueryResult<string> {
  const { findings, sync } = useUserSession();
  async function waitForCursor(): Promise<string> {
    const cursor =
      (await findings.getCursor()) ?? (await sync.requestSync().then(() => findings.getCursor()));
    if (cursor === undefined) {
      throw new RequestError('unreachable');
    }
    return cursor;
  }
  return useQuery({ queryKey: ['findings', 'cursor'], queryFn: waitForCursor });
}

export function useFindingImage(id: string): UseQueryResult<string> {
  const { findings } = useUserSession();
  // `gcTime: 0` frees the image when its screen closes.
  return useQuery({ queryKey: ['findingImage', id], queryFn: () => findings.loadImage(id), gcTime: 0 });
}
