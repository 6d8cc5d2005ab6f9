import sharp from 'sharp';
import { percentile } from '../percentile';
import type { Box } from './box';
import { cut, greyAt, PAPER, type Picture } from './picture';

interface LitPicture extends Picture {
  /** How light each point would be with nothing written on it. */
  lighting: Picture;
}

const LONGEST_SIDE = 2000;
const LIGHTING_SIDE = 320;
const LIGHTING_WINDOW = 9;
const SHEET_EDGE_CONTRAST = 1.22;

/** The photo in grey with its lighting divided out, so that paper in shadow is as white as the rest. */
export async function evenlyLit(photo: Buffer): Promise<LitPicture> {
  sharp.cache(false);
  const { data, info } = await sharp(photo)
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const small = await sharp(data, { raw: info })
    .resize(LIGHTING_SIDE, LIGHTING_SIDE, { fit: 'inside' })
    .median(LIGHTING_WINDOW)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lighting = await sharp(small.data, { raw: small.info })
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .greyscale()
    .raw()
    .toBuffer();
  const pixels = new Uint8ClampedArray(data.length);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = (PAPER * ((data[at] ?? 0) + 1)) / ((lighting[at] ?? 0) + 1);
  }
  return { pixels, width, height, lighting: { pixels: new Uint8ClampedArray(lighting), width, height } };
}

/** Nothing on paper is much lighter than the paper, whereas a cloth's pattern often outshines its ground. */
export function liesOnPaper(picture: Picture, box: Box): boolean {
  const rows = 12;
  const { pixels } = cut(picture, box, Math.ceil((rows * box.width) / box.height), rows);
  return percentile(pixels, 0.92) < 1.25 * PAPER;
}

/** Whether the way from one box to just past another crosses no edge. A shadow falls more softly than a sheet ends. */
export function onSameSheet({ lighting }: LitPicture, from: Box, to: Box): boolean {
  const step = (1.5 * Math.max(lighting.width, lighting.height)) / LIGHTING_SIDE;
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  const levels = Array.from({ length: (distance + to.width / 2) / step + 4 }, (_, index) => {
    const share = (index * step) / distance;
    return greyAt(lighting, from.x + share * (to.x - from.x), from.y + share * (to.y - from.y));
  });
  return levels.every((level, index) => {
    const next = levels[index + 1] ?? level;
    return Math.max(level, next) < SHEET_EDGE_CONTRAST * Math.min(level, next);
  });
}
