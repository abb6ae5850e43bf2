import type { User } from '../../../server/src/features/accounts/userStore';
import type { Hug, StoredComment, StoredPost } from '../../../server/src/features/community/messageStore';
import type { Report, StoredBlock } from '../../../server/src/features/community/moderationStore';
import type { StoredFinding, StoredFindingImage } from '../../../server/src/features/findings/findingStore';
import type { ActivationCode, StoredLicence } from '../../../server/src/features/licences/licenceStore';
import type { PasswordReset } from '../../../server/src/features/passwordResets/passwordResetStore';
import type { Attempt } from '../../../server/src/features/rateLimits/attemptStore';
import type { StoredRecord } from '../../../server/src/features/records/recordStore';
import type { Session } from '../../../server/src/features/sessions/sessionStore';
import type { StoredShare } from '../../../server/src/features/shares/shareStore';

/** The rows of the in-memory stores. Each map is keyed by its table's primary key. */
export class MemoryTables {
  readonly activationCodes = new Map<string, ActivationCode>();
  readonly attempts: Attempt[] = [];
  readonly blocks = new Map<string, StoredBlock>();
  readonly comments = new Map<string, StoredComment & { sequence: string }>();
  readonly erasures = new Set<string>();
  readonly findingImages = new Map<string, StoredFindingImage>();
  readonly findings = new Map<string, StoredFinding>();
  readonly hugs = new Map<string, Hug>();
  readonly licences = new Map<string, StoredLicence>();
  readonly passwordResets = new Map<string, PasswordReset>();
  readonly posts = new Map<string, StoredPost & { sequence: string; readCommentSequence: number }>();
  readonly reports = new Map<string, Report>();
  readonly sessions = new Map<string, Session>();
  readonly shares = new Map<string, StoredShare>();
  readonly userRecords = new Map<string, StoredRecord & { userId: string }>();
  readonly users = new Map<string, User>();
}

export function selectRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => boolean): Row[] {
  return [...table.values()].filter(isMatch);
}

/** Replaces the row instead of mutating it, so that rows already returned stay as they were read. */
export function updateRow<Row>(table: Map<string, Row>, key: string, changes: Partial<Row>): void {
  const row = table.get(key);
  if (row) {
    table.set(key, { ...row, ...changes });
  }
}

export function deleteRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => boolean): void {
  for (const [key, row] of table) {
    if (isMatch(row)) {
      table.delete(key);
    }
  }
}
