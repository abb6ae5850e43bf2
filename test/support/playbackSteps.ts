import { expect } from '@playwright/test';

import type { AppDriver } from './appDriver';

/** The position of the browser's media element, which advances only while it decodes a real file. */
export function getMediaPositionSec(app: AppDriver): Promise<number> {
  return app.page.locator('video').evaluate((element: HTMLVideoElement) => element.currentTime);
}

export function waitUntilPlayedPast(app: AppDriver, positionSec: number) {
  return expect.poll(() => getMediaPositionSec(app)).toBeGreaterThan(positionSec);
}
