import type { FindingDetails, FindingEdit, ProfileEdit, RecordChange } from '@sorrel/domain';

import type { RequestErrorCode } from '../services/requestError';
import type { TableWrite, UserTables } from './userTables';

const OUTBOX_TABLE = 'outbox';
const ATTACHMENTS_TABLE = 'outboxAttachments';
const SEQUENCE_DIGITS = 12;

export type FindingWrite = { kind: 'finding'; id: string } & (
  | { action: 'upload'; details: FindingDetails; createdAt: string }
  | { action: 'edit'; edit: FindingEdit }
  | { action: 'delete' }
);

export type PendingWrite =
  { kind: 'record'; change: RecordChange } | { kind: 'profile'; changes: ProfileEdit } | FindingWrite;

export interface OutboxEntry {
  /** A zero-padded sequence number, so key order is write order. */
  key: string;
  write: PendingWrite;
  attachmentNames?: string[];
  /** Set when the server refused the write. The entry then waits for the user to retry or discard it. */
  refusalCode?: RequestErrorCode;
}

interface OutboxListener {
  onEntryChange(write: PendingWrite): void;
  onEntryAdded(): void;
}

function getAttachmentKey(entry: OutboxEntry, name: string): string {
  return `${entry.key}/${name}`;
}

export async function hasQueuedWrites(tables: UserTables): Promise<boolean> {
  return (await tables.listEntries(OUTBOX_TABLE)).length > 0;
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
  appendWrites(writes: PendingWrite[]): Promise<void> {
    return this.appendEntries(writes.map(write => this.createEntry(write)));
  }

  /** `attachments` are large values, such as images. They stay in the store and are never held in memory. */
  appendWriteWithAttachments(write: PendingWrite, attachments: Record<string, string>): Promise<void> {
    const entry = { ...this.createEntry(write), attachmentNames: Object.keys(attachments) };
    const attachmentWrites = Object.entries(attachments).map(([name, value]) => ({
      table: ATTACHMENTS_TABLE,
      key: getAttachmentKey(entry, name),
      value,
    }));
    return this.appendEntries([entry], attachmentWrites);
  }

  /** Undefined once `entry` has been removed. */
  readAttachment(entry: OutboxEntry, name: string): Promise<string | undefined> {
    return this.tables.getValue(ATTACHMENTS_TABLE, getAttachmentKey(entry, name));
  }

  /** Removes `entry` with its attachments, and applies `cacheWrites` in the same transaction. */
  async removeEntry(entry: OutboxEntry, cacheWrites: TableWrite[] = []): Promise<void> {
    const attachmentDeletions = (entry.attachmentNames ?? []).map(name => ({
      table: ATTACHMENTS_TABLE,
      key: getAttachmentKey(entry, name),
      value: undefined,
    }));
    await this.tables.commitWrites([
      ...cacheWrites,
      ...attachmentDeletions,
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

  private createEntry(write: PendingWrite): OutboxEntry {
    this.lastSequence += 1;
    return { key: String(this.lastSequence).padStart(SEQUENCE_DIGITS, '0'), write };
  }

  private async appendEntries(
    addedEntries: OutboxEntry[],
    attachmentWrites: TableWrite[] = [],
  ): Promise<void> {
    await this.tables.commitWrites([
      ...attachmentWrites,
      ...addedEntries.map(entry => ({ table: OUTBOX_TABLE, key: entry.key, value: entry })),
    ]);
    this.entries = [...this.entries, ...addedEntries];
    addedEntries.forEach(({ write }) => this.listener.onEntryChange(write));
    this.listener.onEntryAdded();
  }
}
