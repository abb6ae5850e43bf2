/** 700 KB, applied to the base64 string. */
export const MAX_IMAGE_DATA_LENGTH = 700 * 1024;

// 3,000 px is an A4 page at about 250 dpi. Below 1,600 px, 9-point text stops being legible.
const LONG_SIDES_PX = [3000, 2400, 2000, 1600];
const JPEG_QUALITIES = [80, 60, 40];

const THUMBNAIL_LONG_SIDE_PX = 240;
const THUMBNAIL_JPEG_QUALITY = 60;

export interface ImageSize {
  width: number;
  height: number;
}

/** An upright bitmap: its EXIF orientation has been applied. */
export interface DecodedImage extends ImageSize {
  /** Returns a JPEG without metadata, as base64. `quality` is from 1 to 100. */
  encodeJpeg(size: ImageSize, quality: number): Promise<string>;
}

export interface CompressedImage {
  imageData: string;
  thumbnailData: string;
}

function limitLongSide({ width, height }: ImageSize, longSidePx: number): ImageSize {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Lowers the quality first, then the size. Undefined when no legible result fits `MAX_IMAGE_DATA_LENGTH`. */
export async function compressImage(image: DecodedImage): Promise<CompressedImage | undefined> {
  const originalLongSidePx = Math.max(image.width, image.height);
  const longSidesPx = new Set(LONG_SIDES_PX.map(longSidePx => Math.min(longSidePx, originalLongSidePx)));
  for (const longSidePx of longSidesPx) {
    for (const quality of JPEG_QUALITIES) {
      const imageData = await image.encodeJpeg(limitLongSide(image, longSidePx), quality);
      if (imageData.length <= MAX_IMAGE_DATA_LENGTH) {
        const thumbnailSize = limitLongSide(image, THUMBNAIL_LONG_SIDE_PX);
        return { imageData, thumbnailData: await image.encodeJpeg(thumbnailSize, THUMBNAIL_JPEG_QUALITY) };
      }
    }
  }
  return undefined;
}

export function toJpegDataUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}
