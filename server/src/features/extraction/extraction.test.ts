import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { readStarterRows } from '../catalogue/starter-catalogue';
import { createExtractor } from './create-extractor';
import { judgePhoto } from './photo-quality';

const sample = (name: string) =>
  readFile(new URL(`../../../../dev/public/samples/${name}.jpg`, import.meta.url));
const [printed, handwritten, shadowed] = await Promise.all(
  ['printed', 'handwritten', 'shadowed'].map(sample),
);
const blank = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();
const catalogue = await readStarterRows();

describe('the extractor', () => {
  const extractor = createExtractor();
  const read = (photo: Buffer, signal = new AbortController().signal) =>
    extractor.read(photo, catalogue, signal);
  afterAll(() => extractor.close());

  test('reads photos sent together, printed, by hand or upside down in shadow, and leaves the event loop free', async () => {
    const before = performance.eventLoopUtilization();
    const lines = await Promise.all([printed, handwritten, shadowed].map((photo) => read(photo)));

    expect(performance.eventLoopUtilization(before).utilization).toBeLessThan(0.5);
    expect(lines).toMatchObject([
      [
        { name: 'Ciprofloxacine', dose: '500 mg', form: 'tablet', qty: 2, sure: true },
        { name: 'Oméprazole', dose: '20 mg', form: 'capsule', qty: 1, sure: true },
        { name: 'Balembo', dose: '', form: 'syrup', qty: 1, sure: true },
        { name: 'Kétoconazole', dose: '2%', form: 'cream', qty: 2, sure: true },
      ],
      [
        { name: 'Artésunate', dose: '60 mg', qty: 6 },
        { name: 'Maalox', dose: '', qty: 1 },
        { name: 'Quinine', dose: '400 mg', qty: 3 },
      ],
      [
        { name: 'Doliprane', dose: '500 mg' },
        { name: 'Diclofénac', dose: '50 mg' },
        { name: 'Tramadol', dose: '50 mg' },
      ],
    ]);
  });

  test('refuses what is no picture, and goes on', async () => {
    await expect(read(Buffer.from('not a photo'))).rejects.toThrow('unsupported image format');
    expect(await read(blank)).toEqual([]);
  });

  test('gives up on a signal, whether reading or waiting, and goes on', async () => {
    const outcomes = await Promise.allSettled([
      read(printed, AbortSignal.timeout(20)),
      read(printed, AbortSignal.timeout(1)),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect(await read(blank)).toEqual([]);
  });

  test('ends the reads in hand when it closes', async () => {
    const closing = createExtractor();
    const outcomes = Promise.allSettled(
      [1, 2].map(() => closing.read(printed, [], new AbortController().signal)),
    );
    await new Promise(setImmediate);
    await closing.close();
    expect((await outcomes).map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });
});

describe('judgePhoto', () => {
  test('accepts photos that can be read, shadow and all', async () => {
    expect(await Promise.all([printed, handwritten, shadowed].map(judgePhoto))).toEqual([
      'good',
      'good',
      'good',
    ]);
  });

  test('tells a dark photo from a blurred one', async () => {
    expect(await judgePhoto(await sharp(printed).linear(0.15).toBuffer())).toBe('dark');
    expect(await judgePhoto(await sharp(printed).blur(6).toBuffer())).toBe('blurred');
    expect(await judgePhoto(await sharp(shadowed).blur(4).toBuffer())).toBe('blurred');
  });
});
