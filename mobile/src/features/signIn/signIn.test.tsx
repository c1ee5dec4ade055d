import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { pressButton, runAndSettle, typeText } from '../../../test/interactions';
import { buildPlanRecords, createPhoneWithStubServer, launchApp } from '../../../test/renderApp';

let phone;

beforeEach(async () => {
  phone = createPhoneWithStubServer();
  await launchApp(phone);
});

async function requestCode(email = 'user@example.com') {
  await typeText('Email', email);
  await pressButton('Send code');
}

test('Welcome says that the app is not a medical device', () => {
  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('an incomplete address gets an error beside the field', async () => {
  await requestCode('user@example');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an email address, like name@example.com.',
  );
});

test.each([
  ['ETIMEDOUT', /^That took too long/],
  ['ERR_NETWORK', /^Can't reach Weektide/],
])('a request that fails with %s says what to do', async (code, message) => {
  phone.server.handlers['POST /auth/code'] = () => Promise.reject(new AxiosError('Failed', code));

  await requestCode();

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a request times out after 15 s', async () => {
  const handler = jest.spyOn(phone.server.handlers, 'POST /auth/code');

  await requestCode();

  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ timeout: 15_000 }));
});

test.each([
  [400, { code: 'code_incorrect', remainingAttempts: 2 }, "That code isn't right. 2 tries left."],
  [400, { code: 'code_expired' }, 'That code has expired. Send a new one.'],
  [429, { code: 'locked', retryAfterSeconds: 840 }, 'Too many tries. Try again in 14 minutes.'],
])('a %i with %o is explained', async (status, error, message) => {
  phone.server.handlers['POST /auth/verify'] = () => [status, { ...error, message: '' }];
  await requestCode();

  await typeText('Code', '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a pasted code with a space takes a new user to onboarding', async () => {
  await requestCode();

  await typeText('Code', '123 456');

  expect(await screen.findByText('Your medicine')).toBeOnTheScreen();
});

test('a user with a plan goes to Today', async () => {
  phone.server.addRecords(buildPlanRecords());
  await requestCode();

  await typeText('Code', '123456');

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});

test('a failed first pull offers a retry, and never onboarding', async () => {
  phone.server.addRecords(buildPlanRecords());
  jest.spyOn(phone.server.handlers, 'GET /sync').mockReturnValueOnce([502, 'Bad Gateway']);
  await requestCode();
  await typeText('Code', '123456');
  await screen.findByText("Couldn't load your account");
  await runAndSettle();

  await pressButton('Try again');

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});
