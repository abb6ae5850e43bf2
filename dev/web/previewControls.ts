import axios from 'axios';

import type { ControlState } from '../controlState';

export type NotificationMode = 'allowed' | 'inexact' | 'denied';

interface PreviewControls extends ControlState {
  fontScale: number;
  isCameraDenied: boolean;
  isOffline: boolean;
  isWebPageFailing: boolean;
  notificationMode: NotificationMode;
}

const STORAGE_KEY = 'previewControls';
const DEFAULT_CONTROLS: PreviewControls = {
  clockOffsetMs: 0,
  failureMode: 'none',
  fontScale: 1,
  isCameraDenied: false,
  isOffline: false,
  isWebPageFailing: false,
  notificationMode: 'allowed',
};

export const API_URL = new URLSearchParams(location.search).get('api') ?? 'http://127.0.0.1:4000';

/** The controls live in localStorage, which the panel and the app's frame share. */
export function getControls(): PreviewControls {
  return {
    ...DEFAULT_CONTROLS,
    ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<PreviewControls>),
  };
}

export function subscribeToControls(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

function storeControls(changes: Partial<PreviewControls>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getControls(), ...changes }));
  // The browser sends `storage` events only to other frames.
  window.dispatchEvent(new Event('storage'));
}

export async function updateControls(changes: Partial<PreviewControls>): Promise<void> {
  await axios.put(`${API_URL}/dev/controls`, { ...getControls(), ...changes });
  storeControls(changes);
}

/** Adopts the dev server's clock and failure mode. Keeps the stored ones while that server is down. */
export async function loadControls(): Promise<void> {
  const response = await axios.get<ControlState>(`${API_URL}/dev/controls`).catch(() => undefined);
  storeControls(response?.data ?? {});
}
