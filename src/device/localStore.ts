import type { KeyRange } from '@sorrel/domain';

export interface LocalEntry<Value = string> {
  key: string;
  value: Value;
}

export interface LocalWrite<Value = string> {
  table: string;
  key: string;
  /** Undefined deletes the entry. */
  value: Value | undefined;
}

/** Durable, encrypted key-value tables. Cache and outbox logic lives above this interface, in src/storage. */
export interface LocalStore {
  getValue(table: string, key: string): Promise<string | undefined>;
  /** The entries in key order. */
  listEntries(table: string, range: KeyRange): Promise<LocalEntry[]>;
  /** Applies all of `writes` or none. */
  commitWrites(writes: LocalWrite[]): Promise<void>;
  deleteTables(tablePrefix: string): Promise<void>;
}
