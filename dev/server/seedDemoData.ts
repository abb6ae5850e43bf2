import { toLocalDate, type GoalCatalogue } from '@sorrel/domain';
import { subDays, subHours } from 'date-fns';

import type { Dependencies } from '../../server/src/dependencies';
import { publishComment, publishPost } from '../../server/src/features/community/publishing';
import { buildDemoHistory, saveDemoHistory } from './demoHistory';
import { DEMO_LOGINS, type DemoLogin } from './demoLogins';
import { DEMO_POSTS, type DemoMessage } from './demoPosts';
import { createTestAccount } from './testAccounts';

function freezeClock(dependencies: Dependencies, time: Date): Dependencies {
  return { ...dependencies, clock: { now: () => time } };
}

/** Creates the account of `login`, backdated to the start of its history, and returns its user id. */
export async function createDemoAccount(
  dependencies: Dependencies,
  login: DemoLogin,
  catalogue: GoalCatalogue,
): Promise<string> {
  const historyEnd = subDays(dependencies.clock.now(), login.inactiveDays);
  const userId = await createTestAccount(
    freezeClock(dependencies, subDays(historyEnd, login.historyDays)),
    login,
  );
  await saveDemoHistory(dependencies, userId, buildDemoHistory(login, toLocalDate(historyEnd), catalogue));
  return userId;
}

async function getAuthorId({ stores }: Dependencies, { author }: DemoMessage): Promise<string> {
  const user = await stores.users.findByEmail(author.email);
  if (!user) {
    throw new Error(`The author ${author.email} is not in DEMO_LOGINS`);
  }
  return user.id;
}

async function publishDemoPosts(dependencies: Dependencies): Promise<void> {
  const backdateClock = ({ ageHours }: DemoMessage): Dependencies =>
    freezeClock(dependencies, subHours(dependencies.clock.now(), ageHours));

  for (const post of DEMO_POSTS) {
    const { id } = await publishPost(
      backdateClock(post),
      await getAuthorId(dependencies, post),
      post.groupId,
      post,
    );
    for (const comment of post.comments) {
      await publishComment(backdateClock(comment), await getAuthorId(dependencies, comment), id, comment);
    }
  }
}

/** Creates each test login that is missing. The sample posts are published only if all were missing. */
export async function seedDemoData(
  dependencies: Dependencies,
  loadCatalogue: () => GoalCatalogue,
): Promise<void> {
  let createdCount = 0;
  for (const login of DEMO_LOGINS) {
    if (!(await dependencies.stores.users.findByEmail(login.email))) {
      await createDemoAccount(dependencies, login, loadCatalogue());
      createdCount += 1;
    }
  }
  if (createdCount === DEMO_LOGINS.length) {
    await publishDemoPosts(dependencies);
  }
}
