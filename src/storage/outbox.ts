import type { Profile, RecordChange } from '@sorrel/domain';

import type { RequestErrorCode } from '../services/requestError';
import type { TableWrite, UserTables } from './userTables';

const OUTBOX_TABLE = 'outbox';
const SEQUENCE_DIGITS = 12;

export type PendingWrite =
  { kind: 'record'; change: RecordChange } | { kind: 'profile'; changes: Partial<Profile> };

export interface OutboxEntry {
  /** A zero-padded sequence number, so key order is write order. */
  key: string;
  write: PendingWrite;
  /** Set when the server refused the write. The entry then waits for the user to retry or discard it. */
  refusalCode?: RequestErrorCode;
}

interface OutboxListener {
  onEntryChange(write: PendingWrite): void;
  onEntryAdded(): void;
}

/** The writes that the server has not confirmed, in order. Each change is durable before it is visible. */
export class Outbox {
  private entries: OutboxEntry[] = [];
  private lastSequence = 0;

  constructor(
    private readonly tables: UserTables,
    private readonly listener: OutboxListener,
  ) {}

  async loadEntries(): Promise<void> {
    const stored = await this.tables.listEntries<OutboxEntry>(OUTBOX_TABLE);
    this.entries = stored.map(({ value }) => value);
    this.lastSequence = Number(stored.at(-1)?.key ?? 0);
  }

  listEntries(): readonly OutboxEntry[] {
    return this.entries;
  }

  appendWrite(write: PendingWrite): Promise<void> {
    return this.appendWrites([write]);
  }

  /** Appends all of `writes` or none. */
  async appendWrites(writes: PendingWrite[]): Promise<void> {
    const addedEntries = writes.map(write => {
      this.lastSequence += 1;
      return { key: String(this.lastSequence).padStart(SEQUENCE_DIGITS, '0'), write };
    });
    await this.tables.commitWrites(
      addedEntries.map(entry => ({ table: OUTBOX_TABLE, key: entry.key, value: entry })),
    );
    this.entries = [...this.entries, ...addedEntries];
    writes.forEach(write => this.listener.onEntryChange(write));
    this.listener.onEntryAdded();
  }

  /** Removes `entry` and applies `cacheWrites` in the same transaction. */
  async removeEntry(entry: OutboxEntry, cacheWrites: TableWrite[] = []): Promise<void> {
    await this.tables.commitWrites([
      ...cacheWrites,
      { table: OUTBOX_TABLE, key: entry.key, value: undefined },
    ]);
    this.entries = this.entries.filter(({ key }) => key !== entry.key);
    this.listener.onEntryChange(entry.write);
  }

  async setRefusalCode(entry: OutboxEntry, refusalCode: RequestErrorCode | undefined): Promise<void> {
    const updated = { ...entry, refusalCode };
    await this.tables.commitWrites([{ table: OUTBOX_TABLE, key: entry.key, value: updated }]);
    this.entries = this.entries.map(other => (other.key === entry.key ? updated : other));
    this.listener.onEntryChange(entry.write);
  }
}
