import {
  compressImage,
  MAX_IMAGE_DATA_LENGTH,
  type CompressedImage,
  type DecodedImage,
} from '@sorrel/domain';
import sharp from 'sharp';

import { ApiError } from '../../http/apiError';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_SIDE_PX = 8000;
const MAX_PIXEL_COUNT = 25_000_000;

// No image is processed twice, so libvips' cache would only keep decoded findings in memory.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError('image_invalid');
}

async function decodeJpeg(jpeg: Buffer): Promise<DecodedImage> {
  // Checked before sharp is called, so that no other format's parser sees an upload.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throwInvalidImage();
  }
  // Reads only the header: a small file can declare dimensions that need gigabytes to decode.
  const header = await sharp(jpeg, { limitInputPixels: false }).metadata().catch(throwInvalidImage);
  if (Math.max(header.width, header.height) > MAX_SIDE_PX || header.width * header.height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'image_too_large',
      `Image too large: the limits are ${MAX_SIDE_PX} pixels per side and ${MAX_PIXEL_COUNT} pixels in total`,
    );
  }
  const { data: pixels, info } = await sharp(jpeg, { autoOrient: true })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  const { width, height, channels } = info;
  return {
    width,
    height,
    async encodeJpeg(size, quality) {
      const encoded = await sharp(pixels, { raw: { width, height, channels } })
        .resize({ ...size, fit: 'fill' })
        .jpeg({ quality })
        .toBuffer();
      return encoded.toString('base64');
    },
  };
}

/** Re-encodes an upload from its pixels, upright. Metadata such as a GPS position and any appended bytes are dropped. */
export async function sanitizeImage(imageData: string): Promise<CompressedImage> {
  if (imageData.length > MAX_IMAGE_DATA_LENGTH) {
    throw new ApiError('image_too_large');
  }
  const image = await compressImage(await decodeJpeg(Buffer.from(imageData, 'base64')));
  if (!image) {
    throw new ApiError('image_too_large');
  }
  return image;
}
