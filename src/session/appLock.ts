import { millisecondsInMinute } from 'date-fns/constants';

import type { Device } from '../device/device';
import type { AuthenticationResult } from '../device/ownerAuthentication';

const BACKGROUND_TIMEOUT_MS = millisecondsInMinute;

// The setting belongs to the phone, like its biometrics, so it does not sync and it outlives a sign-out.
const SETTING_ENTRY = { table: 'device', key: 'isAppLockEnabled' };

/** `background`: the app was unlocked when it left the foreground, and may have to lock when it returns. */
type AppLockStatus = 'loading' | 'disabled' | 'unlocked' | 'background' | 'locked';

/** The optional lock. It engages on launch and after `BACKGROUND_TIMEOUT_MS` in the background. */
export class AppLock {
  private status: AppLockStatus = 'loading';
  private backgroundStartMs = 0;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Pick<Device, 'authenticateOwner' | 'clock' | 'localStore'>) {}

  readonly getStatus = (): AppLockStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async loadSetting(): Promise<void> {
    try {
      const setting = await this.device.localStore.getValue(SETTING_ENTRY.table, SETTING_ENTRY.key);
      this.setStatus(setting ? 'locked' : 'disabled');
    } catch {
      // An unreadable setting may be an enabled one.
      this.setStatus('locked');
    }
  }

  /** Enables the lock only after a successful prompt, which proves that the user will be able to unlock. */
  async enableLock(promptMessage: string): Promise<AuthenticationResult> {
    const result = await this.device.authenticateOwner(promptMessage);
    if (result === 'authenticated') {
      await this.device.localStore.commitWrites([{ ...SETTING_ENTRY, value: 'true' }]);
      this.setStatus('unlocked');
    }
    return result;
  }

  /** Shows no prompt, so that a user whose prompt is broken can sign in by password and then disable the lock. */
  async disableLock(): Promise<void> {
    await this.device.localStore.commitWrites([{ ...SETTING_ENTRY, value: undefined }]);
    this.setStatus('disabled');
  }

  async requestUnlock(promptMessage: string): Promise<AuthenticationResult> {
    const result = await this.device.authenticateOwner(promptMessage);
    // Removing the phone's passcode requires that passcode, and leaves nothing to prompt for.
    if (result === 'authenticated' || result === 'noScreenLock') {
      this.releaseLock();
    }
    return result;
  }

  /** Unlocks without a prompt. */
  releaseLock(): void {
    if (this.status === 'locked') {
      this.setStatus('unlocked');
    }
  }

  handleBackground(): void {
    if (this.status === 'unlocked') {
      this.backgroundStartMs = this.device.clock.now().getTime();
      this.setStatus('background');
    }
  }

  handleForeground(): void {
    if (this.status === 'background') {
      const elapsedMs = this.device.clock.now().getTime() - this.backgroundStartMs;
      // A negative duration means that the phone's clock was set back.
      this.setStatus(elapsedMs >= 0 && elapsedMs < BACKGROUND_TIMEOUT_MS ? 'unlocked' : 'locked');
    }
  }

  private setStatus(status: AppLockStatus): void {
    this.status = status;
    this.listeners.forEach(listener => listener());
  }
}
