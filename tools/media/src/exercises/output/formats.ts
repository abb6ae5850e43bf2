import sharp, { type Sharp } from 'sharp';

import type { ImageSize } from '../raster/camera';

export const VIDEO_SIZE: ImageSize = { width: 768, height: 576 };
export const VIDEO_ASPECT_RATIO = VIDEO_SIZE.width / VIDEO_SIZE.height;

export function openPixels(pixels: Buffer, { width, height }: ImageSize): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
