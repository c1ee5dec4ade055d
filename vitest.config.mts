import path from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': path.join(import.meta.dirname, 'mobile/src') } },
  plugins: [
    {
      // Does for the phone's migrations what babel-plugin-inline-import does in the app.
      name: 'sql-as-text',
      transform: (source, id) =>
        id.endsWith('.sql') ? `export default ${JSON.stringify(source)}` : null,
    },
  ],
  test: {
    include: ['{core,server,dev,bench}/**/*.test.ts', 'mobile/test/node/**/*.test.ts'],
    globalSetup: 'server/test/globalSetup.ts',
    // Lets a worker thread load a `*.worker.ts` file.
    execArgv: ['--import', 'tsx'],
    env: { TZ: 'America/New_York' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
