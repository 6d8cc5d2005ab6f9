import sharp from 'sharp';
import { percentile } from '../percentile';
import type { Box } from './box';

/** Grey levels, row by row. */
export interface Picture {
  pixels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

const LONGEST_SIDE = 2000;
const PAPER = 235;
const LIGHTING_SIDE = 320;
const LIGHTING_WINDOW = 9;

/** The photo in grey with its lighting divided out, so that paper in shadow is as white as the rest. */
export async function evenlyLit(photo: Buffer): Promise<Picture> {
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
  return { pixels, width, height };
}

function greyAt({ pixels, width, height }: Picture, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return PAPER;
  const left = Math.floor(x);
  const top = Math.floor(y);
  const at = top * width + left;
  const right = x - left;
  const above = (pixels[at] ?? 0) * (1 - right) + (pixels[at + 1] ?? 0) * right;
  const below = (pixels[at + width] ?? 0) * (1 - right) + (pixels[at + width + 1] ?? 0) * right;
  return above + (below - above) * (y - top);
}

/** What lies in the box, level and at the given size. `slant` stands leaning letters up. */
export function cut(picture: Picture, box: Box, width: number, height: number, slant = 0): Picture {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Several samples a pixel keep thin strokes from vanishing when the picture shrinks.
  const samples = Math.max(1, Math.round(box.height / height + 0.2));
  const pixels = new Uint8ClampedArray(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let down = 0.5; down < samples; down++) {
        const across = ((row + down / samples) / height - 0.5) * box.height;
        for (let right = 0.5; right < samples; right++) {
          const along = ((column + right / samples) / width - 0.5) * box.width - slant * across;
          sum += greyAt(
            picture,
            box.x + along * cos - across * sin - 0.5,
            box.y + along * sin + across * cos - 0.5,
          );
        }
      }
      pixels[row * width + column] = sum / samples ** 2;
    }
  }
  return { pixels, width, height };
}

const FAINTEST_INK = 40;

/** Makes the ink black and the paper white. */
export function stretchContrast(picture: Picture): Picture {
  const paper = percentile(picture.pixels, 0.7);
  const ink = Math.min(percentile(picture.pixels, 0.01), paper - FAINTEST_INK);
  return {
    ...picture,
    pixels: new Uint8ClampedArray(picture.pixels).map((grey) => (255 * (grey - ink)) / (paper - ink)),
  };
}
