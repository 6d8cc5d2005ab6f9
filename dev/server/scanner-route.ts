import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import type { FastifyInstance } from 'fastify';

const READER = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

/** The QR reader that expo-camera needs in a browser, which it would otherwise fetch from a CDN. */
export function addScannerRoute(api: FastifyInstance): void {
  api.get('/dev/scanner.wasm', { compress: false }, (_request, reply) =>
    reply.type('application/wasm').send(createReadStream(READER)),
  );
}
