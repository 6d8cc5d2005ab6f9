import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStore } from '../secure-store';

// The courier's background task reads the token while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  read: (name) => getItemAsync(name, options),
  write: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options),
};
