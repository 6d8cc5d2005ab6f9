import { LIMITS } from '@furasira/contract/rules/limits';
import pLimit from 'p-limit';
import type { Sharp, SharpOptions } from 'sharp';
import { Refusal } from '../../platform/refusal';

const LONGEST_SIDE = 2400;
const THUMBNAIL_SIDE = 240;
/** Beyond any panorama. A strip a million pixels wide takes over a gigabyte to shrink. */
const LONGEST_SIDE_TAKEN = 20_000;

interface CleanPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

const inTurn = pLimit(1);

// The codecs load on first use, so a process that takes no photo never holds their memory.
async function open(bytes: Buffer | Uint8ClampedArray, options?: SharpOptions): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, { ...options, limitInputPixels: false });
}

async function decode(bytes: Buffer, mime: string): Promise<Sharp> {
  if (mime !== 'image/heic' && mime !== 'image/heif') return open(bytes, { autoOrient: true });
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return open(data, { raw: { width, height, channels: 4 } });
}

function encode(image: Sharp, side: number, quality: number): Promise<Buffer> {
  return image
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer();
}

async function convert(bytes: Buffer, mime: string): Promise<CleanPhoto> {
  const full = await encode(await decode(bytes, mime), LONGEST_SIDE, 85);
  return { full, thumbnail: await encode(await open(full), THUMBNAIL_SIDE, 65) };
}

/** An upright JPEG without metadata, and its thumbnail. */
export async function cleanPhoto(bytes: Buffer, mime: string): Promise<CleanPhoto> {
  try {
    const { width, height } = await (await open(bytes)).metadata();
    const longestSide = Math.max(width, height);
    if (width * height > LIMITS.photoMegapixels * 1_000_000 || longestSide > LONGEST_SIDE_TAKEN)
      throw new Refusal('photo_too_large', { limit: LIMITS.photoMegapixels });
    // A photo that the app has not shrunk can take hundreds of megabytes to decode. The others never wait for it.
    return await (longestSide > LONGEST_SIDE ? inTurn(convert, bytes, mime) : convert(bytes, mime));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
