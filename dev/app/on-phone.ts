import { nativeDevice } from '@furasira/app/src/device/native';
import { startApp } from '@furasira/app/src/start-app';
import { fakeBilling } from './fake-billing';

startApp({ ...nativeDevice, billing: fakeBilling }, process.env.EXPO_PUBLIC_API_URL);
