import { nativeDevice } from './src/device/native';
import { startApp } from './src/start-app';

startApp(nativeDevice, process.env.EXPO_PUBLIC_API_URL);
