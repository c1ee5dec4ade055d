import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { forkServer } from '@weektide/server/test/childServer';

const WEB_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

/** Serves the exported app on the server's origin. Adds console errors and other origins to `problems`. */
export async function prepareContext(context, server, problems) {
  context.on('console', (message) => {
    // Chromium itself logs every failed request, including those that a test intends.
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      problems.push(message.text());
  });
  context.on('weberror', (webError) => problems.push(webError.error().stack));
  await context.route(/^http/, (route) => {
    const url = new URL(route.request().url());
    if (url.origin !== server.url) {
      problems.push(`Request to another origin: ${url}`);
      return route.abort();
    }
    const filePath = path.join(
      WEB_DIRECTORY,
      route.request().isNavigationRequest() ? 'index.html' : decodeURIComponent(url.pathname),
    );
    return existsSync(filePath) ? route.fulfill({ path: filePath }) : route.continue();
  });
}

export async function signIn(page, server, email) {
  await page.goto(server.url);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Check your email').waitFor();
  await page
    .getByLabel('Code', { exact: true })
    .fill(await server.runCommand('getLatestCode', { email }));
}

export const createEmail = () => `user-${randomUUID().slice(0, 4)}@example.com`;

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await forkServer(path.join(import.meta.dirname, 'serverProcess.ts'));
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  /** Fails any test that logs a console error or makes a request beyond its own server. */
  problems: [
    async ({ context, server }, use) => {
      const problems = [];
      await prepareContext(context, server, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  /** Opens Today on a new trial account with `weekCount` weeks of demo history, and `records`. */
  openAccount: async ({ page, server, timezoneId }, use) => {
    await use(async ({ weekCount = 26, records = [] } = {}) => {
      const email = createEmail();
      await server.runCommand('seedAccount', { email, timeZone: timezoneId, weekCount, records });
      await signIn(page, server, email);
      await page.getByLabel('Today tab').waitFor();
      return email;
    });
  },
});
