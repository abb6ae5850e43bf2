import { getLicenceStatus } from '@sorrel/domain';
import type { FastifyRequest } from 'fastify';

import type { Dependencies } from '../dependencies';
import { AccessTokenVerifier } from '../features/sessions/accessTokens';
import type { Caller } from '../features/sessions/sessionStore';
import type { Api } from './api';
import { ApiError } from './apiError';

/** Who may call a route. `anyLicence` includes an expired licence. */
export type Access = 'public' | 'account' | 'anyLicence' | 'activeLicence';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route whose access is not `public`. */
    caller: Caller;
  }
}

async function authenticateRequest(
  request: FastifyRequest,
  verifier: AccessTokenVerifier,
  { stores, clock }: Dependencies,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const sessionId = token && (await verifier.getSessionId(token, clock.now()));
  const caller = sessionId && (await stores.sessions.findCaller(sessionId));
  if (!caller) {
    throw new ApiError('unauthenticated');
  }
  return caller;
}

function assertLicence({ validUntil }: Caller, access: Access, now: Date): void {
  if (access === 'account') {
    return;
  }
  if (!validUntil) {
    throw new ApiError('licence_required');
  }
  if (access === 'activeLicence' && getLicenceStatus(validUntil, now) === 'expired') {
    throw new ApiError('licence_expired');
  }
}

/**
 * An account deletion after the access check makes a handler fail in many ways, such as a foreign key violation
 * or `not_found`. Throws `unauthenticated` if the caller's session no longer exists, and otherwise `error`.
 */
async function rethrowWithAccessCheck(
  error: unknown,
  request: FastifyRequest,
  { stores }: Dependencies,
): Promise<never> {
  // Undefined on a public route and after a failed authentication.
  const caller = request.caller as Caller | undefined;
  if (caller && !(await stores.sessions.findCaller(caller.sessionId))) {
    throw new ApiError('unauthenticated');
  }
  throw error;
}

/** Checks access before the body is read. A route that declares no `config.access` gets the strictest. */
export function registerAccessControl(api: Api, dependencies: Dependencies): void {
  const verifier = new AccessTokenVerifier(dependencies.settings.secretKey);
  api.decorateRequest('caller');
  api.addHook('preParsing', async (request, reply) => {
    const { access = 'activeLicence' } = request.routeOptions.config;
    // Keeps tokens and health data out of the phone's unencrypted HTTP cache.
    reply.header('cache-control', 'no-store');
    if (access !== 'public') {
      request.caller = await authenticateRequest(request, verifier, dependencies);
      assertLicence(request.caller, access, dependencies.clock.now());
    }
  });
  // Fastify passes what this handler throws to the root error handler.
  api.setErrorHandler((error, request) => rethrowWithAccessCheck(error, request, dependencies));
}
