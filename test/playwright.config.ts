import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS } from './support/chromium';

function findChromium() {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const candidates = process.env
    .PATH!.split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return path;
}

export default defineConfig({
  globalSetup: ['./support/templates.ts', './support/web-app.ts'],
  outputDir: 'results/failures',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screens', testDir: 'journeys', timeout: 600_000 },
  ],
});
