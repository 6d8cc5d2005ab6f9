import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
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

const LONGEST_SIDE = 1600;
const ENCODINGS = [
  { side: LONGEST_SIDE, compress: 0.75 },
  { side: LONGEST_SIDE, compress: 0.5 },
  { side: 1280, compress: 0.45 },
  { side: 1024, compress: 0.35 },
];

function fitted(
  source: string | ImageRef,
  { width, height }: Pick<ImageRef, 'width' | 'height'>,
  side: number,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  if (Math.max(width, height) > side) context.resize(width > height ? { width: side } : { height: side });
  return context.renderAsync().finally(() => context.release());
}

/** The sharpest encoding that fits, or else the smallest that a pharmacist can still read. */
async function shrink(asset: ImagePickerAsset): Promise<string> {
  // The camera's own picture takes tens of megabytes to decode, so that is done once.
  const page = await fitted(asset.uri, asset, LONGEST_SIDE);
  let smallest = asset.uri;
  for (const { side, compress } of ENCODINGS) {
    const image = side < LONGEST_SIDE ? await fitted(page, page, side) : page;
    const { uri, base64 = '' } = await image.saveAsync({ format: SaveFormat.WEBP, compress, base64: true });
    if (image !== page) image.release();
    smallest = uri;
    if (base64.length * 0.75 <= PHOTO_BYTES) break;
  }
  page.release();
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
