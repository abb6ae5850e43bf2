import sharp from 'sharp';
import { expect, it } from 'vitest';

it('limits libvips to one thread where its default is one for each core', async () => {
  // The default on 4 cores with MALLOC_ARENA_MAX, which `npm run server` sets and the tests do not.
  sharp.concurrency(4);
  await import('./sanitizeImage');
  expect(sharp.concurrency()).toBe(1);
});
