import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from '../biometrics';

export const biometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),

  async confirm({ prompt, cancel }) {
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      // Whoever borrows a phone knows its passcode, so the way round the sensor is our own PIN.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
