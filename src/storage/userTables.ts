import type { KeyRange } from '@sorrel/domain';

import type { LocalEntry, LocalStore, LocalWrite } from '../device/localStore';

export type TableWrite = LocalWrite<unknown>;

/** Called with the query key of the data that changed, such as `['records', 'goals']`. */
export type ChangeListener = (queryKey: string[]) => void;

/** One user's part of the local store, with values as JSON. */
export class UserTables {
  private isClosed = false;
  private readonly cachedEntriesByTable = new Map<string, Promise<LocalEntry<unknown>[]>>();

  constructor(
    private readonly store: LocalStore,
    readonly userId: string,
  ) {}

  async getValue<Value>(table: string, key: string): Promise<Value | undefined> {
    const json = await this.store.getValue(this.qualifyTable(table), key);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  async listEntries<Value>(table: string, range: KeyRange = {}): Promise<LocalEntry<Value>[]> {
    const entries = await this.store.listEntries(this.qualifyTable(table), range);
    return entries.map(({ key, value }) => ({ key, value: JSON.parse(value) as Value }));
  }

  /** The whole table, kept in memory until its next write. Callers must not mutate the result. */
  listCachedEntries<Value>(table: string): Promise<LocalEntry<Value>[]> {
    const entries = this.cachedEntriesByTable.get(table) ?? this.listEntries(table);
    this.cachedEntriesByTable.set(table, entries);
    entries.catch(() => this.cachedEntriesByTable.delete(table));
    return entries as Promise<LocalEntry<Value>[]>;
  }

  async commitWrites(writes: TableWrite[]): Promise<void> {
    if (this.isClosed) {
      throw new Error('Cannot write to the tables of a closed session');
    }
    await this.store.commitWrites(
      writes.map(({ table, key, value }) => ({
        table: this.qualifyTable(table),
        key,
        value: value === undefined ? undefined : JSON.stringify(value),
      })),
    );
    writes.forEach(({ table }) => this.cachedEntriesByTable.delete(table));
  }

  /** Rejects later writes, so that a reply arriving after sign-out cannot restore wiped data. */
  close(): void {
    this.isClosed = true;
  }

  deleteAll(): Promise<void> {
    return this.store.deleteTables(this.qualifyTable(''));
  }

  private qualifyTable(table: string): string {
    return `${this.userId}/${table}`;
  }
}
