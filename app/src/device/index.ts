import { createContext, use, type ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { BackgroundLocation } from './background-location';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Calls } from './calls';
import type { Files } from './files';
import type { Maps } from './maps';
import type { Notifier } from './notifier';
import type { SecureStore } from './secure-store';
import type { Speech } from './speech';

/** What only a phone has. The entry point hands it in; an optional part may be absent from a build. */
export interface Device {
  secureStore: SecureStore;
  biometrics: Biometrics;
  notifier: Notifier;
  speech: Speech;
  backgroundLocation: BackgroundLocation;
  calls: Calls;
  files: Files;
  SheetTextInput: ComponentType<TextInputProps>;
  maps?: Maps;
  billing?: Billing;
}

export const DeviceContext = createContext<Device | undefined>(undefined);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs <App device>');
  return device;
}
