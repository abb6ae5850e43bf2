import { afterAll, beforeEach, onTestFinished } from 'vitest';

import { signInOnNewPhone } from './testPhone';
import { createUser, startMemoryServer } from './testServer';

/** Starts the stand-in backend for one test file of the app. Each test starts at noon on Monday, 11 January 2027. */
export async function setUpStandInBackend(content = {}) {
  const server = await startMemoryServer(content);
  beforeEach(() => {
    server.clock.setTime(new Date(2027, 0, 11, 12));
    server.failureSwitch.mode = 'none';
  });
  afterAll(() => server.close());

  async function addPhone(user) {
    const phone = await signInOnNewPhone(server, user.id);
    onTestFinished(() => phone.terminateApp());
    return phone;
  }

  async function createUserWithPhone(options = {}) {
    const user = await createUser(server, options);
    return { user, phone: await addPhone(user) };
  }

  return { server, addPhone, createUserWithPhone };
}
