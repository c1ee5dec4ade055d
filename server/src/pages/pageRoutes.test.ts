import { fastify } from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/testServer';
import { registerPageRoutes } from './pageRoutes';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([
  ['/privacy', 'Privacy policy'],
  ['/terms', 'Terms of use'],
  ['/delete-account', 'Delete your account'],
])('%s is served as HTML without a session', async (url, title) => {
  const response = await server.app.inject(url);

  expect(response.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(response.body).toContain(`<h1>${title}</h1>`);
});

test.each([
  ['help@example.com', 'help@example.com'],
  ['Weektide <help@example.com>', 'help@example.com'],
  ['"Weektide, Support" <help@example.com>', 'help@example.com'],
  ['Weektide, Support <help@example.com>', 'help@example.com'],
  ['q&a@example.com', 'q&amp;a@example.com'],
])('the contact address %s is linked as %s', async (contactAddress, expected) => {
  const app = fastify();
  registerPageRoutes(app, { contactAddress });

  const response = await app.inject('/privacy');

  expect(response.body).toContain(`<a href="mailto:${expected}">${expected}</a>`);
});
