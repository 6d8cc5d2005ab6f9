import { percentile } from './percentile';

const SIDE = 800;
const DARKEST_PAPER = 60;
/** How much a light blur changes the sharpest strokes, on white paper. Legible photos show twice this. */
const SOFTEST_EDGE = 20;

/** Whether a photo is worth taking again, from its grey levels alone: no text is read. */
export async function judgePhoto(bytes: Buffer): Promise<'good' | 'dark' | 'blurred'> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(bytes)
    .resize(SIDE, SIDE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const paper = percentile(data, 0.95);
  if (paper < DARKEST_PAPER) return 'dark';
  const softened = await sharp(data, { raw: info }).blur(1.5).greyscale().raw().toBuffer();
  const detail = data.map((grey, at) => Math.abs(grey - (softened[at] ?? 0)));
  return (255 * percentile(detail, 0.999)) / paper < SOFTEST_EDGE ? 'blurred' : 'good';
}
