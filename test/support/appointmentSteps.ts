import { expect } from '@playwright/test';
import type { Appointment } from '@sorrel/domain';

import type { AppDriver } from './appDriver';
import { createUser } from './testServer';

export async function signInWithAppointments(
  app: AppDriver,
  server,
  appointments: Appointment[],
  userOptions = {},
) {
  const user = await createUser(server, userOptions);
  for (const appointment of appointments) {
    await user.sendRequest('PUT', '/appointments', appointment);
  }
  await app.signIn(user.email);
  await expect(app.getByRole('checkbox', /goal done$/)).toHaveCount(3);
  return user;
}

export async function openAppointments(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton(/^Appointments/);
}

export async function pickDate(app: AppDriver, dayLabel: string) {
  await app.pressButton(/^Date:/);
  await app.getByRole('radio', dayLabel).click();
  await app.checkScreen('date-picker');
  await app.pressButton('Done');
}

export async function pickTime(app: AppDriver, fieldLabel: string, time: string) {
  await app.pressButton(new RegExp(`^${fieldLabel}:`));
  const [hour, minute] = time.split(':');
  await app.getByRole('combobox', 'Hour').selectOption({ label: hour });
  await app.getByRole('combobox', 'Minute').selectOption({ label: minute });
  await app.checkScreen('time-picker');
  await app.pressButton('Done');
}

/** The `startsAt` of each appointment on the server, in order. */
export async function listStoredStarts(user) {
  const { body } = await user.sendRequest('GET', '/appointments');
  return body.items.map(({ startsAt }) => startsAt).sort();
}
