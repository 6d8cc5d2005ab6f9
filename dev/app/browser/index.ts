import type { Device } from '@furasira/app/src/device';
import { TextInput } from 'react-native';
import { fakeBilling } from '../fake-billing';
import { backgroundLocation } from './background-location';
import { biometrics } from './biometrics';
import { calls } from './calls';
import { files } from './files';
import { maps } from './maps';
import { notifier } from './notifier';
import { secureStore } from './secure-store';
import { speech } from './speech';

export const browserDevice: Device = {
  backgroundLocation,
  biometrics,
  calls,
  files,
  maps,
  notifier,
  secureStore,
  speech,
  billing: fakeBilling,
  SheetTextInput: TextInput,
};
