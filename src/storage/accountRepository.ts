import { rebaseProfileEdit, type Account, type Profile } from '@sorrel/domain';

import type { Outbox } from './outbox';
import type { ChangeListener, UserTables } from './userTables';

const ACCOUNT_ENTRY = { table: 'state', key: 'account' };

/** The account as screens see it: queued profile changes laid over what the server last said. */
export class AccountRepository {
  private cachedAccount: Account | null = null;

  constructor(
    private readonly tables: UserTables,
    private readonly outbox: Outbox,
    private readonly onChange: ChangeListener,
  ) {}

  async loadAccount(): Promise<void> {
    this.cachedAccount =
      (await this.tables.getValue<Account>(ACCOUNT_ENTRY.table, ACCOUNT_ENTRY.key)) ?? null;
  }

  /** Null until the first sync on this device. */
  getAccount(): Account | null {
    if (!this.cachedAccount?.profile) {
      return this.cachedAccount;
    }
    let { profile } = this.cachedAccount;
    for (const { write } of this.outbox.listEntries()) {
      if (write.kind === 'profile') {
        profile = { ...profile, ...rebaseProfileEdit(write, profile) };
      }
    }
    return { ...this.cachedAccount, profile };
  }

  /** What the server last said. The reference changes with each `cacheAccount`. */
  getCachedAccount(): Account | null {
    return this.cachedAccount;
  }

  /** A form passes the `baseProfile` that it opened with, because a sync can change the profile meanwhile. */
  updateProfile(changes: Partial<Profile>, baseProfile = this.getAccount()?.profile): Promise<void> {
    return this.outbox.appendWrite({ kind: 'profile', changes, baseProfile });
  }

  async cacheAccount(account: Account): Promise<void> {
    this.cachedAccount = account;
    await this.tables.commitWrites([{ ...ACCOUNT_ENTRY, value: account }]);
    this.onChange(['account']);
  }

  /** Caches a licence or profile that the server has just returned. */
  async cacheAccountFields(fields: Partial<Account>): Promise<void> {
    if (this.cachedAccount) {
      await this.cacheAccount({ ...this.cachedAccount, ...fields });
    }
  }
}
