import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { authenticateAsync } from 'expo-local-authentication';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';
import { AppState } from 'react-native';
import Config from 'react-native-config';

import { PhoneApp } from '../../App';
import { openEncryptedRealm } from '../../src/native/encryptedRealm';
import { createPhoneDevice } from '../../src/native/phoneDevice';
import { AppLock } from '../../src/session/appLock';
import { mockPickedPhoto } from './fakePhotoLibraries';
import { realmFiles } from './fakeRealm';
import { listWebOnlyUsages } from './webOnlyUsages';

const { url, email, password } = JSON.parse(process.env.TEST_SERVER_DETAILS);
const consoleError = jest.spyOn(console, 'error').mockImplementation();

configure({ asyncUtilTimeout: 60_000 });
Config.API_URL = url;

beforeEach(() => realmFiles.clear());

// React logs every error that an error boundary catches, so this also fails on a crashed screen.
afterEach(() => {
  // Replies from the server arrive at any time, so their updates cannot be wrapped in act().
  const errors = consoleError.mock.calls.filter(([message]) => !String(message).includes('act(...)'));
  expect(errors).toEqual([]);
});

async function pressByRole(role: string, name: string) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function signIn() {
  await pressByRole('checkbox', t('auth.welcome.confirmation'));
  await pressByRole('button', t('common.continue'));
  await pressByRole('button', t('auth.signUp.signIn'));
  await userEvent.paste(await screen.findByLabelText(t('auth.email')), email);
  await userEvent.paste(screen.getByLabelText(t('auth.password')), password);
  await pressByRole('button', t('auth.signIn.submit'));
  await screen.findAllByRole('checkbox', { name: /goal done$/ });
}

it.each(['Today', 'Nutrition', 'Exercise', 'Mind', 'More'])('renders the %s tab', async tabName => {
  render(<PhoneApp />);
  await signIn();
  await pressByRole('tab', tabName);
  await waitFor(() => expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0));

  expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
  expect(listWebOnlyUsages(screen.toJSON())).toEqual([]);
});

it('shows the lock screen in place of the tabs when the launch prompt is cancelled', async () => {
  const { unmount } = render(<PhoneApp />);
  await signIn();
  unmount();
  await new AppLock(createPhoneDevice(await openEncryptedRealm())).enableLock('Enable');

  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  render(<PhoneApp />);

  expect(await screen.findByText(t('appLock.screen.title'))).toBeVisible();
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

describe('on returning to the foreground in another time zone', () => {
  function returnToForegroundInAuckland() {
    return getCalendars.withImplementation(
      () => [{ timeZone: 'Pacific/Auckland' }],
      async () => {
        const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
        await act(async () => listeners.forEach(listener => listener('active')));
      },
    );
  }

  beforeEach(async () => {
    render(<PhoneApp />);
    await signIn();
  });

  it('reloads the app', async () => {
    await returnToForegroundInAuckland();

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('does not reload the app while a form has unsaved input', async () => {
    await pressByRole('button', t('reminders.title'));
    await pressByRole('button', t('appointments.add'));
    await userEvent.paste(await screen.findByLabelText(t('appointments.form.title')), 'Scan');
    await returnToForegroundInAuckland();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

it('renders a picked photo in the zoom viewer', async () => {
  mockPickedPhoto();
  render(<PhoneApp />);
  await signIn();
  await pressByRole('tab', 'More');
  await pressByRole('button', `${t('wallet.title')}. ${t('wallet.description')}`);
  await pressByRole('button', t('wallet.add'));
  await pressByRole('button', t('wallet.photo.camera'));
  await pressByRole('button', t('wallet.viewer.open'));
  fireEvent(screen.getByTestId('zoom-viewport'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  expect(await screen.findByLabelText(t('wallet.viewer.imageLabel'))).toBeVisible();
  expect(listWebOnlyUsages(screen.toJSON())).toEqual([]);
});
