import type { Database } from '../../database/connection';

export interface ActivationCode {
  codeHash: string;
  durationDays: number;
  expiresAt: Date;
  usedAt: Date | null;
  usedBy: string | null;
  voidedAt: Date | null;
}

export interface StoredLicence {
  userId: string;
  codeHash: string;
  activatedAt: Date;
  validUntil: Date;
}

export interface LicenceStore {
  findCode(codeHash: string): Promise<ActivationCode | undefined>;
  insertCodes(codes: ActivationCode[]): Promise<void>;
  /** Atomically updates a code that is neither used nor voided. False when it is either. */
  updateUnusedCode(codeHash: string, changes: Partial<ActivationCode>): Promise<boolean>;
  findLicence(userId: string): Promise<StoredLicence | undefined>;
  upsertLicence(licence: StoredLicence): Promise<void>;
}

export function createLicenceStore(database: Database): LicenceStore {
  const tables = database.withTables<{ activationCodes: ActivationCode; licences: StoredLicence }>();
  return {
    findCode: codeHash =>
      tables.selectFrom('activationCodes').selectAll().where('codeHash', '=', codeHash).executeTakeFirst(),
    async insertCodes(codes) {
      await tables.insertInto('activationCodes').values(codes).execute();
    },
    async updateUnusedCode(codeHash, changes) {
      const result = await tables
        .updateTable('activationCodes')
        .set(changes)
        .where('codeHash', '=', codeHash)
        .where('usedAt', 'is', null)
        .where('voidedAt', 'is', null)
        .executeTakeFirst();
      return result.numUpdatedRows === 1n;
    },
    findLicence: userId =>
      tables.selectFrom('licences').selectAll().where('userId', '=', userId).executeTakeFirst(),
    async upsertLicence(licence) {
      await tables
        .insertInto('licences')
        .values(licence)
        .onConflict(conflict => conflict.column('userId').doUpdateSet(licence))
        .execute();
    },
  };
}
