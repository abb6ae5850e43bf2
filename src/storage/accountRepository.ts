import {
  applyProfileEdit,
  getNextTimestamp,
  PROFILE_LIST_FIELDS,
  type Account,
  type Profile,
  type ProfileEdit,
} from '@sorrel/domain';
import max from 'lodash/max';
import pick from 'lodash/pick';

import type { Clock } from '../device/clock';
import type { Outbox } from './outbox';
import type { ChangeListener, UserTables } from './userTables';

const ACCOUNT_ENTRY = { table: 'state', key: 'account' };

/** The account as screens see it: queued profile changes laid over what the server last said. */
export class AccountRepository {
  private cachedAccount: Account | null = null;

  constructor(
    private readonly tables: UserTables,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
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
    for (const edit of this.listQueuedEdits()) {
      profile = applyProfileEdit(profile, edit).profile;
    }
    return { ...this.cachedAccount, profile };
  }

  /** What the server last said. The reference changes with each `cacheAccount`. */
  getCachedAccount(): Account | null {
    return this.cachedAccount;
  }

  /** A form passes the `baseProfile` that it opened with, because a sync can change the profile meanwhile. */
  updateProfile(changes: Partial<Profile>, baseProfile = this.getAccount()?.profile): Promise<void> {
    const previous = pick(baseProfile, PROFILE_LIST_FIELDS);
    const editedAt = getNextTimestamp(this.clock.now(), this.getLatestEditedAt());
    return this.outbox.appendWrite({ kind: 'profile', changes: { ...changes, previous, editedAt } });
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

  /** Call while the confirmed edit is still queued, so that the next edit is stamped after it. */
  cacheEditedProfile(profile: Profile): Promise<void> {
    return this.cacheAccountFields({ profile, profileEditedAt: this.getLatestEditedAt() });
  }

  private listQueuedEdits(): ProfileEdit[] {
    return this.outbox
      .listEntries()
      .flatMap(({ write }) => (write.kind === 'profile' ? [write.changes] : []));
  }

  private getLatestEditedAt(): string | undefined {
    return max([this.cachedAccount?.profileEditedAt, ...this.listQueuedEdits().map(edit => edit.editedAt)]);
  }
}
