import { setImmediate as flushPromises } from 'node:timers/promises';

import axios from 'axios';
import { describe, expect, it, vi } from 'vitest';

import { createMemoryFileCache, MEMORY_FILE_SIZE_BYTES } from '../../test/support/memoryDevice';
import { MediaCache } from './mediaCache';

/** `sendHead` answers with the ETag v1 until a test changes it. */
function createCacheForTwoFiles() {
  const fileCache = createMemoryFileCache();
  const sendHead = vi.fn().mockResolvedValue({ headers: { etag: 'v1' } });
  const clock = { now: () => new Date('2027-01-11T09:00:00Z') };
  const device = {
    apiUrl: 'https://api.example',
    clock,
    fileCache,
    http: axios.create({ adapter: sendHead }),
  };
  const createCache = () => new MediaCache(device, 2 * MEMORY_FILE_SIZE_BYTES);
  return {
    cache: createCache(),
    clock,
    sendHead,
    downloadFile: vi.spyOn(fileCache, 'downloadFile'),
    listFileNames: async () => (await fileCache.listFiles()).map(file => file.name),
    async restartCache() {
      const cache = createCache();
      await cache.loadIndex();
      return cache;
    },
  };
}

describe('MediaCache', () => {
  it('downloads a file once for concurrent requests', async () => {
    const { cache, downloadFile } = createCacheForTwoFiles();
    await Promise.all([cache.cacheMedia('/a.mp4'), cache.cacheMedia('/a.mp4')]);
    expect(downloadFile).toHaveBeenCalledExactlyOnceWith('https://api.example/a.mp4', 'v1~_a.mp4');
  });

  it('evicts the least recently used file past its limit', async () => {
    const { cache, listFileNames } = createCacheForTwoFiles();
    for (const mediaUrl of ['/a.mp4', '/b.mp4', '/a.mp4', '/c.mp4']) {
      await cache.cacheMedia(mediaUrl);
    }
    expect(await listFileNames()).toEqual(['v1~_a.mp4', 'v1~_c.mp4']);
  });

  it('downloads again after evictMedia', async () => {
    const { cache, downloadFile } = createCacheForTwoFiles();
    await cache.cacheMedia('/a.mp4');
    await cache.evictMedia('/a.mp4');
    await cache.cacheMedia('/a.mp4');
    expect(downloadFile).toHaveBeenCalledTimes(2);
  });

  it('keeps the file extension of an address with a query', async () => {
    const { cache } = createCacheForTwoFiles();
    expect(await cache.cacheMedia('/a.mp4?v=2')).toBe('file:///v1~v_2_a.mp4');
  });

  it('leaves no file from a download that ends after deleteAll', async () => {
    const { cache, listFileNames } = createCacheForTwoFiles();
    await Promise.allSettled([cache.cacheMedia('/a.mp4'), cache.deleteAll()]);
    expect(await listFileNames()).toEqual([]);
  });

  it('downloads again after a failure', async () => {
    const { cache, downloadFile } = createCacheForTwoFiles();
    downloadFile.mockRejectedValueOnce(new Error('Offline'));
    await expect(cache.cacheMedia('/a.mp4')).rejects.toThrow('Offline');
    expect(await cache.cacheMedia('/a.mp4')).toBe('file:///v1~_a.mp4');
  });

  it('downloads from a host that refuses HEAD', async () => {
    const { cache, sendHead } = createCacheForTwoFiles();
    sendHead.mockRejectedValue(new axios.AxiosError('Method not allowed'));
    expect(await cache.cacheMedia('/a.mp4')).toBe('file:///_a.mp4');
  });
});

describe('MediaCache with a file from an earlier launch', () => {
  async function setUpCachedFile(fileName = 'v1~_a.mp4') {
    const context = createCacheForTwoFiles();
    await context.downloadFile('https://api.example/a.mp4', fileName);
    context.downloadFile.mockClear();
    return { ...context, cache: await context.restartCache() };
  }

  /** Returns the URI once the background revalidation has settled. */
  async function openFile(cache) {
    const uri = await cache.cacheMedia('/a.mp4');
    await flushPromises();
    return uri;
  }

  it('returns it without awaiting the revalidation', async () => {
    const { cache, sendHead } = await setUpCachedFile();
    sendHead.mockReturnValue(new Promise(() => undefined));
    expect(await openFile(cache)).toBe('file:///v1~_a.mp4');
  });

  it('does not download it while it is unchanged', async () => {
    const { cache, downloadFile } = await setUpCachedFile();
    await openFile(cache);
    expect(downloadFile).not.toHaveBeenCalled();
  });

  it.each(['etag', 'last-modified'])(
    'returns the replacement at the next use after %s changed',
    async header => {
      const { cache, sendHead } = await setUpCachedFile();
      sendHead.mockResolvedValue({ headers: { [header]: 'v2' } });
      await openFile(cache);
      expect(await openFile(cache)).toBe('file:///v2~_a.mp4');
    },
  );

  it('downloads it again when only its size differs', async () => {
    const { cache, sendHead, downloadFile } = await setUpCachedFile();
    sendHead.mockResolvedValue({ headers: { etag: 'v1', 'content-length': MEMORY_FILE_SIZE_BYTES + 1 } });
    await openFile(cache);
    expect(downloadFile).toHaveBeenCalledOnce();
  });

  it('opens and then replaces a file whose name has no version', async () => {
    const { cache } = await setUpCachedFile('_a.mp4');
    expect([await openFile(cache), await openFile(cache)]).toEqual(['file:///_a.mp4', 'file:///v1~_a.mp4']);
  });

  it('keeps it while offline', async () => {
    const { cache, sendHead, listFileNames } = await setUpCachedFile();
    sendHead.mockRejectedValue(new axios.AxiosError('Network Error'));
    await openFile(cache);
    expect(await listFileNames()).toEqual(['v1~_a.mp4']);
  });

  it('keeps it when the download of its replacement fails', async () => {
    const { cache, sendHead, downloadFile } = await setUpCachedFile();
    sendHead.mockResolvedValue({ headers: { etag: 'v2' } });
    downloadFile.mockRejectedValue(new Error('Connection reset'));
    await openFile(cache);
    expect(await openFile(cache)).toBe('file:///v1~_a.mp4');
  });

  it.each([
    ['2027-01-12T08:59:00Z', 1],
    ['2027-01-12T09:00:00Z', 2],
  ])(
    'revalidates once a day: a second use at %s makes %i requests in all',
    async (instant, expectedCount) => {
      const { cache, clock, sendHead } = await setUpCachedFile();
      await openFile(cache);
      clock.now = () => new Date(instant);
      await openFile(cache);
      expect(sendHead).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('keeps the superseded version until the next launch', async () => {
    const { cache, listFileNames, restartCache } = await setUpCachedFile('v0~_a.mp4');
    await openFile(cache);
    expect(await listFileNames()).toEqual(['v0~_a.mp4', 'v1~_a.mp4']);
    await restartCache();
    expect(await listFileNames()).toEqual(['v1~_a.mp4']);
  });

  it('deletes the superseded version in deleteAll', async () => {
    const { cache, listFileNames } = await setUpCachedFile('v0~_a.mp4');
    await openFile(cache);
    await cache.deleteAll();
    expect(await listFileNames()).toEqual([]);
  });
});
