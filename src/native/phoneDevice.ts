import type Realm from 'realm';

import { systemClock } from '../device/clock';
import type { Device } from '../device/device';
import { applyTimeZoneChange } from './applyTimeZoneChange';
import { authenticateOwner } from './authenticateOwner';
import { keepScreenAwake } from './keepScreenAwake';
import { keychainSecrets } from './keychainSecrets';
import { notifeeNotifier } from './notifeeNotifier';
import { PhoneDatePicker } from './PhoneDatePicker';
import { createPhoneFileCache } from './phoneFileCache';
import { createPhoneConnectivity, createPhoneHttp, getApiUrl } from './phoneNetwork';
import { createPhonePhotos } from './phonePhotos';
import { createPhoneSharing } from './phoneSharing';
import { phoneTelephony } from './phoneTelephony';
import { PhoneWebView } from './PhoneWebView';
import { createRealmStore } from './realmStore';

export function createPhoneDevice(realm: Realm): Device {
  const apiUrl = getApiUrl();
  return {
    apiUrl,
    applyTimeZoneChange,
    authenticateOwner,
    clock: systemClock,
    connectivity: createPhoneConnectivity(),
    DatePicker: PhoneDatePicker,
    fileCache: createPhoneFileCache(),
    http: createPhoneHttp(apiUrl),
    keepScreenAwake,
    localStore: createRealmStore(realm),
    notifier: notifeeNotifier,
    photos: createPhonePhotos(),
    secrets: keychainSecrets,
    sharing: createPhoneSharing(),
    telephony: phoneTelephony,
    WebView: PhoneWebView,
  };
}
