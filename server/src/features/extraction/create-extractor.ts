import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import type { ExtractedLine, Extractor } from '../../platform/providers/extractor';
import type { ReadAnswer, ReadCost, ReadRequest } from './reader-process';

const IDLE_MS = 10 * 60_000;
/** With its default limit, V8 lets several photos' garbage pile up. */
const SMALL_HEAP = '--max-old-space-size=192';

function startReader(): ChildProcess {
  const extension = extname(new URL(import.meta.url).pathname);
  return fork(new URL(`reader-process${extension}`, import.meta.url), {
    execArgv: [SMALL_HEAP, ...(extension === '.ts' ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
  });
}

async function ask(reader: ChildProcess, request: ReadRequest, signal: AbortSignal): Promise<ReadAnswer> {
  const stopped = new AbortController();
  const onExit = (): void => stopped.abort(new Error('The reader stopped'));
  reader.once('exit', onExit).send(request);
  try {
    const answers = await once(reader, 'message', { signal: AbortSignal.any([signal, stopped.signal]) });
    return answers[0] as ReadAnswer;
  } finally {
    reader.off('exit', onExit);
  }
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/**
 * Reads one photo at a time in a child process, which starts on first use and ends when idle.
 * The models block their thread and hold much memory, and only a process can be stopped mid-read.
 */
export function createExtractor(onRead?: (cost: ReadCost) => void): Extractor {
  const closing = new AbortController();
  let reader: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function stopReader(): void {
    clearTimeout(idleTimer);
    reader?.kill('SIGKILL');
    reader = undefined;
  }

  async function readNow(request: ReadRequest, signal: AbortSignal): Promise<ExtractedLine[]> {
    signal.throwIfAborted();
    closing.signal.throwIfAborted();
    clearTimeout(idleTimer);
    if (!reader?.connected) reader = startReader();
    const answer = await ask(reader, request, signal).catch((error: unknown) => {
      stopReader();
      throw error;
    });
    idleTimer = setTimeout(stopReader, IDLE_MS).unref();
    if ('failure' in answer) throw new Error(answer.failure);
    onRead?.(answer.cost);
    return answer.lines;
  }

  return {
    read(photo, catalogue, signal) {
      const lines = queue.then(() => readNow({ photo, catalogue }, signal));
      queue = lines.catch(() => undefined);
      return Promise.race([lines, rejectOnAbort(signal)]);
    },
    async close() {
      closing.abort();
      stopReader();
      await queue;
    },
  };
}
