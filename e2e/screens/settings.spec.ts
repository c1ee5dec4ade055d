import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseOption, openTab, pressButton } from '../support/interactions';

/** Opens an account, gives it the dev panel's entitlement `preset`, and foregrounds the app. */
async function openAccountWithPreset({ page, server, openAccount }, preset) {
  const accountRequest = page.waitForRequest('**/account', { timeout: 0 });
  await openAccount({ weekCount: 4 });
  const { authorization } = (await accountRequest).headers();
  await page.request.put(`${server.url}/dev/entitlement`, {
    headers: { authorization },
    data: { preset },
  });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('settings', async ({ page, openAccount }) => {
  await openAccount();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, /^Edit plan/);
  await page.getByLabel('Goal weight, lb').fill('160');
  await chooseOption(page, /^Low/);
  await captureScreen(page, 'settings-plan');
  await pressButton(page, 'Review new targets');
  await captureScreen(page, 'settings-plan-review');
  await pressButton(page, 'Save plan');

  await pressButton(page, /^Daily targets/);
  await page.getByLabel('Calories, kcal').fill('1100');
  await pressButton(page, 'Save targets');
  await pressButton(page, /^Daily targets/);
  await captureScreen(page, 'settings-targets');
  await pressButton(page, 'Back');

  await pressButton(page, /^About Weektide/);
  await captureScreen(page, 'settings-about');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'settings-delete-account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Sign in or create an account')).toBeVisible();
});

test('sync state', async ({ page, openAccount }) => {
  await openAccount({ weekCount: 4 });
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  await captureScreen(page, 'settings-sync');
  await pressButton(page, 'Back');

  await page.route('**/sync', (route) => {
    const { writes } = route.request().postDataJSON();
    const results = writes.map(({ writeId }) => ({
      writeId,
      status: 'rejected',
      code: 'invalid_payload',
    }));
    return route.fulfill({ json: { results } });
  });
  await chooseOption(page, 'Cups');
  await openTab(page, 'Today');
  await pressButton(page, 'Add 1 cup of water');
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  await page.getByText('Only on this phone').waitFor();
  await captureScreen(page, 'settings-sync-rejected');
});

test('the paywall before the trial', async ({ page, server, openAccount }) => {
  await openAccountWithPreset({ page, server, openAccount }, 'none');

  await page.getByRole('radio', { name: /^Yearly/ }).waitFor();
  await captureScreen(page, 'paywall-trial');
});

test('subscribing after expiry', async ({ page, server, openAccount }) => {
  await openAccountWithPreset({ page, server, openAccount }, 'expired');
  await page.getByText(/^Logging is paused/).waitFor();
  await captureScreen(page, 'today-expired');

  await pressButton(page, 'See plans');
  await page.getByRole('radio', { name: /^Yearly/ }).waitFor();
  await captureScreen(page, 'paywall-expired');

  await pressButton(page, /^Subscribe for/);
  await openTab(page, 'Settings');
  await expect(page.getByText('Your subscription is active')).toBeVisible();
  await captureScreen(page, 'settings-subscribed');
});
