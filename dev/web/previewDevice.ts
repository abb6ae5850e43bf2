import type { Device } from '../../src/device/device';
import { API_URL } from './previewControls';
import { browserSecrets } from './standIns/browserSecrets';
import { browserSharing } from './standIns/browserSharing';
import { confirmOwner } from './standIns/confirmOwner';
import { openIndexedDbFileCache } from './standIns/indexedDbFileCache';
import { openIndexedDbStore } from './standIns/indexedDbStore';
import { previewClock } from './standIns/previewClock';
import { createPreviewHttp, previewConnectivity } from './standIns/previewNetwork';
import { requestWakeLock } from './standIns/wakeLock';

export async function createPreviewDevice(): Promise<Device> {
  const http = createPreviewHttp(API_URL);
  return {
    apiUrl: API_URL,
    authenticateOwner: confirmOwner,
    clock: previewClock,
    connectivity: previewConnectivity,
    fileCache: await openIndexedDbFileCache(http),
    http,
    keepScreenAwake: requestWakeLock,
    localStore: await openIndexedDbStore(),
    secrets: browserSecrets,
    sharing: browserSharing,
  };
}
