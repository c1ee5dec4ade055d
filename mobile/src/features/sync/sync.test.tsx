import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { signInThroughScreens, signUpThroughScreens } from '../../../test/flows';
import { pressButton, runAndSettle } from '../../../test/interactions';
import { startRealServer } from '../../../test/realServer';
import { launchApp, renderApp, restartApp } from '../../../test/renderApp';
import { createTestPhone } from '../../../test/testPhone';

async function logWaterOffline(phone) {
  await runAndSettle(() => phone.setOnline(false));
  await pressButton('Add 250 ml of water');
}

test('an offline entry is counted quietly', async () => {
  await logWaterOffline(await renderApp());

  expect(screen.getByText('Offline · 1 to sync')).toBeOnTheScreen();
});

test('an offline entry survives an offline restart', async () => {
  const phone = await renderApp();
  await logWaterOffline(phone);

  await restartApp(phone);

  expect(screen.getByLabelText('Water: 250 ml of 3,150 ml')).toBeOnTheScreen();
});

test('a rejected entry stays on the phone and is shown as not synced', async () => {
  const phone = await renderApp();
  phone.server.handlers['POST /sync'] = ({ data }) => [
    200,
    {
      results: JSON.parse(data).writes.map(({ writeId }) => ({
        writeId,
        status: 'rejected',
        code: 'invalid_payload',
      })),
    },
  ];

  await pressButton('Add 250 ml of water');

  expect(screen.getByText('1 not synced')).toBeOnTheScreen();
  expect(phone.listPayloads('water')).toHaveLength(1);
});

test.each([
  ['our server', { code: 'unauthorized', message: '' }, 'Sign in or create an account'],
  ['a captive portal', '<html>Log in to Wi-Fi</html>', '1 to sync'],
])('a 401 from %s', async (_, body, expectedText) => {
  const phone = await renderApp();
  phone.server.handlers['POST /sync'] = () => [401, body];

  await pressButton('Add 250 ml of water');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('with the real server', () => {
  let server;

  beforeAll(async () => {
    server = await startRealServer();
  });
  afterAll(() => server.close());

  async function reconnectThenOpenSecondPhone(firstPhone, email) {
    await runAndSettle(() => firstPhone.setOnline(true));
    await waitFor(() => expect(firstPhone.countQueuedWrites()).toBe(0));
    screen.unmount();
    await launchApp(createTestPhone({ serverUrl: server.url }));
    await signInThroughScreens(server, email);
  }

  test('acceptance 9: water logged in airplane mode appears on a second device after reconnecting', async () => {
    const phone = await signUpThroughScreens(server, 'airplane@example.com');
    await logWaterOffline(phone);

    await reconnectThenOpenSecondPhone(phone, 'airplane@example.com');

    expect(await screen.findByLabelText('Water: 250 ml of 3,150 ml')).toBeOnTheScreen();
  });

  test('an entry that is sent again after a lost response arrives once', async () => {
    const phone = await signUpThroughScreens(server, 'lost@example.com');
    await waitFor(() => expect(phone.countQueuedWrites()).toBe(0));
    const { httpAdapter } = phone.services;
    let pushCount = 0;
    phone.services.httpAdapter = async (request) => {
      const response = await httpAdapter(request);
      if (request.method === 'post' && ++pushCount === 1) throw new AxiosError('Response lost');
      return response;
    };
    await restartApp(phone);
    await pressButton('Add 250 ml of water');
    await screen.findByText('1 to sync');

    await reconnectThenOpenSecondPhone(phone, 'lost@example.com');

    expect(await screen.findByLabelText('Water: 250 ml of 3,150 ml')).toBeOnTheScreen();
  });
});
