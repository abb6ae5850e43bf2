import escapeRegExp from 'lodash/escapeRegExp.js';

import type { AppDriver } from './appDriver';
import { expect } from './journey';

export const AFTER_SURGERY = {
  therapyPhase: 'surgery_recovery',
  precautions: ['no_arm_raising', 'no_arm_loading'],
};

export function getCard(app: AppDriver, title: string) {
  return app.getByRole('button', new RegExp(`^${escapeRegExp(title)}\\. `));
}

export async function openSection(app: AppDriver, name: 'Exercises' | 'Workouts' | 'Plans') {
  await app.openTab('Exercise');
  await app.getByRole('radio', name).click();
}

export async function searchSection(app: AppDriver, name: 'Exercises' | 'Workouts', query: string) {
  await openSection(app, name);
  await app.getByRole('searchbox').fill(query);
}

export async function openExercise(app: AppDriver, title: string) {
  await searchSection(app, 'Exercises', title);
  await getCard(app, title).click();
}

export async function openWorkout(app: AppDriver, title: string) {
  await searchSection(app, 'Workouts', title);
  await getCard(app, title).click();
}

export async function expectClipToPlay(app: AppDriver) {
  const clip = app.page.locator('video[loop]:visible');
  await expect.poll(() => clip.evaluate((video: HTMLVideoElement) => video.currentTime)).toBeGreaterThan(0.5);
}

export async function listServerRecords(user, collectionName: string) {
  return (await user.sendRequest('GET', `/${collectionName}`)).body.items;
}
