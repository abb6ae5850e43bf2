import path from 'node:path';

import sharp from 'sharp';

import { getMediaPath } from '../../shared/mediaPath';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from '../engine/canvas';

export const PICTURE_DIRECTORY = getMediaPath('recipes');
const PICTURE_WIDTH = 720;
const DEFAULT_QUALITY = 72;
/** A picture above this size is full of detail, which hides the artefacts of `REDUCED_QUALITY`. */
const DETAILED_PICTURE_BYTES = 30_000;
const REDUCED_QUALITY = 52;

export function getPicturePath(recipeId: string): string {
  return path.join(PICTURE_DIRECTORY, `${recipeId}.webp`);
}

export async function encodePicture(pixels: Uint8Array): Promise<Buffer> {
  const { data, info } = await sharp(pixels, {
    raw: { width: CANVAS_WIDTH, height: CANVAS_HEIGHT, channels: 3 },
  })
    .resize(PICTURE_WIDTH)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = sharp(data, { raw: info });
  const picture = await image.webp({ quality: DEFAULT_QUALITY }).toBuffer();
  return picture.length > DETAILED_PICTURE_BYTES
    ? image.webp({ quality: REDUCED_QUALITY }).toBuffer()
    : picture;
}
