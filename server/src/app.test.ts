import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listRoutes } from '../test/routes';
import { startTestServer } from '../test/testServer';
import { SERVER_DIRECTORY } from './paths';

async function startServer(getOverrides) {
  const server = await startTestServer(getOverrides);
  onTestFinished(server.close);
  return server;
}

test('serves exactly the routes that docs/api.md lists', async () => {
  const { app } = await startServer();
  const manual = await readFile(path.join(SERVER_DIRECTORY, '../docs/api.md'), 'utf8');

  const documentedRoutes = manual.match(/(?<=^\| `)[A-Z]+ \/[^`?]*/gm);

  expect((await listRoutes(app)).sort()).toEqual(documentedRoutes.sort());
});

test.each([
  { trustedProxies: ['127.0.0.1'], statusCode: 204 },
  { trustedProxies: ['10.0.0.0/8'], statusCode: 429 },
  { trustedProxies: undefined, statusCode: 429 },
])(
  'with trustedProxies $trustedProxies, the 61st client behind 127.0.0.1 to request a code gets $statusCode',
  async ({ trustedProxies, statusCode }) => {
    const mailer = { sendSignInCode: async () => {} };
    const { app } = await startServer(() => ({ trustedProxies, mailer }));
    const requestCode = (index) =>
      app.inject({
        method: 'POST',
        url: '/auth/code',
        headers: { 'x-forwarded-for': `192.0.2.${index}` },
        payload: { email: `user${index}@example.com` },
      });
    for (let index = 0; index < 60; index++) await requestCode(index);

    expect((await requestCode(60)).statusCode).toBe(statusCode);
  },
);
