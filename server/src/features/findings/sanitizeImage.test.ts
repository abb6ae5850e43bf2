import { MAX_IMAGE_DATA_LENGTH } from '@sorrel/domain';
import { describe, expect, it } from 'vitest';

import { createNoiseImage } from '../../../../test/support/letterPhoto';
import {
  createBlankImage,
  createRotatedJpeg,
  readImageMetadata,
} from '../../../../test/support/walletFixtures';
import { sanitizeImage } from './sanitizeImage';

const jpeg = await createNoiseImage(200, 200, 30).jpeg().toBuffer();
const sanitizeBytes = bytes => sanitizeImage(bytes.toString('base64'));

/** Overwrites the dimensions in the frame header and leaves the pixel data as it is. */
function declareDimensions(width, height) {
  const bytes = Buffer.from(jpeg);
  const frameHeaderIndex = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(height, frameHeaderIndex + 5);
  bytes.writeUInt16BE(width, frameHeaderIndex + 7);
  return bytes;
}

describe('sanitizeImage', () => {
  it.each(['png', 'webp', 'gif', 'tiff', 'avif'])('refuses a %s image', async format => {
    const bytes = await createBlankImage().toFormat(format).toBuffer();
    await expect(sanitizeBytes(bytes)).rejects.toMatchObject({ code: 'image_invalid' });
  });

  it.each([
    ['a HEIC header', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a JPEG signature followed by text', Buffer.concat([jpeg.subarray(0, 3), Buffer.from('text')])],
    ['a JPEG truncated in its header', jpeg.subarray(0, 100)],
    ['a JPEG truncated in its pixel data', jpeg.subarray(0, -200)],
  ])('refuses %s', async (_case, bytes) => {
    await expect(sanitizeBytes(bytes)).rejects.toMatchObject({ code: 'image_invalid' });
  });

  it.each([
    [65_000, 65_000],
    [6000, 6000],
    [30_000, 1],
  ])('refuses %i x %i pixels from the header alone', async (width, height) => {
    await expect(sanitizeBytes(declareDimensions(width, height))).rejects.toThrow('8000 pixels per side');
  });

  it('accepts an image that only just fits at the lowest size and quality', async () => {
    const { imageData } = await sanitizeBytes(
      await createNoiseImage(1600, 1600, 42).jpeg({ quality: 40 }).toBuffer(),
    );
    expect(imageData.length).toBeGreaterThan(MAX_IMAGE_DATA_LENGTH * 0.9);
  });

  it('accepts a baseline JPEG of 12 megapixels', async () => {
    const { imageData } = await sanitizeBytes(await createBlankImage(4000, 3000).jpeg().toBuffer());
    expect(await readImageMetadata(imageData)).toMatchObject({ width: 3000, height: 2250 });
  });

  it('refuses a progressive JPEG of 12 megapixels', async () => {
    const bytes = await createBlankImage(4000, 3000).jpeg({ progressive: true }).toBuffer();
    await expect(sanitizeBytes(bytes)).rejects.toThrow('4000000 pixels in total');
  });

  it('turns a JPEG with orientation 6 upright', async () => {
    const { imageData, thumbnailData } = await sanitizeBytes(await createRotatedJpeg());
    expect(await readImageMetadata(imageData)).toMatchObject({
      width: 300,
      height: 400,
      autoOrient: { width: 300 },
    });
    expect(await readImageMetadata(thumbnailData)).toMatchObject({ width: 180, height: 240 });
  });

  it('drops metadata and appended bytes', async () => {
    const tagged = await createBlankImage()
      .withExif({ IFD0: { Artist: 'marker' } })
      .jpeg()
      .toBuffer();
    const { imageData } = await sanitizeBytes(Buffer.concat([tagged, Buffer.from('marker')]));
    expect(Buffer.from(imageData, 'base64').includes('marker')).toBe(false);
  });

  it.each(['b-w', 'cmyk'])('accepts a scan in the %s colour space', async colourSpace => {
    const { imageData } = await sanitizeBytes(
      await createBlankImage().toColourspace(colourSpace).jpeg().toBuffer(),
    );
    expect(await readImageMetadata(imageData)).toMatchObject({ format: 'jpeg', width: 60, height: 80 });
  });

  it('accepts imageData of exactly the maximum length', async () => {
    const padded = Buffer.concat([jpeg], (MAX_IMAGE_DATA_LENGTH / 4) * 3);
    await expect(sanitizeBytes(padded)).resolves.toHaveProperty('imageData');
  });
});
