import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { Device } from '../index';
import { backgroundLocation } from './background-location';
import { biometrics } from './biometrics';
import { calls } from './calls';
import { files } from './files';
import { maps } from './maps';
import { notifier } from './notifier';
import { secureStore } from './secure-store';
import { speech } from './speech';

/** No `billing`: it needs a store's library, and the Subscription screen says that buying is unavailable. */
export const nativeDevice: Device = {
  backgroundLocation,
  biometrics,
  calls,
  files,
  maps,
  notifier,
  secureStore,
  speech,
  SheetTextInput: BottomSheetTextInput,
};
