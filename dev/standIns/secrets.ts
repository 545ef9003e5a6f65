import type { Secrets } from '@/services/device/device';

export const secrets: Secrets = {
  read: async (key) => localStorage.getItem(`secret.${key}`),
  write: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  remove: async (key) => localStorage.removeItem(`secret.${key}`),
};
