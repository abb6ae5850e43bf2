export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer> | string;
  /** Text that goes with the file. */
  message?: string;
}

/** The system share sheet. Both methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
