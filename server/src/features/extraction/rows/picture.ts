import { percentile } from '../percentile';
import type { Box } from './box';

/** Grey levels, row by row. */
export interface Picture {
  pixels: Uint8ClampedArray;
  width: number;
  height: number;
}

/** The grey of evenly lit paper. */
export const PAPER = 200;
const FAINTEST_INK = 30;

export function greyAt({ pixels, width, height }: Picture, x: number, y: number): number {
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
  const cos = Math.cos(box.angle);
  const sin = Math.sin(box.angle);
  // Several samples a pixel keep thin strokes from vanishing when the picture shrinks.
  const samples = Math.max(1, Math.round(box.height / height - 0.2));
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

/** Makes the ink black and the paper white. */
export function stretchContrast(picture: Picture): Picture {
  const paper = percentile(picture.pixels, 0.7);
  const ink = Math.min(percentile(picture.pixels, 0.01), paper - FAINTEST_INK);
  const stretched = Uint8ClampedArray.from(
    { length: 256 },
    (_, grey) => (255 * (grey - ink)) / (paper - ink),
  );
  return { ...picture, pixels: picture.pixels.map((grey) => stretched[grey] ?? 0) };
}
