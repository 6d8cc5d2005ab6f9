import { Image } from 'expo-image';
import type { Device } from './index';
import { SECRET_NAMES } from './secure-store';

/** Phones are shared: each part is cleared even if another fails. */
export async function forgetAccount({
  secureStore,
  files,
  notifier,
  backgroundLocation,
  speech,
}: Device): Promise<void> {
  speech.hush();
  await Promise.allSettled([
    ...SECRET_NAMES.map((name) => secureStore.remove(name)),
    files.clear(),
    notifier.clear(),
    backgroundLocation.stop(),
    Image.clearMemoryCache(),
  ]);
}
