import type { TokenPair } from '@sorrel/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useDevice, useSessionManager } from '../../context/appContexts';

/** Starts a session with the tokens from `requestTokens`. */
export function useSignIn<Request>(
  requestTokens: (http: AxiosInstance, request: Request) => Promise<TokenPair>,
): UseMutationResult<void, Error, Request> {
  const { http } = useDevice();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (request: Request) => sessionManager.signIn(await requestTokens(http, request)),
    // The variables hold a password.
    gcTime: 0,
  });
}
