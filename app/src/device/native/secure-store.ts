import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { Platform } from 'react-native';
import { SECRET_NAMES, type SecureStore } from '../secure-store';

// The courier's background task reads the token while the phone is locked.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain outlives the app, so whoever installed it next on this phone would be signed in. */
async function forgetEarlierInstall(): Promise<void> {
  if (await AsyncStorage.getItem('installed')) return;
  await Promise.all(SECRET_NAMES.map((name) => deleteItemAsync(name, options)));
  await AsyncStorage.setItem('installed', 'true');
}

export const secureStore: SecureStore = {
  async read(name) {
    if (Platform.OS === 'ios') await forgetEarlierInstall();
    return getItemAsync(name, options);
  },
  write: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options),
};
