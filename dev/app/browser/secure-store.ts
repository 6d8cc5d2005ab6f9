import type { SecureStore } from '@furasira/app/src/device/secure-store';

/** Session storage, so that each browser tab is a phone of its own. */
export const secureStore: SecureStore = {
  read: (name) => Promise.resolve(sessionStorage.getItem(name)),
  write: (name, value) => Promise.resolve(sessionStorage.setItem(name, value)),
  remove: (name) => Promise.resolve(sessionStorage.removeItem(name)),
};
