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
/** A progressive JPEG cannot be streamed: its decoder keeps up to 8 bytes a pixel. The app sends baseline JPEG. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 4_000_000;
/**
 * Optimised Huffman tables need the whole image in memory. They are used for the smallest legible size, where an
 * upload that fitted the limit on the phone would otherwise grow past it.
 */
const MAX_OPTIMISED_PIXEL_COUNT = 1600 * 1600;

// No image is processed twice, so libvips' cache would only keep decoded findings in memory.
sharp.cache(false);
// Each libvips thread buffers its own rows, and with MALLOC_ARENA_MAX set sharp defaults to one thread per core.
sharp.concurrency(1);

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
  const maxPixelCount = header.isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (Math.max(header.width, header.height) > MAX_SIDE_PX || header.width * header.height > maxPixelCount) {
    throw new ApiError(
      'image_too_large',
      `Image too large: the limits are ${MAX_SIDE_PX} pixels per side and ${maxPixelCount} pixels in total`,
    );
  }
  return {
    ...header.autoOrient,
    // Decodes again for each call. libvips then streams the rows, whereas a kept bitmap needs 3 bytes a pixel
    // until the next garbage collection.
    async encodeJpeg(size, quality) {
      const encoded = await sharp(jpeg, { autoOrient: true })
        .resize({ ...size, fit: 'fill' })
        .jpeg({ quality, optimiseCoding: size.width * size.height <= MAX_OPTIMISED_PIXEL_COUNT })
        .toBuffer()
        .catch(throwInvalidImage);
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
