import { useMutation, type UseMutateFunction } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice, useShowToast, useUserSession } from '../context/appContexts';
import type { UserSession } from '../session/userSession';

/** Wraps a write to the device for an event handler. A failure, such as a full disk, shows a toast. */
export function useLocalWrite<Input = void>(
  write: (session: UserSession, input: Input, now: Date) => Promise<void>,
): UseMutateFunction<void, Error, Input> {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const session = useUserSession();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => write(session, input, clock.now()),
    onError: () => showToast(t('errors.localWrite'), 'error'),
    // One scope runs the writes in order, so each reads what the one before it wrote.
    scope: { id: 'localWrite' },
  }).mutate;
}
