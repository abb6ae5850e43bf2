import { randomUUID } from 'node:crypto';

import times from 'lodash/times';
import sharp from 'sharp';

export function createBlankImage(width = 60, height = 80) {
  return sharp({ create: { width, height, channels: 3, background: '#f4f1ea' } });
}

/** Stored 400 x 300 with EXIF orientation 6, so it is 300 x 400 when upright. */
export function createRotatedJpeg() {
  return createBlankImage(400, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();
}

export function readImageMetadata(base64: string) {
  return sharp(Buffer.from(base64, 'base64')).metadata();
}

export async function buildUpload({ jpeg, ...overrides } = {}) {
  const imageData = (jpeg ?? (await createBlankImage().jpeg().toBuffer())).toString('base64');
  return { id: randomUUID(), title: 'Blood test', date: '2027-01-04', note: '', imageData, ...overrides };
}

/** Stores a finding for `user` and returns it as the API lists it. */
export async function uploadFinding(user, overrides = {}) {
  const { status, body } = await user.sendRequest('POST', '/findings', await buildUpload(overrides));
  if (status !== 201) {
    throw new Error(`POST /findings failed with code ${body.code}`);
  }
  return body;
}

/** Stores findings titled "Page 1" to "Page `pageCount`", and returns their ids in that order. */
export async function uploadPages(user, pageCount: number, overrides = {}) {
  const uploads = times(pageCount, index =>
    uploadFinding(user, { title: `Page ${index + 1}`, ...overrides }),
  );
  return (await Promise.all(uploads)).map(finding => finding.id);
}

/** Shares a finding of `user` and returns the share's `id`, `url` and URL `path`. */
export async function shareFinding(user, findingId: string, overrides = {}) {
  const request = { findingId, recipientLabel: 'My GP', days: 1, ...overrides };
  const { body } = await user.sendRequest('POST', '/shares', request);
  return { ...body, path: new URL(body.url).pathname };
}
