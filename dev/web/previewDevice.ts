import type { Device } from '../../src/device/device';
import { API_URL } from './previewControls';
import { browserPhotos } from './standIns/browserPhotos';
import { browserSecrets } from './standIns/browserSecrets';
import { browserSharing } from './standIns/browserSharing';
import { browserTelephony } from './standIns/browserTelephony';
import { confirmOwner } from './standIns/confirmOwner';
import { openIndexedDbFileCache } from './standIns/indexedDbFileCache';
import { openIndexedDbStore } from './standIns/indexedDbStore';
import { previewClock } from './standIns/previewClock';
import { PreviewDatePicker } from './standIns/PreviewDatePicker';
import { createPreviewHttp, previewConnectivity } from './standIns/previewNetwork';
import { createPreviewNotifier } from './standIns/previewNotifier';
import { PreviewWebView } from './standIns/PreviewWebView';
import { requestWakeLock } from './standIns/wakeLock';

export async function createPreviewDevice(): Promise<Device> {
  const http = createPreviewHttp(API_URL);
  return {
    apiUrl: API_URL,
    // A browser follows the system's time zone by itself.
    applyTimeZoneChange: () => Promise.resolve(),
    authenticateOwner: confirmOwner,
    clock: previewClock,
    connectivity: previewConnectivity,
    DatePicker: PreviewDatePicker,
    fileCache: await openIndexedDbFileCache(http),
    http,
    keepScreenAwake: requestWakeLock,
    localStore: await openIndexedDbStore(),
    notifier: createPreviewNotifier(),
    photos: browserPhotos,
    secrets: browserSecrets,
    sharing: browserSharing,
    telephony: browserTelephony,
    WebView: PreviewWebView,
  };
}
