import type { Account, Profile } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';

import { useUserSession } from '../context/appContexts';

/** Null until the first sync on this device. */
export function useAccount(): Account | null {
  const { account } = useUserSession();
  const getAccount = (): Account | null => account.getAccount();
  return useQuery({ queryKey: ['account'], queryFn: getAccount, initialData: getAccount }).data;
}

/** For screens behind profile setup, where the profile always exists. */
export function useProfile(): Profile {
  const profile = useAccount()?.profile;
  if (!profile) {
    throw new Error('useProfile was called before profile setup');
  }
  return profile;
}
