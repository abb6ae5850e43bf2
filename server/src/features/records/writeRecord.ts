import { isDeepStrictEqual } from 'node:util';

import { applyWrite, type Collection } from '@sorrel/domain';

import type { Dependencies } from '../../dependencies';

const MAX_WRITE_ATTEMPTS = 50;

/** Merges `incoming` (null to delete) into the record at `key` and returns the stored result. */
export async function writeRecord<Value>(
  { stores, clock }: Dependencies,
  userId: string,
  collection: Collection<Value>,
  key: string,
  incoming: Value | null,
): Promise<Value | null> {
  for (let attempt = 0; attempt < MAX_WRITE_ATTEMPTS; attempt += 1) {
    const stored = await stores.records.find(userId, collection.name, key);
    const value = applyWrite(collection, stored?.value as Value | null | undefined, incoming);
    if (isDeepStrictEqual(value, stored?.value)) {
      return value;
    }
    const change = { collection: collection.name, key, value };
    if (await stores.records.compareAndSet(userId, change, stored?.revision, clock.now())) {
      return value;
    }
  }
  throw new Error(`A write to ${collection.name} conflicted ${MAX_WRITE_ATTEMPTS} times`);
}
