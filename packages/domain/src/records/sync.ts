import type { Account } from '../account/account';

export interface RecordChange {
  collection: string;
  key: string;
  /** Null for a deleted record. */
  value: unknown;
}

/** The reply of `GET /sync`. */
export interface SyncPage {
  account: Account;
  /** Changes whenever any content changes. */
  contentVersion: string;
  /** The cursor that `GET /findings` ends on, so that an unchanged wallet needs no request. */
  walletRevision: string;
  items: RecordChange[];
  cursor: string;
  hasMore: boolean;
}
