import { screen } from '@testing-library/react-native';
import { signInThroughScreens, signUpThroughScreens } from '../../../test/flows';
import { openTab, pressButton, runAndSettle } from '../../../test/interactions';
import { startRealServer } from '../../../test/realServer';
import { restartApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';

let server;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.close());

test('an entry made offline before expiry syncs after it', async () => {
  const phone = await signUpThroughScreens(server, 'user@example.com');
  await runAndSettle(() => phone.setOnline(false));
  await pressButton('Add 250 ml of water');
  await server.runCommand('advanceClock', { days: 8 });

  await runAndSettle(() => phone.setOnline(true));
  await openTab('Settings');
  await screen.findByText('No active subscription');
  await screen.findByText('Up to date');

  await restartApp(createTestPhone({ serverUrl: server.url }));
  await signInThroughScreens(server, 'user@example.com');
  expect(await screen.findByLabelText('Water: 250 ml of 3,150 ml')).toBeVisible();
});
