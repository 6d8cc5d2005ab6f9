import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const WITHOUT_NETWORK = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface ExpoOptions {
  environment?: Record<string, string>;
  signal?: AbortSignal;
}

export async function runExpo(
  workspace: 'app' | 'dev',
  args: string[],
  { environment, signal }: ExpoOptions = {},
): Promise<void> {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: new URL(`../../${workspace}`, import.meta.url),
    env: { ...process.env, ...WITHOUT_NETWORK, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  signal?.addEventListener('abort', () => expo.kill());
  await once(expo, 'exit');
  if (expo.exitCode !== 0 && !signal?.aborted) throw new Error(`expo ${args.join(' ')} failed`);
}
