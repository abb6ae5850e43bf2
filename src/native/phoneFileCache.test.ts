import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import type { FileCache } from '../device/fileCache';
import { createPhoneFileCache } from './phoneFileCache';

const MEDIA_URL = 'https://api.sorrel.invalid/media/a.mp4';

function purgeSystemCache() {
  Paths.cache.list().forEach(entry => entry.delete());
}

describe('createPhoneFileCache', () => {
  let fileCache: FileCache;

  beforeEach(() => {
    purgeSystemCache();
    fileCache = createPhoneFileCache();
  });

  it('lists the downloaded files, oldest first', async () => {
    const olderFile = await fileCache.downloadFile(MEDIA_URL, 'b.mp4');
    const newerFile = await fileCache.downloadFile(MEDIA_URL, 'a.mp4');
    expect(await fileCache.listFiles()).toEqual([olderFile, newerFile]);
  });

  it('leaves no partial file after an interrupted download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Connection reset');
    });
    await expect(fileCache.downloadFile(MEDIA_URL, 'a.mp4')).rejects.toThrow('Connection reset');
    expect(Paths.cache.list().flatMap(directory => directory.list())).toEqual([]);
  });

  it('deletes a file', async () => {
    await fileCache.downloadFile(MEDIA_URL, 'a.mp4');
    await fileCache.deleteFile('a.mp4');
    expect(await fileCache.listFiles()).toEqual([]);
  });

  it('ignores the deletion of a file that the system has purged', async () => {
    await fileCache.downloadFile(MEDIA_URL, 'a.mp4');
    purgeSystemCache();
    await expect(fileCache.deleteFile('a.mp4')).resolves.toBeUndefined();
  });

  it('downloads after the system has purged its directories', async () => {
    purgeSystemCache();
    const { uri } = await fileCache.downloadFile(MEDIA_URL, 'a.mp4');
    expect(new File(uri).exists).toBe(true);
  });
});
