import { startSession } from '../../server/src/features/sessions/sessions';
import { SessionManager } from '../../src/session/sessionManager';
import type { UserSession } from '../../src/session/userSession';
import { createMemoryDevice } from './memoryDevice';

/** The app's session, storage and sync, without screens, on an in-memory device. */
class TestPhone {
  manager: SessionManager;

  constructor(readonly device: ReturnType<typeof createMemoryDevice>) {
    this.manager = new SessionManager(device);
  }

  get session(): UserSession {
    return this.manager.getState().session;
  }

  synchronize() {
    return this.session.sync.requestSync();
  }

  /** Ends the process: nothing more is written, and only the device's storage remains. */
  terminateApp() {
    this.session?.sync.stop();
    this.session?.reminders.stop();
    this.session?.tables.close();
  }

  async restartApp() {
    this.terminateApp();
    this.manager = new SessionManager(this.device);
    await this.manager.restoreSession();
  }
}

/** A phone on which `userId` is signed in and has completed the first sync. */
export async function signInOnNewPhone(server, userId: string) {
  const phone = new TestPhone(createMemoryDevice(server));
  await phone.manager.signIn(await startSession(server, userId));
  await phone.synchronize();
  return phone;
}
