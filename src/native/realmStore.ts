import Realm, { type ObjectSchema } from 'realm';

import type { LocalEntry, LocalStore, LocalWrite } from '../device/localStore';

interface StoredEntry extends LocalEntry {
  id: string;
  table: string;
}

export const ENTRY_SCHEMA: ObjectSchema = {
  name: 'Entry',
  primaryKey: 'id',
  properties: { id: 'string', table: { type: 'string', indexed: true }, key: 'string', value: 'string' },
};

/** Realm has no composite primary keys. */
function getEntryId(table: string, key: string): string {
  return JSON.stringify([table, key]);
}

/** Realm Core 14 and later compare and sort strings by code point, which is the order that `LocalStore` needs. */
export function createRealmStore(realm: Realm): LocalStore {
  const findEntry = (table: string, key: string): StoredEntry | null =>
    realm.objectForPrimaryKey<StoredEntry>(ENTRY_SCHEMA.name, getEntryId(table, key));

  function applyWrite({ table, key, value }: LocalWrite): void {
    if (value !== undefined) {
      const entry: StoredEntry = { id: getEntryId(table, key), table, key, value };
      realm.create(ENTRY_SCHEMA.name, entry, Realm.UpdateMode.Modified);
      return;
    }
    const existingEntry = findEntry(table, key);
    if (existingEntry) {
      realm.delete(existingEntry);
    }
  }

  return {
    getValue: async (table, key) => findEntry(table, key)?.value,
    async listEntries(table, { from, before }) {
      let entries = realm.objects<StoredEntry>(ENTRY_SCHEMA.name).filtered('table == $0', table);
      if (from !== undefined) {
        entries = entries.filtered('key >= $0', from);
      }
      if (before !== undefined) {
        entries = entries.filtered('key < $0', before);
      }
      return entries.sorted('key').map(({ key, value }) => ({ key, value }));
    },
    async commitWrites(writes) {
      realm.write(() => writes.forEach(applyWrite));
    },
    async deleteTables(tablePrefix) {
      const entries = realm.objects(ENTRY_SCHEMA.name).filtered('table BEGINSWITH $0', tablePrefix);
      realm.write(() => realm.delete(entries));
    },
  };
}
