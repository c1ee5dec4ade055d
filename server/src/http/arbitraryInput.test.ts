import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createImage } from '../../test/images';
import {
  anyBodyArbitrary,
  buildFormBodyArbitrary,
  buildJsonBodyArbitrary,
  buildMutatedJsonArbitrary,
  urlComponentArbitrary,
} from '../../test/requestArbitraries';
import { listRoutes } from '../../test/routes';
import { startBillingTestServer } from '../../test/billingTestServer';
import { rateLimits } from '../db/schema/auth';
import { createFoodServices } from '../estimates/foodServices';

const PARAMETERS = { seed: 20270108, numRuns: 150, endOnFailure: true };

// Everything is real, except the two image models and the stores, which run on loopback.
const server = await startBillingTestServer(({ database, estimators }) => {
  const foodServices = createFoodServices(database, {});
  return {
    foodCatalog: foodServices.foodCatalog,
    estimators: { ...estimators, text: foodServices.estimators.text },
  };
});
const routes = await listRoutes(server.app);
afterAll(() => server.close());

const image = await createImage().jpeg().toBuffer();
const buildWrite = () => ({
  type: 'water',
  id: randomUUID(),
  updatedAt: 1,
  writeId: randomUUID(),
  payload: { date: '2027-01-08', ml: 250 },
});

/** Mutations of a valid body pass the first checks, and so reach the later ones. */
const MUTATED_BODIES = {
  'POST /auth/code': buildJsonBodyArbitrary({ email: 'user@example.com' }),
  'POST /auth/verify': buildJsonBodyArbitrary({
    email: 'user@example.com',
    code: '123456',
    previousUserId: randomUUID(),
  }),
  'POST /billing/purchases': fc.oneof(
    buildJsonBodyArbitrary({ store: 'apple', receipt: 'e30.e30.e30' }),
    buildJsonBodyArbitrary({ store: 'google', receipt: 'token' }),
  ),
  'POST /sync': buildJsonBodyArbitrary({ writes: [buildWrite()] }),
  'POST /media': buildFormBodyArbitrary({ photoKey: randomUUID(), image }),
  'POST /estimate': fc.oneof(
    buildJsonBodyArbitrary({ kind: 'text', text: 'two eggs' }),
    buildFormBodyArbitrary({ kind: 'photo', text: 'lunch', image }),
  ),
};

async function createTrialUser() {
  const user = await server.createUser();
  await user.request('POST', '/billing/trial');
  return user;
}

const sendRequest = ({ token }, method, url, { contentType, body }) =>
  server.app.inject({
    method,
    url,
    headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
    payload: body,
  });

test.each(routes)('%s answers any input with success or a 4xx { code, message }', async (route) => {
  const [method, pattern] = route.split(' ');
  const bodyArbitrary = fc.oneof(anyBodyArbitrary, {
    weight: 4,
    arbitrary: MUTATED_BODIES[route] ?? anyBodyArbitrary,
  });
  let user = await createTrialUser();

  const property = fc.asyncProperty(urlComponentArbitrary, bodyArbitrary, async (text, body) => {
    const url = `${pattern.replace(/:\w+/, text)}?since=${text}&query=${text}`;
    await server.database.delete(rateLimits);

    const response = await sendRequest(user, method, url, body);

    expect(response.statusCode, response.body).toBeLessThan(500);
    if (response.statusCode >= 400) {
      expect(response.json()).toMatchObject({
        code: expect.stringMatching(/^[a-z_]+$/),
        message: expect.any(String),
      });
    } else if (method === 'DELETE') {
      user = await createTrialUser();
    }
  });

  await fc.assert(property, PARAMETERS);
  expect({}).not.toHaveProperty('isPolluted');
});

test('a write of any content does not block the write behind it', async () => {
  const user = await server.createUser();

  const property = fc.asyncProperty(buildMutatedJsonArbitrary(buildWrite()), async (json) => {
    const validWrite = buildWrite();
    const body = `{"writes":[${json},${JSON.stringify(validWrite)}]}`;

    const push = await sendRequest(user, 'POST', '/sync', {
      contentType: 'application/json',
      body,
    });

    expect(push.json().results?.at(-1), push.body).toEqual({
      writeId: validWrite.writeId,
      status: 'accepted',
    });
    expect((await user.request('GET', '/sync')).json().records.at(-1)).toEqual(validWrite);
  });

  await fc.assert(property, PARAMETERS);
});

test('any Authorization header without a valid token gets 401 unauthorized', async () => {
  const headerArbitrary = fc.tuple(fc.constantFrom('', 'Bearer ', 'Basic '), fc.string());

  const property = fc.asyncProperty(headerArbitrary, async (parts) => {
    const response = await server.app.inject({
      url: '/sync',
      headers: { authorization: parts.join('') },
    });

    expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
  });

  await fc.assert(property, PARAMETERS);
});

test("a URL over Node's header limit gets { code, message }", async () => {
  const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

  const response = await fetch(`${serverUrl}/food/search?query=${'x'.repeat(20_000)}`);

  expect([response.status, await response.json()]).toEqual([
    400,
    { code: 'invalid_request', message: expect.stringContaining('Header overflow') },
  ]);
});
