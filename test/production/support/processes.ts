import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export type Environment = Record<string, string | undefined>;
export type Running = ReturnType<typeof runScript>;

/** Of the caller's own settings, only those that find programs and sign in to PostgreSQL. */
export const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PATH|HOME|PG[A-Z]+)$/.test(name)),
);

/** Runs an npm script as an operator would, and keeps all that it prints. */
export function runScript(script: string, environment: Environment, ...words: string[]) {
  const npm = spawn('npm', ['run', '--silent', script, '--', ...words], {
    env: { ...inherited, ...environment },
  });
  let output = '';
  let ended = false;
  for (const stream of [npm.stdout, npm.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exitCode = once(npm, 'close').then(([code]) => {
    ended = true;
    return code as number | null;
  });

  /** Waits for a line of the log with this message. */
  async function logged(message: RegExp) {
    for (;;) {
      const lines = (output.match(/^\{.*\}$/gm) ?? []).map((line) => JSON.parse(line));
      const found = lines.find(({ msg }) => message.test(msg));
      if (found) return found;
      if (ended) throw new Error(`${script} ended without logging ${message}:\n${output}`);
      await sleep(20);
    }
  }

  /** Signals the server itself, as a service manager does, rather than npm. */
  async function signal(name: NodeJS.Signals) {
    const { pid } = await logged(/./);
    if (!ended) process.kill(pid, name);
  }

  return {
    exitCode,
    logged,
    signal,
    output: () => output,
    isRunning: () => !ended,
    stop() {
      npm.kill('SIGTERM');
      return exitCode;
    },
    async kill() {
      if (!ended) await signal('SIGKILL');
      await exitCode;
    },
  };
}
