import { Directory, Paths, type File } from 'expo-file-system';

/** Call before each use: the system may delete a cache directory at any time. Caches are never backed up. */
export function ensureCacheDirectory(...pathSegments: string[]): Directory {
  const directory = new Directory(Paths.cache, ...pathSegments);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}
