import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  doubleTapButton,
  openRoute,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { createSignedInPhone, launchApp, renderApp, restartApp } from '../../../test/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $59.99 a year';

const rejectRequest = () => Promise.reject(new Error('Store error'));
const buildErrorHandler = (status, code) => () => [status, { code, message: code }];

/** Opens the paywall of an expired account, on a server that accepts every receipt. */
async function openPaywall(storeMethods = {}) {
  const phone = await createSignedInPhone({ account: { entitlement: 'expired' } });
  Object.assign(phone.services.storeClient, storeMethods);
  phone.server.handlers['POST /billing/purchases'] = () => {
    phone.server.account = { ...phone.server.account, entitlement: 'active' };
    return [200, phone.server.account];
  };
  await launchApp(phone);
  await pressButton('See plans');
  await runAndSettle();
  return phone;
}

async function expectLoggingAllowed(phone) {
  await pressButton('Add 250 ml of water');
  expect(phone.listPayloads('water')).toHaveLength(1);
}

describe('trial', () => {
  test('starting it allows logging', async () => {
    const phone = await renderApp({ account: { entitlement: 'none' } });

    await pressButton('Start free trial');

    await expectLoggingAllowed(phone);
  });

  test('starting it offline shows the error', async () => {
    const phone = await renderApp({ account: { entitlement: 'none' } });
    await runAndSettle(() => phone.setOnline(false));

    await pressButton('Start free trial');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can't reach Weektide/);
  });

  test('it is not offered after expiry', async () => {
    await openPaywall();

    expect(screen.queryByRole('radio', { name: /Free trial/ })).toBeNull();
  });
});

describe('offers', () => {
  test("show the store's prices and the yearly saving", async () => {
    await openPaywall();

    // 52 weeks cost $155.48, of which $59.99 is 38.6%.
    expect(screen.getByRole('radio', { name: 'Yearly, $59.99 a year, Save 61%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Weekly, $2.99 a week' })).not.toBeChecked();
  });

  test('the renewal terms are those of the chosen plan', async () => {
    await openPaywall({ store: 'google' });

    await chooseOption(/^Weekly/);

    expect(
      screen.getByText(/Renews automatically at \$2.99 a week unless you cancel in Google Play/),
    ).toBeVisible();
  });

  test('can be loaded again after the store was unreachable', async () => {
    const getProducts = jest.fn(rejectRequest);
    await openPaywall({ getProducts });
    getProducts.mockResolvedValue([
      { productId: 'weektide_weekly', displayPrice: '3,49 €', price: 3.49 },
    ]);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe for 3,49 € a week' })).toBeEnabled();
  });
});

describe('purchase', () => {
  test('closes the paywall and allows logging', async () => {
    const phone = await openPaywall();

    await pressButton(SUBSCRIBE_LABEL);

    await expectLoggingAllowed(phone);
  });

  test('a double tap buys the chosen plan once', async () => {
    const phone = await openPaywall();
    await chooseOption(/^Weekly/);

    await doubleTapButton('Subscribe for $2.99 a week');

    expect(phone.services.storeClient.purchases).toMatchObject([
      { receipt: 'receipt-weektide_weekly' },
    ]);
  });

  test.each([
    ['cancelled', async () => ({ status: 'cancelled' }), /You were not charged/],
    ['pending', async () => ({ status: 'pending' }), /waiting for approval/],
    ['refused', async () => ({ status: 'refused' }), /Check your payment method/],
    ['storeUnreachable', rejectRequest, /Can't reach the App Store/],
  ])('the outcome %s is explained and grants nothing', async (_, purchaseProduct, message) => {
    await openPaywall({ purchaseProduct });

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Subscribe to keep logging' })).toBeVisible();
  });

  test.each([
    [409, 'purchase_other_account', /belongs to another Weektide account/],
    [503, 'store_unavailable', /no need to pay again/],
  ])('the server response %i %s is explained', async (status, code, message) => {
    const phone = await openPaywall();
    phone.server.handlers['POST /billing/purchases'] = buildErrorHandler(status, code);

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(message)).toBeVisible();
  });

  test('one that did not reach the server is delivered on reconnect', async () => {
    const phone = await openPaywall();
    await runAndSettle(() => phone.setOnline(false));
    await pressButton(SUBSCRIBE_LABEL);

    await runAndSettle(() => phone.setOnline(true));

    expect(screen.getByRole('heading', { name: 'You have full access' })).toBeVisible();
  });

  test.each([
    ['at once', async () => {}],
    ['after an offline restart', restartApp],
  ])('an account response from before it does not undo it %s', async (_, continueApp) => {
    const phone = await openPaywall();
    const expiredAccount = phone.server.account;
    let sendResponse;
    phone.server.handlers['GET /account'] = () =>
      new Promise((resolve) => (sendResponse = resolve));
    await runAndSettle(phone.enterForeground);
    await pressButton(SUBSCRIBE_LABEL);

    await runAndSettle(() => sendResponse([200, expiredAccount]));
    await runAndSettle(() => phone.setOnline(false));
    await continueApp(phone);

    await expectLoggingAllowed(phone);
  });
});

describe('restore', () => {
  test('allows logging if the store has a subscription', async () => {
    const phone = await openPaywall();
    phone.services.storeClient.purchases.push({ id: '1', receipt: 'receipt-1' });

    await pressButton('Restore purchases');

    await expectLoggingAllowed(phone);
  });

  test('says so if the store has none', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(/No active subscription found/)).toBeVisible();
  });
});

test('a subscriber is not offered a second subscription', async () => {
  await renderApp();

  await openRoute('/paywall');

  expect(screen.getByRole('button', { name: /Manage subscription/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: SUBSCRIBE_LABEL })).toBeNull();
});
