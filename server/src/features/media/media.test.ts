import { readFile } from 'node:fs/promises';
import { useServer } from '@furasira/test/use-server';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

const server = useServer({ environment: { LOG_LEVEL: 'silent' } });
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

test('a turned photo with GPS tags is stored upright, without metadata', async () => {
  const user = await server.addUser();
  const photo = await blank(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { data } = await user.upload('POST /media', photo);

  const stored = await user.fetch('GET /media/:fileRef', { params: data });
  const { width, height, exif } = await sharp(await stored.arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 200, height: 300, exif: undefined });
});

test('a turned HEIC with GPS tags, named .jpg, is stored as an upright JPEG without metadata', async () => {
  const user = await server.addUser();
  // 128 by 64 and black on the left, to be shown a quarter turn clockwise.
  const heic = await readFile(new URL('../../../../test/fixtures/turned.heic', import.meta.url));
  const body = new FormData();
  body.set('file', new Blob([heic], { type: 'image/jpeg' }), 'photo.jpg');
  const params = (await (await user.fetch('POST /media', { body })).json()) as { fileRef: string };

  const stored = sharp(await (await user.fetch('GET /media/:fileRef', { params })).arrayBuffer());
  const { format, width, height, exif } = await stored.metadata();
  expect({ format, width, height, exif }).toEqual({
    format: 'jpeg',
    width: 64,
    height: 128,
    exif: undefined,
  });
  const shades = await stored.greyscale().raw().toBuffer();
  expect(shades.at(0)).toBeLessThan(30);
  expect(shades.at(-1)).toBeGreaterThan(225);
});

test('a photo that was only half written is erased like any unused upload', async () => {
  const user = await server.addUser();
  const { files } = server.services;
  const { write } = files;
  const writing = vi
    .spyOn(files, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  expect((await user.upload('POST /media', await blank(20, 20).png().toBuffer())).error).toBe('internal');

  await server.advance(8 * 24 * 60);
  await expect(files.read(writing.mock.calls[0]![0])).rejects.toThrow('ENOENT');
});

test('a stranger cannot read an upload', async () => {
  const { data } = await (await server.addUser()).upload('POST /media', await blank(20, 20).png().toBuffer());
  expect((await (await server.addUser()).fetch('GET /media/:fileRef', { params: data })).status).toBe(404);
});

test('a file is judged by its content, and refused past each limit', async () => {
  const user = await server.addUser();
  const upload = (bytes: Buffer) => user.upload('POST /media', bytes);
  const cutShort = (await blank(500, 500).jpeg().toBuffer()).subarray(0, 100);

  expect((await upload(Buffer.from('%PDF-1.4\n'))).data?.kind).toBe('pdf');
  expect((await upload(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).error).toBe(
    'file_unreadable',
  );
  expect((await upload(cutShort)).error).toBe('file_unreadable');
  expect(await upload(Buffer.alloc(10_000_001))).toMatchObject({
    error: 'file_too_large',
    details: { limit: 10 },
  });
  expect(await upload(await blank(7100, 7100).jpeg().toBuffer())).toMatchObject({
    error: 'photo_too_large',
    details: { limit: 50 },
  });
  expect((await user.attempt('POST /media')).error).toBe('file_missing');
});
