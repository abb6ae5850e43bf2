import type { AxiosInstance } from 'axios';

import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { FileCache } from './fileCache';
import type { LocalStore } from './localStore';
import type { Notifier } from './notifier';
import type { AuthenticateOwner } from './ownerAuthentication';
import type { Photos } from './photos';
import type { Sharing } from './sharing';
import type { Telephony } from './telephony';
import type { WebView } from './webView';

export interface SecretStore {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
}

/** Everything that an entry point hands to the app. */
export interface Device {
  /** The backend's address, without a trailing slash. */
  apiUrl: string;
  /** Makes `Date` follow the system's time zone if that has changed, which may reload the app. */
  applyTimeZoneChange(): Promise<void>;
  authenticateOwner: AuthenticateOwner;
  clock: Clock;
  connectivity: Connectivity;
  DatePicker: DatePicker;
  fileCache: FileCache;
  /** Has `apiUrl` as its base URL. */
  http: AxiosInstance;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  localStore: LocalStore;
  notifier: Notifier;
  photos: Photos;
  secrets: SecretStore;
  sharing: Sharing;
  telephony: Telephony;
  WebView: WebView;
}
