import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { deleteExpiredAuthRows } from './expiredRows';

let server;
let email;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  server.advanceClock({ hours: 1 });
});
afterAll(() => server.close());

const requestCode = (address = email) =>
  server.app.inject({ method: 'POST', url: '/auth/code', payload: { email: address } });
const verifyCode = (code, address = email) =>
  server.app.inject({ method: 'POST', url: '/auth/verify', payload: { email: address, code } });
const getCode = () => server.inbox.getLatestCode(email);
const getWrongCode = () => (getCode() === '000000' ? '000001' : '000000');

async function submitWrongCodes(attemptCount) {
  await requestCode();
  for (let attempt = 0; attempt < attemptCount; attempt++) await verifyCode(getWrongCode());
}

async function signIn() {
  await requestCode();
  return verifyCode(getCode());
}

test('an emailed code yields a token for that address', async () => {
  const { token } = (await signIn()).json();

  const response = await server.app.inject({
    url: '/account',
    headers: { authorization: `Bearer ${token}` },
  });

  expect(response.json()).toEqual({ email, entitlement: 'none', trialEndsAt: null });
});

test('an address typed with capitals and spaces opens the same account', async () => {
  const { userId } = await server.createUser(email);
  const typedEmail = ` ${email.toUpperCase()} `;
  await requestCode(typedEmail);

  expect((await verifyCode(getCode(), typedEmail)).json().userId).toBe(userId);
});

test('a code works once', async () => {
  await signIn();

  expect((await verifyCode(getCode())).json().code).toBe('code_expired');
});

test.each([
  { seconds: 599, statusCode: 200 },
  { seconds: 600, statusCode: 400 },
])('a code used after $seconds s gets $statusCode', async ({ seconds, statusCode }) => {
  await requestCode();
  server.advanceClock({ seconds });

  expect((await verifyCode(getCode())).statusCode).toBe(statusCode);
});

test('a resend keeps the failure count', async () => {
  await submitWrongCodes(2);
  await requestCode();

  expect((await verifyCode(getWrongCode())).json()).toMatchObject({
    code: 'code_incorrect',
    remainingAttempts: 2,
  });
});

test.each([
  { minutes: 14, statusCode: 429 },
  { minutes: 15, statusCode: 200 },
])(
  'the right code $minutes minutes after five failures gets $statusCode',
  async ({ minutes, statusCode }) => {
    await submitWrongCodes(5);
    server.advanceClock({ minutes });

    expect((await signIn()).statusCode).toBe(statusCode);
  },
);

test.each([
  { hours: 23, statusCode: 429 },
  { hours: 24, statusCode: 200 },
])(
  'the right code $hours hours after the first of 20 failures gets $statusCode',
  async ({ hours, statusCode }) => {
    for (let round = 0; round < 4; round++) {
      await submitWrongCodes(5);
      server.advanceClock({ minutes: 15 });
    }
    server.advanceClock({ hours: hours - 1 });
    await deleteExpiredAuthRows(server.dependencies);

    expect((await signIn()).statusCode).toBe(statusCode);
  },
);

test('30 parallel wrong codes get 5 comparisons', async () => {
  await requestCode();

  const responses = await Promise.all(Array.from({ length: 30 }, () => verifyCode(getWrongCode())));

  const errorCodes = responses.map((response) => response.json().code).sort();
  expect(errorCodes).toEqual([...Array(5).fill('code_incorrect'), ...Array(25).fill('locked')]);
});

test('an address gets 5 codes in 15 minutes', async () => {
  const responses = await Promise.all(Array.from({ length: 6 }, () => requestCode()));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([
    204, 204, 204, 204, 204, 429,
  ]);
});

test('an IP address gets 60 codes in 15 minutes', async () => {
  const responses = await Promise.all(
    Array.from({ length: 61 }, (_, index) => requestCode(`${index}${email}`)),
  );

  expect(responses.filter((response) => response.statusCode === 204)).toHaveLength(60);
});

test('an SMTP failure gets 503 mail_unavailable', async () => {
  vi.spyOn(server.dependencies.mailer, 'sendSignInCode').mockRejectedValueOnce(
    new Error('ECONNREFUSED'),
  );

  const response = await requestCode();

  expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
});

test('the log holds no email address, code or token', async () => {
  vi.spyOn(server.dependencies.mailer, 'sendSignInCode').mockRejectedValueOnce(
    new Error(`550 <${email}> unknown`),
  );
  await requestCode();
  const { token } = (await signIn()).json();

  expect(server.logLines.join('')).not.toMatch(new RegExp(`${email}|"${getCode()}"|${token}`));
});

test('signing out revokes the token', async () => {
  const user = await server.createUser();

  await user.request('DELETE', '/auth/session');

  expect((await user.request('GET', '/account')).json().code).toBe('unauthorized');
});

test('a token expires after 90 idle days', async () => {
  const user = await server.createUser();
  server.advanceClock({ hours: 90 * 24 });

  expect((await user.request('GET', '/account')).statusCode).toBe(401);
});

test('using a token restarts its idle period', async () => {
  const user = await server.createUser();
  server.advanceClock({ days: 89 });
  await user.request('GET', '/account');
  server.advanceClock({ days: 89 });

  expect((await user.request('GET', '/account')).statusCode).toBe(200);
});

test.each([
  ['GET', '/account'],
  ['DELETE', '/account'],
  ['GET', '/sync'],
  ['POST', '/sync'],
  ['POST', '/billing/trial'],
])('%s %s without a token gets 401', async (method, url) => {
  expect((await server.app.inject({ method, url })).statusCode).toBe(401);
});
