import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);
const CHANNELS = 4;

/** Most tiles are all land or all water, and choosing a palette is the slow part. */
const plainTiles = new Map<number, Buffer>();

export async function renderPng(svg: string): Promise<Buffer> {
  const { pixels, width, height } = await renderAsync(svg, {
    font: { loadSystemFonts: false, fontFiles: [FONT_FILE] },
  });
  const plain = pixels.subarray(CHANNELS).equals(pixels.subarray(0, -CHANNELS));
  const firstColour = pixels.readUInt32BE();
  const known = plain && plainTiles.get(firstColour);
  if (known) return known;

  const png = await sharp(pixels, { raw: { width, height, channels: CHANNELS } })
    .png({ palette: true, quality: 90, dither: 0, effort: 3, compressionLevel: 9 })
    .toBuffer();
  if (plain) plainTiles.set(firstColour, png);
  return png;
}
