import NetInfo from '@react-native-community/netinfo';
import axios, { type AxiosInstance } from 'axios';
import Config from 'react-native-config';

import type { Connectivity } from '../device/device';

/** The release builds of both platforms fail unless this setting is an https URL. */
export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy .env.example to .env and rebuild the native app.');
  }
  return Config.API_URL.trim().replace(/\/+$/, '');
}

export function createPhoneHttp(baseURL: string): AxiosInstance {
  // The platform's HTTP cache is not encrypted, so no response may be stored in it.
  return axios.create({ baseURL, headers: { 'Cache-Control': 'no-store' } });
}

export function createPhoneConnectivity(): Connectivity {
  // By default NetInfo polls a Google server. A failed request to our own backend gives the same information.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isOnline = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    // Null means unknown, in which case a request is worth attempting.
    isOnline = isConnected ?? true;
    listeners.forEach(listener => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
