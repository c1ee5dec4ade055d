import { expect, onTestFinished, test } from 'vitest';
import { runAdminQuery } from '../../test/localPostgres';
import { startTestServer } from '../../test/testServer';

test('answers 503 while PostgreSQL refuses connections, and 200 afterwards', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);

  await runAdminQuery(`alter database ${databaseName} allow_connections false`);
  const outageResponse = await server.app.inject('/health');
  await runAdminQuery(`alter database ${databaseName} allow_connections true`);
  const recoveryResponse = await server.app.inject('/health');

  expect([outageResponse.statusCode, outageResponse.json().code]).toEqual([
    503,
    'database_unavailable',
  ]);
  expect(recoveryResponse.statusCode).toBe(200);
});
