import type { StoredMessage } from '../../../server/src/features/community/messageStore';
import { deleteRows, selectRows, updateRow, type MemoryTables } from './memoryTables';

/** What the foreign keys of the PostgreSQL schema do when a user is deleted. */
export function deleteUserRows(tables: MemoryTables, userId: string): void {
  const { blocks, findingImages, findings, hugs, licences, passwordResets, reports, sessions, userRecords } =
    tables;
  for (const table of [
    blocks,
    findingImages,
    findings,
    hugs,
    licences,
    passwordResets,
    reports,
    sessions,
    userRecords,
  ]) {
    deleteRows<{ userId: string }>(table, row => row.userId === userId);
  }
  deleteRows(blocks, block => block.blockedUserId === userId);
  deleteRows(tables.shares, share => share.ownerId === userId);

  for (const table of [tables.posts, tables.comments]) {
    for (const { id } of selectRows<StoredMessage>(table, message => message.authorId === userId)) {
      updateRow<StoredMessage>(table, id, { authorId: null });
    }
  }
  for (const { codeHash } of selectRows(tables.activationCodes, code => code.usedBy === userId)) {
    updateRow(tables.activationCodes, codeHash, { usedBy: null });
  }
}
