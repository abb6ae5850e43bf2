import { describe, expect, it, vi } from 'vitest';

import { createMemoryFileCache, MEMORY_FILE_SIZE_BYTES } from '../../test/support/memoryDevice';
import { MediaCache } from './mediaCache';

function createCacheForTwoFiles() {
  const fileCache = createMemoryFileCache();
  const downloadFile = vi.spyOn(fileCache, 'downloadFile');
  return {
    fileCache,
    downloadFile,
    cache: new MediaCache(fileCache, 'https://api.example', 2 * MEMORY_FILE_SIZE_BYTES),
  };
}

describe('MediaCache', () => {
  it('downloads a file once for concurrent requests', async () => {
    const { cache, downloadFile } = createCacheForTwoFiles();
    await Promise.all([cache.cacheMedia('/a.mp4'), cache.cacheMedia('/a.mp4')]);
    expect(downloadFile).toHaveBeenCalledExactlyOnceWith('https://api.example/a.mp4', '_a.mp4');
  });

  it('evicts the least recently used file past its limit', async () => {
    const { cache, fileCache } = createCacheForTwoFiles();
    for (const mediaUrl of ['/a.mp4', '/b.mp4', '/a.mp4', '/c.mp4']) {
      await cache.cacheMedia(mediaUrl);
    }
    expect((await fileCache.listFiles()).map(file => file.name)).toEqual(['_a.mp4', '_c.mp4']);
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
    expect(await cache.cacheMedia('/a.mp4?v=2')).toBe('file:///v_2_a.mp4');
  });

  it('leaves no file from a download that ends after deleteAll', async () => {
    const { cache, fileCache } = createCacheForTwoFiles();
    await Promise.allSettled([cache.cacheMedia('/a.mp4'), cache.deleteAll()]);
    expect(await fileCache.listFiles()).toEqual([]);
  });

  it('downloads again after a failure', async () => {
    const { cache, downloadFile } = createCacheForTwoFiles();
    downloadFile.mockRejectedValueOnce(new Error('Offline'));
    await expect(cache.cacheMedia('/a.mp4')).rejects.toThrow('Offline');
    expect(await cache.cacheMedia('/a.mp4')).toBe('file:///_a.mp4');
  });
});
