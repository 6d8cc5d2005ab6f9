import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'gallery';

export type PickedPhoto =
  { outcome: 'picked'; uri: string } | { outcome: 'cancelled' | 'denied' | 'unreadable' };

// Three pages of this size and the rest of an order stay under 450 kB on the wire.
const PHOTO_BYTES = 100_000;

const ENCODINGS = [
  { side: 1600, compress: 0.75 },
  { side: 1600, compress: 0.5 },
  { side: 1280, compress: 0.45 },
  { side: 1024, compress: 0.35 },
];

/** The sharpest encoding that fits, or else the smallest that a pharmacist can still read. */
async function shrink({ uri, width, height }: ImagePickerAsset): Promise<string> {
  let smallest = uri;
  for (const { side, compress } of ENCODINGS) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
    const image = await context.renderAsync();
    const { uri: saved, base64 = '' } = await image.saveAsync({
      format: SaveFormat.WEBP,
      compress,
      base64: true,
    });
    image.release();
    context.release();
    smallest = saved;
    if (base64.length * 0.75 <= PHOTO_BYTES) break;
  }
  return smallest;
}

async function photoFrom(picking: ReturnType<typeof getPendingResultAsync>): Promise<PickedPhoto> {
  try {
    const result = await picking;
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? { outcome: 'picked', uri: await shrink(asset) } : { outcome: 'cancelled' };
  } catch {
    return { outcome: 'unreadable' };
  }
}

/** One photo, shrunk for a weak network. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  if (source === 'gallery') return photoFrom(launchImageLibraryAsync());
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? photoFrom(launchCameraAsync()) : { outcome: 'denied' };
}

/** The photo that was being taken when Android killed the app to give the camera its memory. */
export function recoverPhoto(): Promise<PickedPhoto> {
  return photoFrom(getPendingResultAsync());
}
