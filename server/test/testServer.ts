import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { add } from 'date-fns/add';
import pg from 'pg';
import { findOrCreateUser } from '../src/account/users';
import { buildApp } from '../src/app';
import { createSmtpMailer } from '../src/auth/mailer';
import { createSession } from '../src/auth/sessions';
import { connectDatabase, migrateDatabase } from '../src/db/database';
import { createLogger } from '../src/logger';
import { createFakeEstimator } from './fakeEstimator';
import { createTemporaryDatabase } from './localPostgres';
import { startSmtpInbox } from './smtpInbox';

/** Uses a connection of its own, because a dump clears `search_path`. */
async function loadDump(databaseUrl, dumpSql) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dumpSql).finally(() => client.end());
}

/**
 * Builds the real app on its own database and SMTP inbox, with a clock that the test advances.
 * `getOverrides` receives the default dependencies and returns those to replace. `dumpSql` is
 * loaded before the migrations run.
 */
export async function startTestServer(getOverrides = () => ({}), dumpSql) {
  const temporaryDatabase = await createTemporaryDatabase();
  if (dumpSql) await loadDump(temporaryDatabase.url, dumpSql);
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const database = connectDatabase(temporaryDatabase.url, (error) => logger.error({ err: error }));
  await migrateDatabase(database);
  const inbox = await startSmtpInbox();
  let now = new Date('2027-01-08T15:00:00Z');

  const defaults = {
    database,
    logger,
    authSecret: randomUUID(),
    getNow: () => now,
    mailer: createSmtpMailer(inbox.url, 'Weektide <hello@example.com>'),
    contactAddress: 'Weektide <hello@example.com>',
    storeClients: {},
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'weektide-media-')),
    foodCatalog: { searchFoods: async () => [], findByBarcode: async () => undefined },
    estimators: {
      text: createFakeEstimator(),
      label: createFakeEstimator(),
      photo: createFakeEstimator(),
    },
  };
  const dependencies = { ...defaults, ...(await getOverrides(defaults)) };
  const app = buildApp(dependencies);

  return {
    app,
    database,
    databaseUrl: temporaryDatabase.url,
    dependencies,
    /** The variables that point a command at this server's storage. */
    environment: {
      DATABASE_URL: temporaryDatabase.url,
      AUTH_SECRET: dependencies.authSecret,
      MEDIA_DIRECTORY: dependencies.mediaDirectory,
    },
    inbox,
    logLines,
    advanceClock(duration) {
      now = add(now, duration);
    },
    /** Returns a signed-in user whose `request` carries the bearer token. */
    async createUser(email = `${randomUUID()}@example.com`) {
      const userId = await findOrCreateUser(dependencies, email);
      const token = await createSession(dependencies, userId);
      const headers = { authorization: `Bearer ${token}` };
      const request = (method, url, payload) => app.inject({ method, url, payload, headers });
      return { email, userId, token, request };
    },
    async close() {
      await app.close();
      await inbox.close();
      await database.$client.end();
      await temporaryDatabase.drop();
      await rm(defaults.mediaDirectory, { recursive: true, force: true });
    },
  };
}
