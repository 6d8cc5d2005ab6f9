import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const root = dirname(createRequire(import.meta.url).resolve('@furasira/server/package.json'));

/** A path in the server's folder, the same from the source and from the build. */
export function serverPath(...parts: string[]): string {
  return join(root, ...parts);
}
