import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { requireEntitlement } from './account';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.createUser();
});
afterAll(() => server.close());

const SEVEN_DAYS_MS = 604_800_000;
const startTrial = async () => (await user.request('POST', '/billing/trial')).json();
const getAccount = async () => (await user.request('GET', '/account')).json();

test('a new account has no entitlement', async () => {
  expect(await getAccount()).toEqual({ email: user.email, entitlement: 'none', trialEndsAt: null });
});

test('the trial ends 7 days after it starts', async () => {
  const { trialEndsAt } = await startTrial();

  expect(new Date(trialEndsAt) - server.dependencies.getNow()).toBe(SEVEN_DAYS_MS);
});

test.each([
  [604_799, 'trial'],
  [604_800, 'expired'],
])('%i seconds after the trial starts, the entitlement is %s', async (seconds, expected) => {
  await startTrial();

  server.advanceClock({ seconds });

  expect((await getAccount()).entitlement).toBe(expected);
});

test.each([3, 8])('starting the trial again after %i days does not extend it', async (days) => {
  const { trialEndsAt } = await startTrial();
  server.advanceClock({ days });

  expect(await startTrial()).toMatchObject({ trialEndsAt });
});

test('requireEntitlement rejects with 402 after the trial', async () => {
  await startTrial();
  server.advanceClock({ days: 8 });

  await expect(requireEntitlement(server.dependencies, user.userId)).rejects.toMatchObject({
    statusCode: 402,
  });
});
