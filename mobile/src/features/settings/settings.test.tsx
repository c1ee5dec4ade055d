import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  answerConfirmation,
  chooseOption,
  openTab,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function openSettings(options) {
  const phone = await renderApp(options);
  await openTab('Settings');
  return phone;
}

async function logWaterAndOpenSettings() {
  await pressButton('Add 250 ml of water');
  await openTab('Settings');
}

test('units are saved as they are chosen', async () => {
  const phone = await openSettings();

  await chooseOption('Stone');
  await chooseOption('Cups');

  expect(phone.listPayloads('preferences')).toEqual([{ weightUnit: 'st', waterUnit: 'cup' }]);
});

test.each([
  [{ entitlement: 'trial', trialEndsAt: '2027-01-13T15:00:00.000Z' }, 'Ends in 5 days'],
  [{ entitlement: 'active' }, 'Your subscription is active'],
  [{ entitlement: 'expired' }, 'No active subscription'],
])('the account %j shows "%s"', async (account, text) => {
  await openSettings({ account });

  expect(screen.getByText(text)).toBeVisible();
});

test("Manage subscription opens the store's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openSettings();

  await pressButton('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('Dose and medicine opens the medication form', async () => {
  await openSettings();

  await pressButton('Dose and medicine');

  expect(screen.getByRole('heading', { name: 'Dose and medicine' })).toBeVisible();
});

test('About has the disclaimer, sources and data credits', async () => {
  await openSettings();

  await pressButton('About Weektide');

  expect(screen.getByText(/not a medical device/)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Mifflin et al/ })).toBeVisible();
  expect(screen.getByText(/© Open Food Facts contributors/)).toBeVisible();
});

describe('sign out', () => {
  test('returns to Welcome once confirmed', async () => {
    const phone = await openSettings();
    await pressButton('Sign out');

    await answerConfirmation(phone, true);

    expect(screen.getByText('Sign in or create an account')).toBeVisible();
  });

  test('warns with the count of unsent entries', async () => {
    const phone = await renderApp();
    await runAndSettle(() => phone.setOnline(false));
    await logWaterAndOpenSettings();

    await pressButton('Sign out');

    expect(phone.confirmation.message).toMatch(/^1 entry has not reached your account/);
  });
});

describe('sync state', () => {
  /** Opens the Sync screen after the server rejected one water entry. It accepts later writes. */
  async function openSyncAfterRejection() {
    const { server } = await renderApp();
    const handlePush = jest.fn(server.handlers['POST /sync']).mockImplementationOnce(({ data }) => {
      const [{ writeId }] = JSON.parse(data).writes;
      return [200, { results: [{ writeId, status: 'rejected', code: 'invalid_payload' }] }];
    });
    server.handlers['POST /sync'] = handlePush;
    await logWaterAndOpenSettings();
    await pressButton('1 entry not synced');
    return handlePush;
  }

  test('counts the entries that wait while offline', async () => {
    const phone = await renderApp();
    await runAndSettle(() => phone.setOnline(false));

    await logWaterAndOpenSettings();

    expect(screen.getByText('Offline · 1 entry waiting')).toBeVisible();
  });

  test('reports a failing server', async () => {
    const phone = await renderApp();
    phone.server.handlers['POST /sync'] = () => [502, 'Bad Gateway'];

    await logWaterAndOpenSettings();

    expect(screen.getByText("Couldn't sync · 1 entry waiting")).toBeVisible();
  });

  test('lists a rejected entry by type and date', async () => {
    await openSyncAfterRejection();

    expect(screen.getByText('Water')).toBeVisible();
    expect(screen.getByText('Today')).toBeVisible();
  });

  test('Sync now sends a rejected entry again', async () => {
    const handlePush = await openSyncAfterRejection();

    await pressButton('Sync now');

    expect(handlePush).toHaveBeenCalledTimes(2);
    expect(screen.getByText('Up to date')).toBeVisible();
  });
});
