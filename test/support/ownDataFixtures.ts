import { setGoalDone, upsertShoppingRecipe } from '@sorrel/domain';
import { strFromU8, unzipSync } from 'fflate';

import { loadCommunityGroups } from '../../server/src/features/content/communityGroups/loadCommunityGroups';
import { buildAppointment, buildQuestion } from './appointmentFixtures';
import { buildCheckIn } from './checkInFixtures';
import { buildGoal } from './goalFixtures';
import { buildRecipe, buildShoppingItem } from './recipeFixtures';
import { createUser } from './testServer';
import { shareFinding, uploadFinding } from './walletFixtures';

/** The content that `createUserWithData` needs. */
export const OWN_DATA_CONTENT = { community_groups: loadCommunityGroups() };

const FEED_PATH = '/community/groups/chemotherapy/posts';
const updatedAt = '2027-01-11T09:00:00.000Z';

/** By collection name. */
export const SAMPLE_RECORDS = {
  activities: { date: '2027-01-11', area: 'exercise', contentId: 'sit-to-stand', minutes: 4 },
  appointments: buildAppointment({ startsAt: '2027-07-14T08:30:00.000Z', place: 'Day unit' }),
  'arm-clearances': { precaution: 'no_arm_raising', updatedAt },
  'check-ins': buildCheckIn({ energy: 2, symptoms: { nausea: 1 } }),
  'exercise-feedback': { exerciseId: 'sit-to-stand', entries: [], restoredAt: null },
  favourites: { contentId: 'slow-breathing', isFavourite: true, updatedAt },
  goals: setGoalDone(buildGoal(), true, new Date(updatedAt)),
  'plan-enrolments': { planId: 'walking', isActive: true, stageIndex: 0, sessionCount: 1, updatedAt },
  preferences: { name: 'showStreak', value: false, updatedAt },
  progress: { contentId: 'slow-breathing', completedAt: null, positionSec: 60 },
  questions: buildQuestion(),
  'shopping-items': buildShoppingItem(),
  'shopping-recipes': upsertShoppingRecipe(undefined, buildRecipe(), 3, new Date(updatedAt)),
};

async function sendValidRequest(user, method: string, url: string, payload?: object) {
  const { status, body } = await user.sendRequest(method, url, payload);
  if (status >= 300) {
    throw new Error(`${method} ${url} failed: ${body.message}`);
  }
  return body;
}

/** A user with a row in every table that refers to a user, and another `member` who has interacted with them. */
export async function createUserWithData(server) {
  const user = await createUser(server);
  const member = await createUser(server);
  for (const [name, record] of Object.entries(SAMPLE_RECORDS)) {
    await sendValidRequest(user, 'PUT', `/${name}`, record);
  }
  const finding = await uploadFinding(user, { note: 'Ask about the white cells' });
  const share = await shareFinding(user, finding.id);
  await sendValidRequest(user, 'POST', '/auth/reset', { email: user.email });

  const post = await sendValidRequest(user, 'POST', FEED_PATH, { body: 'Ginger tea helps me' });
  const memberPost = await sendValidRequest(member, 'POST', FEED_PATH, { body: 'A post by another member' });
  await sendValidRequest(user, 'POST', `/posts/${memberPost.id}/comments`, { body: 'Thinking of you' });
  await sendValidRequest(user, 'PUT', `/posts/${memberPost.id}/hug`);
  await sendValidRequest(user, 'POST', `/posts/${memberPost.id}/report`, { reason: 'spam' });
  await sendValidRequest(member, 'POST', `/posts/${post.id}/block-author`);
  await sendValidRequest(user, 'POST', `/posts/${memberPost.id}/block-author`);
  return { user, member, finding, share, post, memberPost };
}

export function readArchive(zip: Uint8Array) {
  const files = unzipSync(zip);
  const readText = (path: string) => strFromU8(files[path]);
  return { files, readText, readJson: (path: string) => JSON.parse(readText(path)) };
}

export async function downloadExport(user, query = '') {
  return readArchive((await user.sendRequest('GET', `/me/export${query}`)).bytes);
}
