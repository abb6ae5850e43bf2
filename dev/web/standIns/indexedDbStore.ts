import { deleteDB, openDB, type DBSchema } from 'idb';

import type { LocalEntry, LocalStore } from '../../../src/device/localStore';

const DATABASE_NAME = 'localStore';
const LAST_STRING = '\uffff';

interface StoreSchema extends DBSchema {
  entries: { key: [table: string, key: string]; value: LocalEntry & { table: string } };
}

export async function openIndexedDbStore(): Promise<LocalStore> {
  const database = await openDB<StoreSchema>(DATABASE_NAME, 1, {
    upgrade: newDatabase => void newDatabase.createObjectStore('entries', { keyPath: ['table', 'key'] }),
  });
  return {
    getValue: async (table, key) => (await database.get('entries', [table, key]))?.value,
    listEntries: (table, { from = '', before = LAST_STRING }) =>
      database.getAll('entries', IDBKeyRange.bound([table, from], [table, before], false, true)),
    async commitWrites(writes) {
      const { store, done } = database.transaction('entries', 'readwrite');
      const requests = writes.map(({ table, key, value }) =>
        value === undefined ? store.delete([table, key]) : store.put({ table, key, value }),
      );
      await Promise.all([...requests, done]);
    },
    deleteTables: prefix =>
      database.delete('entries', IDBKeyRange.bound([prefix, ''], [prefix + LAST_STRING, ''])),
  };
}

export function deleteIndexedDbStore(): Promise<void> {
  return deleteDB(DATABASE_NAME);
}
