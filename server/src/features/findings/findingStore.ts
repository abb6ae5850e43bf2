import type { Database } from '../../database/connection';

/** The encrypted fields are null once the finding is deleted. */
export interface StoredFinding {
  userId: string;
  id: string;
  encryptedDetails: Buffer | null;
  encryptedThumbnail: Buffer | null;
  /** A decimal integer that increases with each change to the user's wallet. */
  revision: string;
}

export interface StoredFindingImage {
  userId: string;
  findingId: string;
  encryptedImage: Buffer;
}

export interface FindingStore {
  find(userId: string, id: string): Promise<StoredFinding | undefined>;
  /** The rows written after `revision`, in revision order. */
  listChanges(userId: string, revision: string, limit: number): Promise<StoredFinding[]>;
  /** Excludes deleted findings. */
  countFindings(userId: string): Promise<number>;
  /** '0' for a wallet that was never written. */
  getLatestRevision(userId: string): Promise<string>;
  upsert(finding: StoredFinding): Promise<void>;
  findImage(userId: string, findingId: string): Promise<StoredFindingImage | undefined>;
  insertImage(image: StoredFindingImage): Promise<void>;
  deleteImage(userId: string, findingId: string): Promise<void>;
}

export function createFindingStore(database: Database): FindingStore {
  const tables = database.withTables<{ findings: StoredFinding; findingImages: StoredFindingImage }>();
  const findings = tables.selectFrom('findings');
  return {
    find: (userId, id) =>
      findings.selectAll().where('userId', '=', userId).where('id', '=', id).executeTakeFirst(),
    listChanges: (userId, revision, limit) =>
      findings
        .selectAll()
        .where('userId', '=', userId)
        .where('revision', '>', revision)
        .orderBy('revision')
        .limit(limit)
        .execute(),
    async countFindings(userId) {
      const { rowCount } = await findings
        .select(({ fn }) => fn.countAll().as('rowCount'))
        .where('userId', '=', userId)
        .where('encryptedDetails', 'is not', null)
        .executeTakeFirstOrThrow();
      return Number(rowCount);
    },
    async getLatestRevision(userId) {
      const row = await findings
        .select('revision')
        .where('userId', '=', userId)
        .orderBy('revision', 'desc')
        .limit(1)
        .executeTakeFirst();
      return row?.revision ?? '0';
    },
    async upsert(finding) {
      await tables
        .insertInto('findings')
        .values(finding)
        .onConflict(conflict => conflict.columns(['userId', 'id']).doUpdateSet(finding))
        .execute();
    },
    findImage: (userId, findingId) =>
      tables
        .selectFrom('findingImages')
        .selectAll()
        .where('userId', '=', userId)
        .where('findingId', '=', findingId)
        .executeTakeFirst(),
    async insertImage(image) {
      await tables.insertInto('findingImages').values(image).execute();
    },
    async deleteImage(userId, findingId) {
      await tables
        .deleteFrom('findingImages')
        .where('userId', '=', userId)
        .where('findingId', '=', findingId)
        .execute();
    },
  };
}
