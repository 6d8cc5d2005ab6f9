// Each library's own mock where it ships one.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues };
});
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [],
  stop: async () => undefined,
  speak: jest.fn(),
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { isRecognitionAvailable: () => false },
}));
jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (name) => secrets.get(name) ?? null,
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});
