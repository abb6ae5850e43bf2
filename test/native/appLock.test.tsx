import '../../src/locales/i18n';

import { expect, it } from '@jest/globals';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState, TextInput } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';
import { DeviceContext, SessionManagerContext } from '../../src/context/appContexts';
import { AppLockProvider } from '../../src/screens/appLock/AppLockProvider';
import { AppLock } from '../../src/session/appLock';
import { createMemoryLocalStore } from '../support/memoryLocalStore';

const SIGNED_IN_STATE = { status: 'signedIn' };
const sessionManager = { getState: () => SIGNED_IN_STATE, subscribe: () => () => undefined };

function NoteField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

/** Launches with the lock enabled and a sheet open. Returns the device. */
async function renderOpenSheet(promptResult) {
  const device = {
    authenticateOwner: async () => 'authenticated',
    clock: { now: () => new Date(2027, 0, 11) },
    localStore: createMemoryLocalStore(),
  };
  await new AppLock(device).enableLock('Enable');
  device.authenticateOwner = async () => promptResult;
  await renderAsync(
    <DeviceContext value={device}>
      <SessionManagerContext value={sessionManager}>
        <AppLockProvider>
          <BottomSheet isVisible title="Report" onClose={() => undefined}>
            <NoteField />
          </BottomSheet>
        </AppLockProvider>
      </SessionManagerContext>
    </DeviceContext>,
  );
  return device;
}

function emitAppState(appState) {
  return act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}

it('hides an open sheet in its own modal as soon as the app enters the background', async () => {
  await renderOpenSheet('authenticated');
  await emitAppState('background');

  // A native modal inherits no style, so only the views inside it count.
  const modal = screen.getByLabelText('Report', { includeHiddenElements: true });
  const hiddenView = modal.find(node => node.type === 'View' && node.props['aria-hidden']);
  expect(hiddenView).toHaveStyle({ opacity: 0 });
  expect(hiddenView).toContainElement(screen.getByLabelText('Note', { includeHiddenElements: true }));
});

it("keeps a sheet's typed text through the background", async () => {
  await renderOpenSheet('authenticated');
  await userEvent.paste(screen.getByLabelText('Note'), 'Draft');
  await emitAppState('background');
  await emitAppState('active');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
});

it('presents no sheet above the lock screen', async () => {
  await renderOpenSheet('cancelled');
  expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull();
});

it('presents a deferred sheet after unlocking', async () => {
  const device = await renderOpenSheet('cancelled');
  device.authenticateOwner = async () => 'authenticated';
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(screen.getByLabelText('Note')).toBeVisible();
});
