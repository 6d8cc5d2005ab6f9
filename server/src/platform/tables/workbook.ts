import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import { serverPath } from '../paths';
import { Refusal } from '../refusal';
import { TOP_ROWS, type Grid } from './header';

const UNPACKED_BYTES = 64_000_000;
const HEAP_MEGABYTES = 256;
const TIME_LIMIT_MS = 30_000;

const inTurn = pLimit(1);

function unpackedSize(bytes: Buffer): number {
  let total = 0;
  try {
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        total += Math.max(size, originalSize);
        return false;
      },
    });
  } catch {
    throw new Refusal('table_unreadable');
  }
  return total;
}

/** A small file can describe billions of cells, so it is read in a process whose memory and time are capped. */
async function readSheets(bytes: Buffer): Promise<string[][][]> {
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${HEAP_MEGABYTES}`, serverPath('src/platform/tables/workbook-to-json.mjs')],
    { env: {}, timeout: TIME_LIMIT_MS, maxBuffer: UNPACKED_BYTES / 2 },
  );
  // A reader that stops early closes the pipe; its exit says why.
  reading.child.stdin?.on('error', () => undefined).end(bytes);
  const { stdout } = await reading.catch(({ code }: ExecFileException) => {
    throw new Refusal(code === 1 ? 'table_unreadable' : 'table_too_heavy');
  });
  return JSON.parse(stdout) as string[][][];
}

export async function workbookGrids(bytes: Buffer): Promise<Grid[]> {
  if (unpackedSize(bytes) > UNPACKED_BYTES) throw new Refusal('table_too_heavy');
  return (await inTurn(readSheets, bytes)).map((rows) => ({
    top: rows.slice(0, TOP_ROWS),
    eachRow: (visit) => rows.forEach((cells, index) => visit(cells, index + 1)),
  }));
}
