import { beforeEach, describe, expect, it } from '@jest/globals';
import { useRealm } from '@realm/react';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { getGenericPassword } from '../../test/native/fakeKeychain';
import { resetEncryptedRealm } from './encryptedRealm';
import { EncryptedRealmProvider } from './EncryptedRealmProvider';
import { createRealmStore } from './realmStore';

function EntryCount() {
  return <Text>Entries: {useRealm().objects('Entry').length}</Text>;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }, { timeout: 60_000 }));
}

describe('EncryptedRealmProvider after a keychain error', () => {
  beforeEach(async () => {
    const store = createRealmStore(await resetEncryptedRealm());
    await store.commitWrites([{ table: 'outbox', key: '1', value: 'queued' }]);
    getGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
    await renderAsync(<EntryCount />, { wrapper: EncryptedRealmProvider });
  });

  it('opens the existing database on a retry', async () => {
    await pressButton('Try again');
    expect(await screen.findByText('Entries: 1')).toBeVisible();
  });

  it('opens an empty database after a confirmed reset', async () => {
    await pressButton('Clear and sign in again');
    await pressButton('Clear this phone’s copy');
    expect(await screen.findByText('Entries: 0')).toBeVisible();
  });
});
