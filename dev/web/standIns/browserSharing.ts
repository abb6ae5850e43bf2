import axios from 'axios';

import type { SharedDownload, SharedFile, Sharing } from '../../../src/device/sharing';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

async function shareDownload({
  url,
  headers,
  fileName,
  mimeType,
  signal,
  onProgress,
}: SharedDownload): Promise<void> {
  const { data } = await axios.get<ArrayBuffer>(url, {
    headers,
    signal,
    responseType: 'arraybuffer',
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  await downloadFile({ fileName, mimeType, content: new Uint8Array(data) });
}

/** Saves as a download whatever a phone would hand to its share sheet. */
export const browserSharing: Sharing = {
  shareText: message => downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content: message }),
  shareFile: downloadFile,
  shareDownload,
};
