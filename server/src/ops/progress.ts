const EVERY_SECONDS = 1;
const CLEAR_LINE = '\r\x1b[K';

/** Shows the step under way, once it has lasted a second. The work may rename it as it advances. */
export async function withProgress<Result>(
  step: string,
  work: (rename: (step: string) => void) => Promise<Result>,
): Promise<Result> {
  const { stderr } = process;
  const start = performance.now();
  const timer = setInterval(() => {
    const text = `${step}… ${Math.round((performance.now() - start) / 1000)} s`;
    stderr.write(stderr.isTTY ? CLEAR_LINE + text : `${text}\n`);
  }, EVERY_SECONDS * 1000);
  try {
    return await work((next) => (step = next));
  } finally {
    clearInterval(timer);
    if (stderr.isTTY) stderr.write(CLEAR_LINE);
  }
}
