import axios, { AxiosError, type AxiosInstance } from 'axios';

import type { Connectivity } from '../../../src/device/device';
import { getControls } from '../previewControls';

export const previewConnectivity: Connectivity = {
  isOnline: () => navigator.onLine && !getControls().isOffline,
  subscribe(listener) {
    let wasOnline = previewConnectivity.isOnline();
    // Every control fires `storage`, and the app retries failed downloads when it is notified.
    function notifyIfChanged(): void {
      if (previewConnectivity.isOnline() !== wasOnline) {
        wasOnline = !wasOnline;
        listener();
      }
    }
    const controller = new AbortController();
    for (const eventName of ['online', 'offline', 'storage']) {
      window.addEventListener(eventName, notifyIfChanged, { signal: controller.signal });
    }
    return () => controller.abort();
  },
};

/** Its requests fail as in airplane mode while the Offline control is on. */
export function createPreviewHttp(baseURL: string): AxiosInstance {
  const http = axios.create({ baseURL });
  http.interceptors.request.use(config => {
    if (!previewConnectivity.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return http;
}
