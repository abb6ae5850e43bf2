import type { SecretStore } from '../../../src/device/device';

export const browserSecrets: SecretStore = {
  getSecret: async name => localStorage.getItem(`secret:${name}`) ?? undefined,
  setSecret: async (name, value) => localStorage.setItem(`secret:${name}`, value),
  deleteSecret: async name => localStorage.removeItem(`secret:${name}`),
};
