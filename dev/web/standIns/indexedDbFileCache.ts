import type { AxiosInstance } from 'axios';
import { openDB, type DBSchema } from 'idb';
import sortBy from 'lodash/sortBy';

import type { CachedFile, FileCache } from '../../../src/device/fileCache';

interface FileSchema extends DBSchema {
  files: { key: string; value: File };
}

function toCachedFile(file: File): CachedFile {
  return { name: file.name, uri: URL.createObjectURL(file), sizeBytes: file.size };
}

export async function openIndexedDbFileCache(http: AxiosInstance): Promise<FileCache> {
  const database = await openDB<FileSchema>('fileCache', 1, {
    upgrade: newDatabase => void newDatabase.createObjectStore('files'),
  });
  return {
    listFiles: async () =>
      sortBy(await database.getAll('files'), file => file.lastModified).map(toCachedFile),
    async downloadFile(url, name) {
      const { data } = await http.get<Blob>(url, {
        responseType: 'blob',
        headers: { 'Cache-Control': 'no-cache' },
      });
      const file = new File([data], name, { type: data.type });
      await database.put('files', file, name);
      return toCachedFile(file);
    },
    deleteFile: name => database.delete('files', name),
  };
}
