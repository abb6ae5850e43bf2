import type { Page } from '@playwright/test';

/** Changes the controls that the device stand-ins read. */
export async function setPreviewControls(page: Page, changes: object) {
  await page.evaluate(values => {
    const controls = JSON.parse(localStorage.getItem('previewControls') ?? '{}');
    localStorage.setItem('previewControls', JSON.stringify({ ...controls, ...values }));
    window.dispatchEvent(new Event('storage'));
  }, changes);
}

export async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    // A modal starts its animation in an effect, one frame after it mounts.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter(animation => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled([
      document.fonts.ready,
      ...finiteAnimations.map(animation => animation.finished),
    ]);
  });
}
