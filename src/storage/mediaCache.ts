import { millisecondsInDay } from 'date-fns/constants';
import sumBy from 'lodash/sumBy';

import type { Device } from '../device/device';
import type { CachedFile } from '../device/fileCache';
import { fetchMediaMetadata, type MediaMetadata } from '../services/mediaApi';

const DEFAULT_LIMIT_BYTES = 150 * 1024 * 1024;
const REVALIDATION_INTERVAL_MS = millisecondsInDay;
const VERSION_SEPARATOR = '~';

function sanitizeFileName(text: string): string {
  return text.replace(/[^\w.-]/g, '_');
}

/** The query comes first, because iOS selects the decoder by the file extension. */
function toCacheKey(mediaUrl: string): string {
  const [path, query = ''] = mediaUrl.split('?');
  return sanitizeFileName(`${query}${path}`);
}

/** Each version has its own name, because `Image` caches by URI and a player may be reading the earlier file. */
function toFileName(key: string, version: string | undefined): string {
  return version ? `${sanitizeFileName(version)}${VERSION_SEPARATOR}${key}` : key;
}

function parseCacheKey(fileName: string): string {
  return fileName.slice(fileName.indexOf(VERSION_SEPARATOR) + 1);
}

/** The size also exposes an outdated download that a proxy or a rolling deployment served for the new version. */
function isUpToDate(file: CachedFile, { version, sizeBytes = file.sizeBytes }: MediaMetadata): boolean {
  return file.name === toFileName(parseCacheKey(file.name), version) && file.sizeBytes === sizeBytes;
}

/**
 * Keeps pictures, videos and audio for offline use, and evicts the least recently used past a size limit.
 * A cached file is returned at once and revalidated in the background, so a replacement applies from its next use.
 */
export class MediaCache {
  /** The latest version of each file, in order of use, least recent first. */
  private readonly filesByKey = new Map<string, CachedFile>();
  private readonly updatesByKey = new Map<string, Promise<string>>();
  private readonly validationTimesMsByKey = new Map<string, number>();
  private isClosed = false;

  constructor(
    private readonly device: Pick<Device, 'apiUrl' | 'clock' | 'fileCache' | 'http'>,
    private readonly limitBytes = DEFAULT_LIMIT_BYTES,
  ) {}

  /** Also deletes superseded versions, which nothing shows or plays at launch. */
  async loadIndex(): Promise<void> {
    for (const file of await this.device.fileCache.listFiles()) {
      const key = parseCacheKey(file.name);
      if (this.filesByKey.has(key)) {
        await this.deleteFile(key);
      }
      this.filesByKey.set(key, file);
    }
  }

  getCachedUri(mediaUrl: string): string | undefined {
    return this.filesByKey.get(toCacheKey(mediaUrl))?.uri;
  }

  /**
   * Returns the local URI of `mediaUrl`, downloading it first if necessary.
   * `mediaUrl` is an address from the content: a path on the backend, or an absolute URL.
   */
  async cacheMedia(mediaUrl: string): Promise<string> {
    const key = toCacheKey(mediaUrl);
    const file = this.filesByKey.get(key);
    if (!file) {
      return this.requestUpdate(mediaUrl, key);
    }
    this.filesByKey.delete(key);
    this.filesByKey.set(key, file);
    if (this.isRevalidationDue(key)) {
      // After a failure, the cached file stays and its next use tries again.
      this.requestUpdate(mediaUrl, key).catch(() => undefined);
    }
    return file.uri;
  }

  /** Makes the next `cacheMedia` download `mediaUrl` again. */
  evictMedia(mediaUrl: string): Promise<void> {
    return this.deleteFile(toCacheKey(mediaUrl));
  }

  /** Also closes the cache, so that a download in progress leaves no file behind. */
  async deleteAll(): Promise<void> {
    const { fileCache } = this.device;
    this.isClosed = true;
    this.filesByKey.clear();
    const files = await fileCache.listFiles();
    await Promise.all(files.map(file => fileCache.deleteFile(file.name)));
  }

  private isRevalidationDue(key: string): boolean {
    const validationTimeMs = this.validationTimesMsByKey.get(key) ?? -Infinity;
    return this.device.clock.now().getTime() - validationTimeMs >= REVALIDATION_INTERVAL_MS;
  }

  /** Concurrent calls for one `key` share one update. */
  private requestUpdate(mediaUrl: string, key: string): Promise<string> {
    const update =
      this.updatesByKey.get(key) ??
      this.updateFile(mediaUrl, key).finally(() => this.updatesByKey.delete(key));
    this.updatesByKey.set(key, update);
    return update;
  }

  /** Downloads the file if it is missing or known to be outdated, and returns its local URI. */
  private async updateFile(mediaUrl: string, key: string): Promise<string> {
    const { apiUrl, clock, http } = this.device;
    const url = mediaUrl.startsWith('/') ? `${apiUrl}${mediaUrl}` : mediaUrl;
    // A native download exposes no response headers, so the version needs a request of its own.
    const metadata = await fetchMediaMetadata(http, url);
    let file = this.filesByKey.get(key);
    if (!file || (metadata && !isUpToDate(file, metadata))) {
      file = await this.downloadFile(url, key, metadata?.version);
    }
    if (metadata) {
      this.validationTimesMsByKey.set(key, clock.now().getTime());
    }
    return file.uri;
  }

  private async downloadFile(url: string, key: string, version: string | undefined): Promise<CachedFile> {
    const { fileCache } = this.device;
    const file = await fileCache.downloadFile(url, toFileName(key, version));
    if (this.isClosed) {
      await fileCache.deleteFile(file.name);
      throw new Error(`The media cache was closed during the download of ${url}`);
    }
    this.filesByKey.delete(key);
    this.filesByKey.set(key, file);
    await this.evictPastLimit();
    return file;
  }

  /** Never evicts the most recently used file. */
  private async evictPastLimit(): Promise<void> {
    const entries = [...this.filesByKey];
    let totalBytes = sumBy(entries, ([, file]) => file.sizeBytes);
    for (const [key, file] of entries.slice(0, -1)) {
      if (totalBytes <= this.limitBytes) {
        return;
      }
      await this.deleteFile(key);
      totalBytes -= file.sizeBytes;
    }
  }

  private async deleteFile(key: string): Promise<void> {
    const file = this.filesByKey.get(key);
    // Two downloads can select the same file for eviction.
    if (file) {
      this.filesByKey.delete(key);
      await this.device.fileCache.deleteFile(file.name);
    }
  }
}
