import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import Realm from 'realm';

import type { LocalStore } from '../device/localStore';
import { resetEncryptedRealm } from './encryptedRealm';
import { createRealmStore } from './realmStore';

describe('createRealmStore', () => {
  let store: LocalStore;

  async function listKeys(table, range = {}) {
    return (await store.listEntries(table, range)).map(entry => entry.key);
  }

  beforeEach(async () => {
    store = createRealmStore(await resetEncryptedRealm());
    await store.commitWrites([
      { table: 'user1/goals', key: 'c', value: '3' },
      { table: 'user1/goals', key: 'a', value: '1' },
      { table: 'user1/goals', key: 'b', value: '2' },
      { table: 'user2/goals', key: 'a', value: '4' },
    ]);
  });

  it.each([
    [{}, ['a', 'b', 'c']],
    [{ from: 'b' }, ['b', 'c']],
    [{ before: 'b' }, ['a']],
    [{ from: 'b', before: 'c' }, ['b']],
  ])('lists the range %j in key order', async (range, expectedKeys) => {
    expect(await listKeys('user1/goals', range)).toEqual(expectedKeys);
  });

  it('keeps entries apart whose table and key concatenate to the same text', async () => {
    await store.commitWrites([{ table: 'user1/goal', key: 'sa', value: '5' }]);
    expect(await store.getValue('user1/goals', 'a')).toBe('1');
  });

  it('replaces an existing value', async () => {
    await store.commitWrites([{ table: 'user1/goals', key: 'a', value: '' }]);
    expect(await store.getValue('user1/goals', 'a')).toBe('');
  });

  it('deletes an entry whose value is undefined', async () => {
    await store.commitWrites([{ table: 'user1/goals', key: 'a', value: undefined }]);
    expect(await listKeys('user1/goals')).toEqual(['b', 'c']);
  });

  it('ignores the deletion of a missing entry', async () => {
    await store.commitWrites([{ table: 'user1/goals', key: 'z', value: undefined }]);
    expect(await listKeys('user1/goals')).toEqual(['a', 'b', 'c']);
  });

  it('commits several writes in one transaction', async () => {
    const write = jest.spyOn(Realm.prototype, 'write');
    await store.commitWrites(['x', 'y'].map(key => ({ table: 'user1/goals', key, value: '6' })));
    expect(write).toHaveBeenCalledTimes(1);
  });

  it('deletes only the tables with the given prefix', async () => {
    await store.deleteTables('user1/');
    expect([await listKeys('user1/goals'), await listKeys('user2/goals')]).toEqual([[], ['a']]);
  });
});
