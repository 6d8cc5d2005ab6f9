import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { secureStore } from '../src/device/native/secure-store';

test('on iOS, whose keychain outlives the app, installing it again brings no account back', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await secureStore.read('token');
  await secureStore.write('token', 'awa');
  expect(await secureStore.read('token')).toBe('awa');

  await AsyncStorage.clear();
  expect(await secureStore.read('token')).toBeNull();
});
