import jsQR from 'jsqr';
import sharp from 'sharp';

import type { AppDriver } from './appDriver';
import { createLetterPhoto } from './letterPhoto';
import { uploadFinding } from './walletFixtures';

export async function openWallet(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton(/^Wallet/);
}

export async function pickPhoto(app: AppDriver, buttonName: string, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function uploadLetter(user, overrides = {}) {
  const jpeg = await sharp(await createLetterPhoto(), { autoOrient: true })
    .resize(1200)
    .jpeg({ quality: 60 })
    .toBuffer();
  return uploadFinding(user, { jpeg, ...overrides });
}

export async function decodeQrCode(png: Buffer | string) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
