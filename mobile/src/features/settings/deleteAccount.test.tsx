import { screen, waitFor } from '@testing-library/react-native';
import { signInThroughScreens, signUpThroughScreens } from '../../../test/flows';
import { openTab, pressButton, runAndSettle, typeText } from '../../../test/interactions';
import { startRealServer } from '../../../test/realServer';
import { renderApp, restartApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';

const WELCOME_TEXT = 'Sign in or create an account';

async function typeConfirmation(text) {
  await openTab('Settings');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', text);
}

test.each([
  ['', true],
  ['DELET', true],
  ['delete ', false],
])('with the confirmation "%s", the button has disabled %s', async (text, disabled) => {
  await renderApp();

  await typeConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete my account', disabled })).toBeVisible();
});

test('warns that store billing continues', async () => {
  await renderApp();

  await typeConfirmation('');

  expect(screen.getByText(/the App Store keeps billing you until you cancel/)).toBeVisible();
});

test('offline, shows the error and erases nothing', async () => {
  const phone = await renderApp();
  await typeConfirmation('DELETE');
  await runAndSettle(() => phone.setOnline(false));

  await pressButton('Delete my account');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Weektide/);
  expect(phone.listPayloads('profile')).toHaveLength(1);
});

describe('on the real server', () => {
  let server;

  beforeAll(async () => {
    server = await startRealServer();
  });
  afterAll(() => server.close());

  async function signUpWithSyncedEntry(email) {
    const phone = await signUpThroughScreens(server, email);
    await pressButton('Add 250 ml of water');
    await openTab('Settings');
    await screen.findByText('Up to date');
    return phone;
  }

  async function deleteAccount() {
    await typeConfirmation('DELETE');
    await pressButton('Delete my account');
    await screen.findByText(WELCOME_TEXT);
  }

  test('acceptance 12: signing in after deleting an account with data shows empty onboarding', async () => {
    const phone = await signUpWithSyncedEntry('one-phone@example.com');

    await deleteAccount();
    await signInThroughScreens(server, 'one-phone@example.com');

    expect(await screen.findByText('Your medicine')).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(['profile', 'weight', 'water'].flatMap(phone.listPayloads)).toEqual([]);
  });

  test('another phone erases itself at its next contact', async () => {
    const otherPhone = await signUpWithSyncedEntry('two-phones@example.com');
    await restartApp(createTestPhone({ serverUrl: server.url }));
    await signInThroughScreens(server, 'two-phones@example.com');
    await screen.findByLabelText('Water: 250 ml of 3,150 ml');
    await deleteAccount();

    await restartApp(otherPhone);

    await waitFor(() => expect(otherPhone.services.sqliteFiles.databases.size).toBe(0));
    expect(await screen.findByText(WELCOME_TEXT)).toBeVisible();
  });
});
