import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDemoHistory } from '@weektide/dev/demo/demoHistory';
import { seedAccount } from '@weektide/dev/demo/seedAccount';
import { createDevServer } from '@weektide/dev/server/devServer';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import { rateLimits } from '@weektide/server/db/schema/auth';
import { serveParent } from '@weektide/server/test/childServer';
import { createTemporaryDatabase, requirePostgres } from '@weektide/server/test/localPostgres';
import { startSmtpInbox } from '@weektide/server/test/smtpInbox';

// Runs the dev server on a temporary database.
await requirePostgres();
const temporaryDatabase = await createTemporaryDatabase();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'weektide-media-'));
const inbox = await startSmtpInbox();
const server = await createDevServer({
  databaseUrl: temporaryDatabase.url,
  mediaDirectory,
  smtpUrl: inbox.url,
});

const commands = {
  async getLatestCode({ email }) {
    // Every test signs in from the same IP address.
    await server.dependencies.database.delete(rateLimits);
    return inbox.getLatestCode(email);
  },
  seedAccount({ email, timeZone, weekCount, records }) {
    const history =
      weekCount > 0
        ? buildDemoHistory(getCalendarDate(new Date(), timeZone), timeZone, weekCount)
        : [];
    return seedAccount(server.dependencies, email, [...history, ...records]);
  },
};

async function close() {
  await server.close();
  await inbox.close();
  await temporaryDatabase.drop();
  await rm(mediaDirectory, { recursive: true });
}

await serveParent({ app: server.app, close }, commands);
