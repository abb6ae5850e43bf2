import { File } from 'expo-file-system';
import sortBy from 'lodash/sortBy';

import type { CachedFile, FileCache } from '../device/fileCache';
import { deleteIfExists, ensureCacheDirectory } from './cacheDirectories';

const MEDIA_DIRECTORY = 'media';
const DOWNLOADS_DIRECTORY = 'mediaDownloads';

function toCachedFile({ name, uri, size }: File): CachedFile {
  return { name, uri, sizeBytes: size };
}

export function createPhoneFileCache(): FileCache {
  // Removes the partial files of a process that was killed during a download.
  ensureCacheDirectory(DOWNLOADS_DIRECTORY).delete();

  return {
    async listFiles() {
      const entries = ensureCacheDirectory(MEDIA_DIRECTORY).list();
      const files = entries.filter(entry => entry instanceof File);
      return sortBy(files, file => file.lastModified).map(toCachedFile);
    },
    async downloadFile(url, name) {
      // Android streams into the destination, so a file enters the media directory only once it is complete.
      const file = new File(ensureCacheDirectory(DOWNLOADS_DIRECTORY), name);
      try {
        await File.downloadFileAsync(url, file, {
          idempotent: true,
          headers: { 'Cache-Control': 'no-cache' },
        });
        await file.move(new File(ensureCacheDirectory(MEDIA_DIRECTORY), name), { overwrite: true });
      } catch (error) {
        deleteIfExists(file);
        throw error;
      }
      return toCachedFile(file);
    },
    async deleteFile(name) {
      deleteIfExists(new File(ensureCacheDirectory(MEDIA_DIRECTORY), name));
    },
  };
}
