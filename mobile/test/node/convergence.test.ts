import { records } from '@weektide/server/db/schema/sync';
import { users } from '@weektide/server/db/schema/users';
import { rotateDatabaseEpoch } from '@weektide/server/sync/databaseEpoch';
import { startTestServer } from '@weektide/server/test/testServer';
import { AxiosError } from 'axios';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openUserDatabase } from '@/db/userDatabase';
import { createHttpClient } from '@/services/api/httpClient';
import { createSyncEngine } from '@/services/sync/syncEngine';
import { createTestPhone } from '../testPhone';

const START_MS = Date.parse('2027-01-08T15:00:00Z');

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

// Few ids, so that phones collide. A null `ml` deletes the record.
const editArbitrary = fc.record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  ml: fc.option(fc.integer({ min: 1, max: 2000 })),
});
const faultArbitrary = fc.record({
  loss: fc.constantFrom('none', 'none', 'request', 'response'),
  editInFlight: fc.option(editArbitrary, { freq: 2 }),
});
const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'sync', 'sync', 'sync', 'backUp', 'restore'),
  phoneIndex: fc.nat(2),
  edit: editArbitrary,
  // One fault for each request of a sync, in order.
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
});
const clockSkewsArbitrary = fc.array(fc.constantFrom(0, 1, -3_600_000, 86_400_000), {
  minLength: 3,
  maxLength: 3,
});

/** Returns the real store and sync engine behind a lossy network. Each edit is added to `allWrites`. */
async function createLossyPhone(user, clockSkewMs, allWrites) {
  const { services } = createTestPhone({ now: START_MS + clockSkewMs });
  const database = await openUserDatabase(
    await services.sqliteFiles.openDatabase('user.db'),
    services,
  );
  const faults = [];

  function applyEdit({ id, ml }) {
    database.writeRecords([{ type: 'water', id, payload: ml && { date: '2027-01-08', ml } }]);
    allWrites.push(database.syncStore.listPendingWrites(10).find((write) => write.id === id));
  }

  async function httpAdapter({ method, url, params, data }) {
    const { loss, editInFlight } = faults.shift() ?? {};
    if (loss === 'request') throw new AxiosError('Request lost');
    const response = await user.request(
      method,
      `${url}?${new URLSearchParams(params)}`,
      data && JSON.parse(data),
    );
    if (editInFlight) applyEdit(editInFlight);
    if (loss === 'response') throw new AxiosError('Response lost');
    return { status: response.statusCode, data: response.body };
  }

  const sync = createSyncEngine(createHttpClient({ httpAdapter }), database.syncStore);
  return { database, sync, faults, applyEdit };
}

/** Returns the function that restores the user's rows on the server to their present state. */
async function backUpUser({ userId }) {
  const { database } = server;
  const [userRow] = await database.select().from(users).where(eq(users.id, userId));
  const recordRows = await database.select().from(records).where(eq(records.userId, userId));
  return async () => {
    await database.update(users).set(userRow).where(eq(users.id, userId));
    await database.delete(records).where(eq(records.userId, userId));
    for (const row of recordRows) await database.insert(records).values(row);
    await rotateDatabaseEpoch(database);
  };
}

async function runSteps(user, phones, steps) {
  let restoreBackup = await backUpUser(user);
  for (const { action, phoneIndex, edit, faults } of steps) {
    const phone = phones[phoneIndex];
    if (action === 'edit') phone.applyEdit(edit);
    if (action === 'backUp') restoreBackup = await backUpUser(user);
    if (action === 'restore') await restoreBackup();
    if (action === 'sync') {
      phone.faults.push(...faults);
      await phone.sync.run();
      phone.faults.length = 0;
    }
  }
}

/** Returns the payload of the greatest `(updatedAt, writeId)` for each id that is not deleted. */
function getWinningPayloads(writes) {
  const ascendingWrites = writes.toSorted(
    (first, second) =>
      first.updatedAt - second.updatedAt || (first.writeId < second.writeId ? -1 : 1),
  );
  return Object.fromEntries(ascendingWrites.map(({ id, payload }) => [id, payload ?? undefined]));
}

test('three phones converge on the winning writes despite skew, loss, edits in flight and restores', async () => {
  const property = fc.asyncProperty(
    clockSkewsArbitrary,
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (clockSkewsMs, steps) => {
      const user = await server.createUser();
      const allWrites = [];
      const phones = await Promise.all(
        clockSkewsMs.map((skewMs) => createLossyPhone(user, skewMs, allWrites)),
      );

      await runSteps(user, phones, steps);
      for (const phone of [...phones, ...phones]) await phone.sync.run();

      for (const { database } of phones) {
        const payloadsById = Object.fromEntries(
          database.records.listAll('water').map(({ id, payload }) => [id, payload]),
        );
        expect(payloadsById).toEqual(getWinningPayloads(allWrites));
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 100 });
}, 180_000);
