export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer> | string;
  /** Text that goes with the file. */
  message?: string;
}

export interface SharedDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}

/** The system share sheet. Its methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** For a file too large for memory. Rejects, and shares nothing, unless the whole response arrives. */
  shareDownload(download: SharedDownload): Promise<void>;
}
