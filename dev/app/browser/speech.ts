export { speech } from '@furasira/app/src/device/native/speech';
