import { hash } from 'node:crypto';

import { COLLECTIONS, type Account, type Collection, type Finding, type Share } from '@sorrel/domain';
import deburr from 'lodash/deburr';
import kebabCase from 'lodash/kebabCase';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/apiError';
import { getAccount } from '../accounts/accounts';
import type { User } from '../accounts/userStore';
import type { StoredComment, StoredPost } from '../community/messageStore';
import type { Report } from '../community/moderationStore';
import { listFindings } from '../findings/readFindings';
import type { ActivationCode } from '../licences/licenceStore';
import type { PasswordReset } from '../passwordResets/passwordResetStore';
import { listShares } from '../shares/shares';

const MAX_SLUG_LENGTH = 50;

/** `imagePath` is relative to the root of the archive. */
export type ExportedFinding = Omit<Finding, 'thumbnailData'> & { imagePath: string };

/** Omits `id`, because users pass exports on and the id alone authorises `POST /auth/deletion-status`. */
export interface ExportedAccount
  extends Omit<Account, 'id'>, Pick<User, 'consentedAt' | 'profileTimestamps'> {
  /** A one-way hash of the user id, by which a recipient can match the exports of one user. */
  pseudonymousId: string;
}

/** Everything stored about one user, except the images, the hashes of secrets and user ids. */
export interface UserData {
  account: ExportedAccount;
  /** By collection name. */
  records: Record<string, unknown[]>;
  findings: ExportedFinding[];
  shares: Share[];
  posts: Omit<StoredPost, 'authorId'>[];
  comments: Omit<StoredComment, 'authorId'>[];
  hugs: { postId: string }[];
  reports: Omit<Report, 'userId'>[];
  blocks: { nickname: string }[];
  redeemedCodes: Pick<ActivationCode, 'durationDays' | 'usedAt'>[];
  sessions: { expiresAt: Date }[];
  passwordResets: Pick<PasswordReset, 'failureCount' | 'expiresAt'>[];
}

export function getRecords<Value>({ records }: UserData, collection: Collection<Value>): Value[] {
  return records[collection.name] as Value[];
}

/** `index` makes the file name unique. Only ASCII letters and digits of the title reach the path. */
function toExportedFinding({ thumbnailData, ...finding }: Finding, index: number): ExportedFinding {
  const slug = deburr(finding.title)
    .replace(/[^a-z0-9]/gi, ' ')
    .slice(0, MAX_SLUG_LENGTH);
  const fileName = kebabCase(`${String(index + 1).padStart(4, '0')} ${finding.date} ${slug}`);
  return { ...finding, imagePath: `findings/${fileName}.jpg` };
}

/** Runs its queries one after another, so that an export holds one pooled connection at most. */
export async function readUserData(dependencies: Dependencies, userId: string): Promise<UserData> {
  const { exportRows, moderation, passwordResets, records, users } = dependencies.stores;
  const user = await users.findById(userId);
  if (!user) {
    throw new ApiError('unauthenticated');
  }
  const recordsByCollection: UserData['records'] = {};
  for (const { name } of COLLECTIONS) {
    recordsByCollection[name] = await records.listValues(userId, name, {});
  }
  const passwordReset = await passwordResets.findByUser(userId);

  return {
    account: {
      // The prefix makes this hash differ from the one that `erasures` keeps after a deletion.
      pseudonymousId: hash('sha256', `export:${userId}`),
      ...omit(await getAccount(dependencies, userId), 'id'),
      ...pick(user, 'consentedAt', 'profileTimestamps'),
    },
    records: recordsByCollection,
    findings: sortBy(await listFindings(dependencies, userId), 'date').map(toExportedFinding),
    shares: await listShares(dependencies, userId),
    posts: (await exportRows.listPosts(userId)).map(post =>
      pick(post, 'id', 'groupId', 'body', 'createdAt', 'hidden'),
    ),
    comments: (await exportRows.listComments(userId)).map(comment =>
      pick(comment, 'id', 'postId', 'body', 'createdAt', 'hidden'),
    ),
    hugs: (await exportRows.listHugs(userId)).map(hug => pick(hug, 'postId')),
    reports: (await exportRows.listReports(userId)).map(report =>
      pick(report, 'postId', 'commentId', 'reason', 'createdAt', 'settled'),
    ),
    blocks: (await moderation.listBlocks(userId)).map(block => pick(block, 'nickname')),
    redeemedCodes: (await exportRows.listRedeemedCodes(userId)).map(code =>
      pick(code, 'durationDays', 'usedAt'),
    ),
    sessions: (await exportRows.listSessions(userId)).map(session => pick(session, 'expiresAt')),
    passwordResets: passwordReset ? [pick(passwordReset, 'failureCount', 'expiresAt')] : [],
  };
}
