import axios from 'axios';

import type { Device, SecretStore } from '../../src/device/device';
import type { CachedFile, FileCache } from '../../src/device/fileCache';
import { createMemoryLocalStore } from './memoryLocalStore';
import { RecordingNotifier } from './recordingNotifier';

function createMemorySecrets(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    getSecret: async name => secrets.get(name),
    setSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async name => void secrets.delete(name),
  };
}

export const MEMORY_FILE_SIZE_BYTES = 100;

export function createMemoryFileCache(): FileCache {
  const files = new Map<string, CachedFile>();
  return {
    listFiles: async () => [...files.values()],
    downloadFile: async (_url, name) =>
      files.set(name, { name, uri: `file:///${name}`, sizeBytes: MEMORY_FILE_SIZE_BYTES }).get(name),
    deleteFile: async name => void files.delete(name),
  };
}

/** The device parts that sessions and sync use, connected to `server`. Set `isOffline` for airplane mode. */
export function createMemoryDevice(server: {
  url: string;
  clock: { now(): Date };
}): Device & { isOffline: boolean } {
  const subscribe = () => () => undefined;
  const device = {
    isOffline: false,
    apiUrl: server.url,
    clock: { now: () => server.clock.now(), subscribe },
    connectivity: { isOnline: () => !device.isOffline, subscribe },
    fileCache: createMemoryFileCache(),
    http: axios.create({ baseURL: server.url, proxy: false }),
    localStore: createMemoryLocalStore(),
    notifier: new RecordingNotifier(),
    secrets: createMemorySecrets(),
  };
  device.http.interceptors.request.use(config => {
    if (device.isOffline) {
      throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
  return device;
}
