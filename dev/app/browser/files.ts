import type { Files } from '@furasira/app/src/device/files';

export const files: Files = { clear: () => Promise.resolve() };
