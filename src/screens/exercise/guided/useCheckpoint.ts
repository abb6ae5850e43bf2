import type { Routine } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';

import { useUserSession } from '../../../context/appContexts';
import { useClockValue } from '../../../hooks/useClock';
import {
  GUIDED_CHECKPOINT_QUERY_KEY,
  isCheckpointResumable,
  loadCheckpoint,
  type GuidedCheckpoint,
} from '../../../session/guidedSessionActions';

/** Undefined while the device is being read, and null when no session is interrupted. */
export function useCheckpoint(): GuidedCheckpoint | null | undefined {
  const session = useUserSession();
  return useQuery({
    queryKey: GUIDED_CHECKPOINT_QUERY_KEY,
    queryFn: () => loadCheckpoint(session),
    throwOnError: true,
  }).data;
}

export function useIsResumable(routine: Routine | null | undefined): boolean {
  const checkpoint = useCheckpoint();
  return useClockValue(now =>
    Boolean(checkpoint && routine && isCheckpointResumable(checkpoint, routine, now)),
  );
}
