import type { ImageSize } from '@sorrel/domain';
import { fromByteArray } from 'base64-js';

import { PhotoError, type Photos, type PhotoSource } from '../../../src/device/photos';
import { getControls, updateControls } from '../previewControls';

function chooseFile(source: PhotoSource): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function encodeJpeg(
  bitmap: ImageBitmap,
  { width, height }: ImageSize,
  quality: number,
): Promise<string> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return fromByteArray(new Uint8Array(await blob.arrayBuffer()));
}

/** A file input stands in for the camera and the gallery. Opening the settings allows the camera again. */
export const browserPhotos: Photos = {
  async pickPhoto(source) {
    if (source === 'camera' && getControls().isCameraDenied) {
      throw new PhotoError('cameraDenied');
    }
    const file = await chooseFile(source);
    if (!file) {
      return undefined;
    }
    const bitmap = await createImageBitmap(file);
    return {
      width: bitmap.width,
      height: bitmap.height,
      encodeJpeg: (size, quality) => encodeJpeg(bitmap, size, quality),
      release: () => bitmap.close(),
    };
  },
  openCameraSettings: () => updateControls({ isCameraDenied: false }),
};
