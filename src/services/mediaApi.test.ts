import { expect, it } from 'vitest';

import { createMemoryDevice } from '../../test/support/memoryDevice';
import { setUpStandInBackend } from '../../test/support/standInBackend';
import { fetchMediaMetadata } from './mediaApi';

const { server } = await setUpStandInBackend();
const { http } = createMemoryDevice(server);

it('returns the ETag and the size that a download from the server has', async () => {
  const url = `${server.url}/media/cues/begin.m4a`;
  const { headers, data } = await http.get(url, { responseType: 'arraybuffer' });
  expect(await fetchMediaMetadata(http, url)).toEqual({ version: headers.etag, sizeBytes: data.byteLength });
});

it('returns undefined for a missing file', async () => {
  expect(await fetchMediaMetadata(http, `${server.url}/media/unknown.webp`)).toBeUndefined();
});
