/* eslint-disable @typescript-eslint/no-require-imports -- so that launching evaluates neither WebRTC nor the map */
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Device } from '../index';
import { backgroundLocation } from './background-location';
import { biometrics } from './biometrics';
import { files } from './files';
import { notifier } from './notifier';
import { secureStore } from './secure-store';
import { speech } from './speech';

/** No `billing`: it needs a store's library, and the Subscription screen says that buying is unavailable. */
export const nativeDevice: Device = {
  backgroundLocation,
  biometrics,
  files,
  notifier,
  secureStore,
  speech,
  SheetTextInput: BottomSheetTextInput,
  get calls() {
    return (require('./calls') as Pick<Device, 'calls'>).calls;
  },
  get maps() {
    return (require('./maps') as Pick<Device, 'maps'>).maps;
  },
};
