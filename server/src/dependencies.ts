import type { Mailer } from './mailer';
import type { Settings } from './settings';
import type { Stores } from './stores';

export interface Clock {
  now(): Date;
}

/** Everything that an entry point hands to the server. */
export interface Dependencies {
  stores: Stores;
  clock: Clock;
  mailer: Mailer;
  settings: Settings;
}
