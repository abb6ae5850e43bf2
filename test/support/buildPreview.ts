import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { bundlePreview, PREVIEW_BUNDLE_PATH } from '../../dev/startMetro';

export const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '../../build/preview');

/** Playwright's global setup. */
export default async function buildPreview() {
  await mkdir(path.dirname(path.join(PREVIEW_DIRECTORY, PREVIEW_BUNDLE_PATH)), { recursive: true });
  await bundlePreview(PREVIEW_DIRECTORY);
}
