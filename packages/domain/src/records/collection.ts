import type { Schema } from 'yup';

import { addLocalDays, type LocalDate } from '../dates';

/**
 * One kind of private record that syncs between a user's devices.
 * The device and the server apply the same `merge`, so a queued write shows what the server will store.
 */
export interface Collection<Value> {
  /** Also the API path: `PUT /<name>`. */
  name: string;
  schema: Schema<Value>;
  /** Deletion is final, so only collections whose keys are never reused (UUIDs) can allow it. */
  isDeletable: boolean;
  getKey(value: Value): string;
  /** Must be idempotent, because a write is retried when its reply is lost. */
  merge(stored: Value, incoming: Value): Value;
}

/** A record's state: its value, null once deleted, or undefined if it never existed. */
type RecordState<Value> = Value | null | undefined;

/** Applies a write (`incoming`, or null for a deletion) to the stored state of a record. */
export function applyWrite<Value>(
  collection: Collection<Value>,
  stored: RecordState<Value>,
  incoming: Value | null,
): Value | null {
  if (stored === null || incoming === null) {
    return null;
  }
  return stored === undefined ? incoming : collection.merge(stored, incoming);
}

/** Last writer wins. Writers take `updatedAt` from `getNextTimestamp`. */
export function mergeByUpdatedAt<Value extends { updatedAt: string }>(stored: Value, incoming: Value): Value {
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}

/** Keys from `from` (inclusive) to `before` (exclusive). Keys that start with a date sort by date. */
export interface KeyRange {
  from?: string;
  before?: string;
}

export function isKeyInRange(key: string, { from, before }: KeyRange): boolean {
  return (from === undefined || key >= from) && (before === undefined || key < before);
}

/** The range of keys that start with a date from `firstDate` to `lastDate`, both inclusive. */
export function toDateKeyRange(firstDate: LocalDate, lastDate: LocalDate): KeyRange {
  return { from: firstDate, before: addLocalDays(lastDate, 1) };
}
