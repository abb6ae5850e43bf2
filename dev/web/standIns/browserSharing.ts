import type { SharedFile, Sharing } from '../../../src/device/sharing';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** Saves as a download whatever a phone would hand to its share sheet. */
export const browserSharing: Sharing = {
  shareText: message => downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content: message }),
  shareFile: downloadFile,
};
