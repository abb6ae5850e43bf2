import { describe, expect, it } from 'vitest';

import { compressImage, MAX_IMAGE_DATA_LENGTH } from './compressImage';

/** Compresses an image whose encoding fits only when `isFitting(longSidePx, quality)`, and records each attempt. */
async function recordCompression(width, height, isFitting) {
  const attempts = [];
  async function encodeJpeg(size, quality) {
    attempts.push(`${size.width}x${size.height} at ${quality}`);
    return 'A'.repeat(
      MAX_IMAGE_DATA_LENGTH + (isFitting(Math.max(size.width, size.height), quality) ? 0 : 1),
    );
  }
  return { result: await compressImage({ width, height, encodeJpeg }), attempts };
}

describe('compressImage', () => {
  it('lowers the quality before the size', async () => {
    const { attempts } = await recordCompression(3024, 4032, longSidePx => longSidePx < 3000);
    expect(attempts).toEqual([
      '2250x3000 at 80',
      '2250x3000 at 60',
      '2250x3000 at 40',
      '1800x2400 at 80',
      '180x240 at 60',
    ]);
  });

  it('gives up at 1,600 px', async () => {
    const { result, attempts } = await recordCompression(4032, 3024, longSidePx => longSidePx < 1600);
    expect(result).toBeUndefined();
    expect(attempts.at(-1)).toBe('1600x1200 at 40');
  });

  it('never enlarges a small image or repeats an attempt', async () => {
    const { attempts } = await recordCompression(900, 1200, () => false);
    expect(attempts).toEqual(['900x1200 at 80', '900x1200 at 60', '900x1200 at 40']);
  });

  it('keeps at least one pixel on the short side', async () => {
    const { attempts } = await recordCompression(8000, 1, () => true);
    expect(attempts).toEqual(['3000x1 at 80', '240x1 at 60']);
  });
});
