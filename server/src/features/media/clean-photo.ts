import { LIMITS } from '@furasira/contract/rules/limits';
import type { Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal';

const LONGEST_SIDE = 2400;
const THUMBNAIL_SIDE = 240;

function checkSize({ width, height }: { width: number; height: number }): void {
  if (width * height > LIMITS.photoMegapixels * 1_000_000) {
    throw new Refusal('photo_too_large', { limit: LIMITS.photoMegapixels });
  }
}

// The codecs load on first use, so a process that takes no photo never holds their memory.
async function decode(bytes: Buffer, mime: string): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const image = sharp(bytes, { limitInputPixels: false });
  checkSize(await image.metadata());
  if (mime !== 'image/heic' && mime !== 'image/heif') return image.autoOrient();

  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** An upright JPEG without metadata, and its thumbnail. */
export async function cleanPhoto(bytes: Buffer, mime: string): Promise<{ full: Buffer; thumbnail: Buffer }> {
  try {
    const image = (await decode(bytes, mime)).flatten({ background: 'white' });
    const encode = (side: number, quality: number): Promise<Buffer> =>
      image
        .clone()
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality })
        .toBuffer();
    return { full: await encode(LONGEST_SIDE, 85), thumbnail: await encode(THUMBNAIL_SIDE, 65) };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('file_unreadable');
  }
}
