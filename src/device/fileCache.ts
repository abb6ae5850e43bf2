export interface CachedFile {
  name: string;
  /** A URI that `Image` and `Video` can load without a connection. */
  uri: string;
  sizeBytes: number;
}

/** A directory of downloaded media. The size limit is applied above this interface, in `MediaCache`. */
export interface FileCache {
  /** Oldest first. */
  listFiles(): Promise<CachedFile[]>;
  /** Bypasses HTTP caches. Rejects, and leaves no file, unless the whole of `url` arrives with a success status. */
  downloadFile(url: string, name: string): Promise<CachedFile>;
  deleteFile(name: string): Promise<void>;
}
