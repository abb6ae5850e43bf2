import { isKeyInRange } from '@sorrel/domain';
import sortBy from 'lodash/sortBy';

import type { LocalStore } from '../../src/device/localStore';

export function createMemoryLocalStore(): LocalStore {
  const tables = new Map<string, Map<string, string>>();
  function getTable(name: string): Map<string, string> {
    const table = tables.get(name) ?? new Map<string, string>();
    tables.set(name, table);
    return table;
  }
  return {
    getValue: async (table, key) => getTable(table).get(key),
    async listEntries(table, range) {
      const entries = [...getTable(table)].map(([key, value]) => ({ key, value }));
      return sortBy(
        entries.filter(({ key }) => isKeyInRange(key, range)),
        'key',
      );
    },
    async commitWrites(writes) {
      for (const { table, key, value } of writes) {
        if (value === undefined) {
          getTable(table).delete(key);
        } else {
          getTable(table).set(key, value);
        }
      }
    },
    async deleteTables(prefix) {
      [...tables.keys()].filter(name => name.startsWith(prefix)).forEach(name => tables.delete(name));
    },
  };
}
