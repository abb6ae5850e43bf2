import { useMutation, type UseMutateFunction, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice, useShowToast, useUserSession } from '../context/appContexts';
import type { UserSession } from '../session/userSession';

type WriteFunction<Input> = (session: UserSession, input: Input, now: Date) => Promise<void>;

/** A write to the device, with its pending and success state. A failure, such as a full disk, shows a toast. */
export function useLocalMutation<Input = void>(
  write: WriteFunction<Input>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const session = useUserSession();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (input: Input) => write(session, input, clock.now()),
    onError: () => showToast(t('errors.localWrite'), 'error'),
    // One scope runs the writes in order, so each reads what the one before it wrote.
    scope: { id: 'localWrite' },
  });
}

/** The `mutate` function of `useLocalMutation`, for an event handler. */
export function useLocalWrite<Input = void>(
  write: WriteFunction<Input>,
): UseMutateFunction<void, Error, Input> {
  return useLocalMutation(write).mutate;
}
