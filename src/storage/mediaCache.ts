import sumBy from 'lodash/sumBy';

import type { CachedFile, FileCache } from '../device/fileCache';

const DEFAULT_LIMIT_BYTES = 150 * 1024 * 1024;

/** The query comes first, because iOS selects the decoder by the file extension. */
function toFileName(mediaUrl: string): string {
  const [path, query = ''] = mediaUrl.split('?');
  return `${query}${path}`.replace(/[^\w.-]/g, '_');
}

/** Keeps pictures, videos and audio for offline use, and evicts the least recently used past a size limit. */
export class MediaCache {
  /** In order of use, least recent first. */
  private readonly filesByName = new Map<string, CachedFile>();
  private readonly downloadsByName = new Map<string, Promise<string>>();
  private isClosed = false;

  constructor(
    private readonly fileCache: FileCache,
    private readonly apiUrl: string,
    private readonly limitBytes = DEFAULT_LIMIT_BYTES,
  ) {}

  async loadIndex(): Promise<void> {
    for (const file of await this.fileCache.listFiles()) {
      this.filesByName.set(file.name, file);
    }
  }

  /** `mediaUrl` is an address from the content: a path on the backend, or an absolute URL. */
  getRemoteUri(mediaUrl: string): string {
    return mediaUrl.startsWith('/') ? `${this.apiUrl}${mediaUrl}` : mediaUrl;
  }

  getCachedUri(mediaUrl: string): string | undefined {
    return this.filesByName.get(toFileName(mediaUrl))?.uri;
  }

  /** Returns the local URI of `mediaUrl`, downloading it first if necessary. */
  async cacheMedia(mediaUrl: string): Promise<string> {
    const name = toFileName(mediaUrl);
    const file = this.filesByName.get(name);
    if (file) {
      this.filesByName.delete(name);
      this.filesByName.set(name, file);
      return file.uri;
    }
    const download = this.downloadsByName.get(name) ?? this.downloadMedia(mediaUrl, name);
    this.downloadsByName.set(name, download);
    return download.finally(() => this.downloadsByName.delete(name));
  }

  /** Makes the next `cacheMedia` download `mediaUrl` again. */
  evictMedia(mediaUrl: string): Promise<void> {
    return this.deleteFile(toFileName(mediaUrl));
  }

  /** Also closes the cache, so that a download in progress leaves no file behind. */
  async deleteAll(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.filesByName.keys()].map(name => this.deleteFile(name)));
  }

  private async downloadMedia(mediaUrl: string, name: string): Promise<string> {
    const file = await this.fileCache.downloadFile(this.getRemoteUri(mediaUrl), name);
    if (this.isClosed) {
      await this.fileCache.deleteFile(name);
      throw new Error(`The media cache was closed during the download of ${mediaUrl}`);
    }
    await this.evictDownTo(this.limitBytes - file.sizeBytes);
    this.filesByName.set(name, file);
    return file.uri;
  }

  private async evictDownTo(targetBytes: number): Promise<void> {
    const files = [...this.filesByName.values()];
    let totalBytes = sumBy(files, file => file.sizeBytes);
    for (const file of files) {
      if (totalBytes <= targetBytes) {
        return;
      }
      await this.deleteFile(file.name);
      totalBytes -= file.sizeBytes;
    }
  }

  private async deleteFile(name: string): Promise<void> {
    // Two downloads can select the same file for eviction.
    if (this.filesByName.delete(name)) {
      await this.fileCache.deleteFile(name);
    }
  }
}
