import {
  applyWrite,
  getMonthStart,
  goalCollection,
  isKeyInRange,
  type Collection,
  type KeyRange,
  type LocalDate,
  type RecordChange,
  type SyncPage,
} from '@sorrel/domain';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import type { Outbox } from './outbox';
import type { ChangeListener, TableWrite, UserTables } from './userTables';

const CURSOR_ENTRY = { table: 'state', key: 'syncCursor' };
/** By the first date of a month: the cursor of the last sync page that held a goal of that month. */
const GOAL_MONTH_CURSORS_TABLE = 'goalMonthCursors';

function getRecordTable(collectionName: string): string {
  return `records/${collectionName}`;
}

export function createRecordCacheWrite({ collection, key, value }: RecordChange): TableWrite {
  return { table: getRecordTable(collection), key, value };
}

function createGoalMonthWrites({ items, cursor }: SyncPage): TableWrite[] {
  const goalChanges = items.filter(change => change.collection === goalCollection.name);
  const monthStarts = uniq(goalChanges.map(change => getMonthStart(change.key)));
  return monthStarts.map(key => ({ table: GOAL_MONTH_CURSORS_TABLE, key, value: cursor }));
}

/** The user's records as screens see them: the outbox laid over what the server last said. */
export class RecordRepository {
  constructor(
    private readonly tables: UserTables,
    private readonly outbox: Outbox,
    private readonly onChange: ChangeListener,
  ) {}

  /** The records in key order. A collection that is read without `range` is parsed once per change. */
  async listRecords<Value>(collection: Collection<Value>, range?: KeyRange): Promise<Value[]> {
    // Read before the cache: a write confirmed in between is then applied twice, which is harmless, not never.
    const pendingChanges = this.listPendingChanges(collection.name).filter(({ key }) =>
      isKeyInRange(key, range ?? {}),
    );
    const table = getRecordTable(collection.name);
    const cached = await (range
      ? this.tables.listEntries<Value | null>(table, range)
      : this.tables.listCachedEntries<Value | null>(table));

    const valuesByKey = new Map(cached.map(({ key, value }) => [key, value]));
    for (const { key, value } of pendingChanges) {
      valuesByKey.set(key, applyWrite(collection, valuesByKey.get(key), value as Value | null));
    }
    return sortBy([...valuesByKey], ([key]) => key).flatMap(([, value]) => (value === null ? [] : [value]));
  }

  async findRecord<Value>(collection: Collection<Value>, key: string): Promise<Value | undefined> {
    // A space sorts before every character of a key, so this range holds exactly `key`.
    const [record] = await this.listRecords(collection, { from: key, before: `${key} ` });
    return record;
  }

  saveRecord<Value>(collection: Collection<Value>, value: Value): Promise<void> {
    return this.saveRecords(collection, [value]);
  }

  /** Saves all of `values` or none. */
  saveRecords<Value>(collection: Collection<Value>, values: Value[]): Promise<void> {
    return this.queueChanges(
      values.map(value => ({ collection: collection.name, key: collection.getKey(value), value })),
    );
  }

  deleteRecord<Value>(collection: Collection<Value>, key: string): Promise<void> {
    return this.deleteRecords(collection, [key]);
  }

  deleteRecords<Value>(collection: Collection<Value>, keys: string[]): Promise<void> {
    return this.queueChanges(keys.map(key => ({ collection: collection.name, key, value: null })));
  }

  getSyncCursor(): Promise<string | undefined> {
    return this.tables.getValue(CURSOR_ENTRY.table, CURSOR_ENTRY.key);
  }

  /** A value that changes when a goal before `monthStart` is pulled or queued. It reads no goal. */
  async getGoalHistoryVersion(monthStart: LocalDate): Promise<string> {
    const pendingChanges = this.listPendingChanges(goalCollection.name);
    const cursors = await this.tables.listCachedEntries(GOAL_MONTH_CURSORS_TABLE);
    return JSON.stringify([...cursors, ...pendingChanges].filter(({ key }) => key < monthStart));
  }

  async cacheSyncPage(page: SyncPage): Promise<void> {
    const { items, cursor } = page;
    await this.tables.commitWrites([
      ...items.map(createRecordCacheWrite),
      ...createGoalMonthWrites(page),
      { ...CURSOR_ENTRY, value: cursor },
    ]);
    for (const collectionName of new Set(items.map(change => change.collection))) {
      this.onChange(['records', collectionName]);
    }
  }

  private queueChanges(changes: RecordChange[]): Promise<void> {
    return this.outbox.appendWrites(changes.map(change => ({ kind: 'record', change })));
  }

  private listPendingChanges(collectionName: string): RecordChange[] {
    return this.outbox
      .listEntries()
      .flatMap(({ write }) =>
        write.kind === 'record' && write.change.collection === collectionName ? [write.change] : [],
      );
  }
}
