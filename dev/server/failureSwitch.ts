import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyRequest } from 'fastify';

import type { Api } from '../../server/src/http/api';
import { ApiError } from '../../server/src/http/apiError';
import type { FailureMode } from '../controlState';

const SLOW_DELAY_MS = 5000;

export interface FailureSwitch {
  mode: FailureMode;
}

/** Makes every request outside /dev/ fail as the returned switch's `mode` says. */
export function installFailureSwitch(server: Api): FailureSwitch {
  const failureSwitch: FailureSwitch = { mode: 'none' };

  function getFailureMode(request: FastifyRequest): FailureMode {
    return request.url.startsWith('/dev/') || request.method === 'OPTIONS' ? 'none' : failureSwitch.mode;
  }

  server.addHook('onRequest', async (request, reply) => {
    const mode = getFailureMode(request);
    if (mode === 'slow') {
      await sleep(SLOW_DELAY_MS);
    } else if (mode === 'timeout') {
      reply.hijack();
    } else if (mode === 'serverError') {
      throw new ApiError('internal_error');
    }
  });
  server.addHook('onSend', async request => {
    if (getFailureMode(request) === 'dropReply') {
      request.socket.destroy();
    }
  });
  return failureSwitch;
}
