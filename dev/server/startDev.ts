import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import {
  getDatabaseUrl,
  requirePostgres,
  runAdminQuery,
} from '@weektide/server/test/localPostgres';
import { startSmtpInbox } from '@weektide/server/test/smtpInbox';
import { buildDemoHistory } from '../demo/demoHistory';
import { seedAccount } from '../demo/seedAccount';
import { createDevServer } from './devServer';

const DEV_DIRECTORY = path.dirname(import.meta.dirname);
const DATABASE_NAME = 'weektide_dev';
const DEMO_EMAIL = 'demo@example.com';
// A phone reaches the server over the local network, so it listens on every interface.
const { HOST = '0.0.0.0', PORT = '3000' } = process.env;

await requirePostgres();
const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [
  DATABASE_NAME,
]);
if (rowCount === 0) await runAdminQuery(`create database ${DATABASE_NAME}`);

const inbox = await startSmtpInbox((email, code) =>
  console.log(`\nSign-in code for ${email}: ${code}\n`),
);
const server = await createDevServer({
  databaseUrl: getDatabaseUrl(DATABASE_NAME),
  mediaDirectory: path.join(DEV_DIRECTORY, '.data/media'),
  smtpUrl: inbox.url,
});
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
await seedAccount(
  server.dependencies,
  DEMO_EMAIL,
  buildDemoHistory(getCalendarDate(new Date(), timeZone), timeZone),
);
await server.app.listen({ host: HOST, port: Number(PORT) });

console.log(`
The Weektide server is at http://localhost:${PORT}

  On a phone     Scan the QR code below to open the app in Expo Go, on the same network.
  In a browser   Press w, or open the address that Expo prints (http://localhost:8081).
  Sign in        Use any address, or ${DEMO_EMAIL} for six months of history.
                 The code is printed here.
`);

const expo = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    // Offline, Expo's CLI contacts none of Expo's hosted services.
    env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_SERVER_PORT: PORT },
  },
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

await once(expo, 'exit');
await server.close();
await inbox.close();
process.exitCode = expo.exitCode ?? 0;
