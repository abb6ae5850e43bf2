import type { TokenPair } from '@sorrel/domain';

import type { Device } from '../device/device';
import { fetchDeletionStatus } from '../services/authApi';
import {
  deleteOtherUsersData,
  listInterruptedUserIds,
  saveInterruptedUser,
  wipeInterruptedUser,
} from './interruptedUsers';
import { deleteTokens, loadTokens, saveTokens } from './tokenStorage';
import { openUserSession, type UserSession } from './userSession';

/** `interrupted`: the user did not sign out, so their data stays on the device until they sign in again. */
type SessionState =
  { status: 'loading' | 'signedOut' | 'interrupted' } | { status: 'signedIn'; session: UserSession };

/** Owns the transitions between signed out and signed in. */
export class SessionManager {
  private state: SessionState = { status: 'loading' };
  private activeSession: UserSession | undefined;
  private isDisposed = false;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Device) {}

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restoreSession(): Promise<void> {
    // Fast Refresh reruns the root's effect, and so calls this after `dispose`.
    this.isDisposed = false;
    try {
      const tokens = await loadTokens(this.device);
      if (tokens) {
        await this.openSession(tokens);
      } else {
        this.setState({ status: 'signedOut' });
      }
    } catch {
      // The keychain cannot decrypt its entries after a restore to another phone.
      this.setState({ status: 'interrupted' });
    }
  }

  async signIn(tokens: TokenPair): Promise<void> {
    await deleteOtherUsersData(this.device.localStore, tokens.userId);
    await saveTokens(this.device, tokens);
    await this.openSession(tokens);
  }

  /** Wipes the user's tokens and data from the device, including writes that are still queued. */
  async signOut(): Promise<void> {
    if (this.state.status !== 'signedIn') {
      return;
    }
    // Read from `state`, which keeps the closed session until the wipe succeeds, so that a retry works.
    const { session } = this.state;
    this.closeSession();
    // Signing out must work offline. The refresh token is then gone from the device and expires unused.
    session.api.revokeSession().catch(() => undefined);
    await session.tables.deleteAll();
    await session.media.deleteAll();
    await session.reminders.cancelAll();
    await deleteTokens(this.device);
    this.setState({ status: 'signedOut' });
  }

  /** Requires a new sign-in, and keeps the user's data and queued writes for it. */
  async interruptSession(): Promise<void> {
    const session = this.closeSession();
    // Saved before the tokens are deleted, so that a crash in between leaves no data without a known owner.
    if (session) {
      await saveInterruptedUser(this.device.localStore, session.tables.userId);
    }
    await deleteTokens(this.device);
    this.setState({ status: 'interrupted' });
  }

  /** Wipes each interrupted user whose account the server reports as deleted. Rejects without a connection. */
  async wipeDeletedAccounts(): Promise<void> {
    const { http, localStore } = this.device;
    for (const userId of await listInterruptedUserIds(localStore)) {
      const { isDeleted } = await fetchDeletionStatus(http, userId);
      if (isDeleted) {
        await this.deleteUnusedMediaAndReminders();
        await wipeInterruptedUser(localStore, userId);
      }
    }
  }

  /** Neither is stored per user, so both belong to the active session if there is one. */
  private async deleteUnusedMediaAndReminders(): Promise<void> {
    if (this.activeSession) {
      return;
    }
    const { fileCache, notifier } = this.device;
    await notifier.cancelAll();
    for (const { name } of await fileCache.listFiles()) {
      await fileCache.deleteFile(name);
    }
  }

  /** Closes the active session, and discards one that a pending restore or sign-in opens later. */
  dispose(): void {
    this.isDisposed = true;
    this.closeSession();
  }

  private async openSession(tokens: TokenPair): Promise<void> {
    // A refresh can finish after its session was closed, so both callbacks check that it is still active.
    const session: UserSession = await openUserSession(this.device, tokens, {
      onTokensRotated: async rotatedTokens => {
        if (this.activeSession === session) {
          await saveTokens(this.device, rotatedTokens);
        }
      },
      onTokensRejected: error => {
        if (this.activeSession === session) {
          void (error.code === 'account_deleted' ? this.signOut() : this.interruptSession());
        }
      },
    });
    if (this.isDisposed) {
      return;
    }
    this.activeSession = session;
    this.setState({ status: 'signedIn', session });
    void session.reminders.requestReconciliation();
    void session.sync.requestSync();
  }

  /** Stops the active session's sync and writes, and leaves its tokens and data stored. */
  private closeSession(): UserSession | undefined {
    const session = this.activeSession;
    this.activeSession = undefined;
    session?.sync.stop();
    session?.reminders.stop();
    session?.tables.close();
    return session;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
