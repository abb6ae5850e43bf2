import { toLocalDate, type LocalDate } from '@sorrel/domain';

import { useAccount } from '../../hooks/useAccount';

export function useSignUpDate(): LocalDate {
  const account = useAccount();
  if (!account) {
    throw new Error('useSignUpDate was called before the first sync');
  }
  return toLocalDate(new Date(account.createdAt));
}
