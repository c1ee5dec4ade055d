import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';
import { readConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/weektide',
  SMTP_URL: 'smtps://user:password@localhost:465',
  MAIL_FROM: 'Weektide <hello@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
  MEDIA_DIRECTORY: tmpdir(),
  HOST: '127.0.0.1',
  PORT: '3000',
};

test.each(Object.keys(REQUIRED_VARIABLES))('names %s if it is missing or empty', (name) => {
  for (const value of [undefined, '']) {
    expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
      new RegExp(`^${name} is not set$`),
    );
  }
});

test.each([
  ['DATABASE_URL', 'another scheme', 'mysql://localhost/weektide'],
  ['SMTP_URL', 'no scheme', 'localhost:465'],
  ['MAIL_FROM', 'no address', 'Weektide'],
  ['AUTH_SECRET', '31 characters', 'x'.repeat(31)],
  ['MEDIA_DIRECTORY', 'the path of a file', import.meta.filename],
  ['PORT', 'a word', 'http'],
  ['PORT', 'a number over 65535', '65536'],
  ['TRUSTED_PROXIES', 'a host name', '10.0.0.1, proxy.example.com'],
  ['TRUSTED_PROXIES', 'every address', '0.0.0.0/0'],
])('names %s if it holds %s', (name, _, value) => {
  expect(() => readConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new RegExp(`^${name} is invalid: .+$`),
  );
});

test('reads TRUSTED_PROXIES as a list', () => {
  const config = readConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: '10.0.0.0/8, ::1' });

  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
