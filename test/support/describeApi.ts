import { afterAll, afterEach, describe } from 'vitest';

import { startMemoryServer, startPostgresServer } from './testServer';

const SERVER_KINDS = [
  ['PostgreSQL', startPostgresServer],
  ['in-memory stores', startMemoryServer],
] as const;

/** Declares one API suite that runs against both kinds of store. */
export function describeApi(
  name: string,
  declareTests: (server: Awaited<ReturnType<typeof startMemoryServer>>) => void,
  content = {},
) {
  describe.each(SERVER_KINDS)(`${name} on %s`, async (_kind, startServer) => {
    const server = await startServer(content);
    afterEach(() => {
      server.clock.offsetMs = 0;
    });
    afterAll(() => server.close());
    declareTests(server);
  });
}
