import { getLicenceStatus, type Account } from '@sorrel/domain';
import { useCallback, useState } from 'react';

import type { RegisterUnsavedForm } from '../context/appContexts';
import { useAccount } from '../hooks/useAccount';
import { useClockValue } from '../hooks/useClock';

type AccountStage = 'pending' | 'activation' | 'locked' | 'profileSetup' | 'ready';

function getAccountStage(account: Account | null, now: Date): AccountStage {
  if (!account) {
    return 'pending';
  }
  const { licence, profile } = account;
  if (!licence) {
    return 'activation';
  }
  // The device's clock locks the app offline; the server's status locks it when that clock is behind.
  if (licence.status === 'expired' || getLicenceStatus(new Date(licence.validUntil), now) === 'expired') {
    return 'locked';
  }
  return profile ? 'ready' : 'profileSetup';
}

interface AccountStageState {
  stage: AccountStage;
  hasUnsavedForm: boolean;
  registerUnsavedForm: RegisterUnsavedForm;
}

/**
 * Locking unmounts every open screen, so it waits until no form has unsaved input.
 * The server accepts private writes after expiry, so that input can still be saved.
 */
export function useAccountStage(): AccountStageState {
  const account = useAccount();
  const targetStage = useClockValue(now => getAccountStage(account, now));
  const [previousStage, setPreviousStage] = useState(targetStage);
  const [unsavedFormCount, setUnsavedFormCount] = useState(0);

  const hasUnsavedForm = unsavedFormCount > 0;
  const isLockDeferred = previousStage === 'ready' && targetStage === 'locked' && hasUnsavedForm;
  const stage = isLockDeferred ? previousStage : targetStage;
  if (stage !== previousStage) {
    setPreviousStage(stage);
  }

  const registerUnsavedForm = useCallback(() => {
    setUnsavedFormCount(count => count + 1);
    return () => setUnsavedFormCount(count => count - 1);
  }, []);
  return { stage, hasUnsavedForm, registerUnsavedForm };
}
