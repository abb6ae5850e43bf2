import type { Database } from '../../database/connection';

export interface StoredShare {
  id: string;
  ownerId: string;
  findingId: string;
  additionalFindingIds: string[];
  encryptedRecipientLabel: Buffer;
  tokenHash: string;
  createdAt: Date;
  expiresAt: Date;
  revoked: boolean;
  views: number;
}

export interface ShareStore {
  findByTokenHash(tokenHash: string): Promise<StoredShare | undefined>;
  /** Newest first. */
  listByOwner(ownerId: string): Promise<StoredShare[]>;
  insert(share: StoredShare): Promise<void>;
  incrementViews(id: string): Promise<void>;
  /** False when the owner has no share with this `id`. */
  revokeById(ownerId: string, id: string): Promise<boolean>;
  /** Revokes every share that shows the finding, on any of its pages. */
  revokeByFinding(ownerId: string, findingId: string): Promise<void>;
}

export function createShareStore(database: Database): ShareStore {
  const tables = database.withTables<{ shares: StoredShare }>();
  const shares = tables.selectFrom('shares').selectAll();
  const revocation = tables.updateTable('shares').set({ revoked: true });
  return {
    findByTokenHash: tokenHash => shares.where('tokenHash', '=', tokenHash).executeTakeFirst(),
    listByOwner: ownerId => shares.where('ownerId', '=', ownerId).orderBy('createdAt', 'desc').execute(),
    async insert(share) {
      await tables.insertInto('shares').values(share).execute();
    },
    async incrementViews(id) {
      await tables
        .updateTable('shares')
        .set(expression => ({ views: expression('views', '+', 1) }))
        .where('id', '=', id)
        .execute();
    },
    async revokeById(ownerId, id) {
      const result = await revocation.where('ownerId', '=', ownerId).where('id', '=', id).executeTakeFirst();
      return result.numUpdatedRows === 1n;
    },
    async revokeByFinding(ownerId, findingId) {
      await revocation
        .where('ownerId', '=', ownerId)
        .where(expression =>
          expression.or([
            expression('findingId', '=', findingId),
            expression(expression.val(findingId), '=', expression.fn.any('additionalFindingIds')),
          ]),
        )
        .execute();
    },
  };
}
