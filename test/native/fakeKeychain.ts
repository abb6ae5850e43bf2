import { jest } from '@jest/globals';

export const keychainEntries = new Map<string, string>();

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' };
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = jest.fn(
  async ({ service }) => keychainEntries.has(service) && { service, password: keychainEntries.get(service) },
);

export const setGenericPassword = jest.fn(async (_username, password, { service }) => {
  keychainEntries.set(service, password);
  return { service };
});

export const resetGenericPassword = jest.fn(async ({ service }) => keychainEntries.delete(service));
