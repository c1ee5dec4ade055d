import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) throw new Error('Found neither chromium nor chromium-browser on PATH');
  return executablePath;
}

export default defineConfig({
  outputDir: 'output/results',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 20_000 },
  workers: '50%',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
  },
});
