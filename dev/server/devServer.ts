import cors from '@fastify/cors';

import { createServer } from '../../server/src/createServer';
import type { Dependencies } from '../../server/src/dependencies';
import type { Api } from '../../server/src/http/api';
import type { Mailer } from '../../server/src/mailer';
import type { Stores } from '../../server/src/stores';
import { controlStateSchema, type ControlState } from '../controlState';
import { installFailureSwitch, type FailureSwitch } from './failureSwitch';
import { SettableClock } from './settableClock';

export const DEV_SECRET_KEY = '0'.repeat(64);
export const LOOPBACK_HOST = '127.0.0.1';

export interface DevServer extends Dependencies {
  url: string;
  api: Api;
  clock: SettableClock;
  failureSwitch: FailureSwitch;
  close(): Promise<void>;
}

interface DevServerOptions {
  stores: Stores;
  mailer: Mailer;
  /** Defaults to a free port. */
  port?: number;
  secretKey?: string;
}

/** Only the browser preview calls the API from another origin. */
function allowPreviewOrigin(api: Api): void {
  api.register(cors, {
    origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 3600,
  });
  api.addHook('onSend', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
}

/** The real server on loopback, with a settable clock and a failure switch. */
export async function startDevServer({
  stores,
  mailer,
  port = 0,
  secretKey = DEV_SECRET_KEY,
}: DevServerOptions): Promise<DevServer> {
  const clock = new SettableClock();
  const settings = { publicUrl: '', secretKey, previousSecretKeys: [], logLevel: 'warn' as const };
  const api = createServer({ stores, clock, mailer, settings });
  allowPreviewOrigin(api);
  const failureSwitch = installFailureSwitch(api);

  api.get('/dev/controls', { schema: { hide: true } }, (): ControlState => ({
    clockOffsetMs: clock.offsetMs,
    failureMode: failureSwitch.mode,
  }));
  api.put('/dev/controls', { schema: { hide: true, body: controlStateSchema } }, ({ body }) => {
    clock.offsetMs = body.clockOffsetMs;
    failureSwitch.mode = body.failureMode;
    return body;
  });

  const url = await api.listen({ host: LOOPBACK_HOST, port });
  settings.publicUrl = url;

  async function close(): Promise<void> {
    // Requests held by the `timeout` mode never end by themselves.
    api.server.closeAllConnections();
    await api.close();
  }
  return { url, api, stores, clock, mailer, settings, failureSwitch, close };
}
