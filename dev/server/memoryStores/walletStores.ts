import { listShareFindingIds } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';

import type { FindingStore, StoredFinding } from '../../../server/src/features/findings/findingStore';
import type { ShareStore } from '../../../server/src/features/shares/shareStore';
import { selectRows, updateRow, type MemoryTables } from './memoryTables';

export function createMemoryFindingStore({ findings, findingImages }: MemoryTables): FindingStore {
  function listInRevisionOrder(userId: string): StoredFinding[] {
    const rows = selectRows(findings, row => row.userId === userId);
    return sortBy(rows, row => Number(row.revision));
  }
  return {
    find: async (userId, id) => findings.get(`${userId}/${id}`),
    listChanges: async (userId, revision, limit) =>
      listInRevisionOrder(userId)
        .filter(row => Number(row.revision) > Number(revision))
        .slice(0, limit),
    countFindings: async userId => listInRevisionOrder(userId).filter(row => row.encryptedDetails).length,
    getLatestRevision: async userId => listInRevisionOrder(userId).at(-1)?.revision ?? '0',
    upsert: async finding => void findings.set(`${finding.userId}/${finding.id}`, finding),
    findImage: async (userId, findingId) => findingImages.get(`${userId}/${findingId}`),
    insertImage: async image => void findingImages.set(`${image.userId}/${image.findingId}`, image),
    deleteImage: async (userId, findingId) => void findingImages.delete(`${userId}/${findingId}`),
  };
}

export function createMemoryShareStore({ shares }: MemoryTables): ShareStore {
  return {
    findByTokenHash: async tokenHash => selectRows(shares, row => row.tokenHash === tokenHash)[0],
    listByOwner: async ownerId => selectRows(shares, row => row.ownerId === ownerId).reverse(),
    insert: async share => void shares.set(share.id, share),
    incrementViews: async id => updateRow(shares, id, { views: (shares.get(id)?.views ?? 0) + 1 }),
    async revokeById(ownerId, id) {
      if (shares.get(id)?.ownerId !== ownerId) {
        return false;
      }
      updateRow(shares, id, { revoked: true });
      return true;
    },
    async revokeByFinding(ownerId, findingId) {
      for (const { id } of selectRows(
        shares,
        row => row.ownerId === ownerId && listShareFindingIds(row).includes(findingId),
      )) {
        updateRow(shares, id, { revoked: true });
      }
    },
  };
}
