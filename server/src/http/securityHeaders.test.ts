import { afterAll, describe, expect, it } from 'vitest';

import { createUser, startMemoryServer } from '../../../test/support/testServer';

const server = await startMemoryServer();
afterAll(() => server.close());
const { sendRequest } = await createUser(server);

describe('security headers', () => {
  it.each(['/sync', '/health', '/s/unknown', '/media/unknown.jpg', '/unknown'])(
    'are set on %s',
    async path => {
      const { headers } = await sendRequest('GET', path);
      expect(headers).toMatchObject({
        'content-security-policy': expect.stringContaining('default-src'),
        'referrer-policy': 'no-referrer',
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      });
    },
  );

  it('isolate a share page from the page that opened it', async () => {
    const { headers } = await sendRequest('GET', '/s/unknown');
    expect(headers['cross-origin-opener-policy']).toBe('same-origin');
  });
});
