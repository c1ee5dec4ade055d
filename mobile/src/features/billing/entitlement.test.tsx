import { screen } from '@testing-library/react-native';
import { signInToStubServer } from '../../../test/flows';
import { pressButton, runAndSettle } from '../../../test/interactions';
import {
  buildPlanRecords,
  createPhoneWithStubServer,
  launchApp,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const TRIAL_ENDS_AT = '2027-01-09T15:00:00.000Z';

test.each([
  { entitlement: 'trial', now: '2027-01-09T14:59:00Z', entryCount: 1 },
  { entitlement: 'trial', now: '2027-01-09T15:00:00Z', entryCount: 0 },
  { entitlement: 'active', now: '2028-06-01T15:00:00Z', entryCount: 1 },
])(
  'offline at $now, $entitlement logs $entryCount entries',
  async ({ entitlement, now, entryCount }) => {
    const phone = await renderApp({ account: { entitlement, trialEndsAt: TRIAL_ENDS_AT } });
    Object.assign(phone, { isOnline: false, now: new Date(now) });
    await restartApp(phone);

    await pressButton('Add 250 ml of water');
    await runAndSettle();

    expect(phone.listPayloads('water')).toHaveLength(entryCount);
  },
);

describe('the banner on Today', () => {
  test.each([
    ['2027-01-09T04:30:00.000Z', /ends today at 11:30\sPM/],
    ['2027-01-09T15:00:00.000Z', /ends tomorrow at 10:00\sAM/],
    ['2027-01-10T15:00:00.000Z', /ends in 2 days/],
  ])('announces a trial that ends at %s', async (trialEndsAt, message) => {
    await renderApp({ account: { entitlement: 'trial', trialEndsAt } });

    expect(screen.getByText(message)).toBeVisible();
  });

  test.each([
    { entitlement: 'trial', trialEndsAt: '2027-01-11T15:00:00.000Z' },
    { entitlement: 'active', trialEndsAt: TRIAL_ENDS_AT },
  ])('is absent for $entitlement with trialEndsAt $trialEndsAt', async (account) => {
    await renderApp({ account });

    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });

  test('offers the trial to a user who closed the paywall', async () => {
    await renderApp({ account: { entitlement: 'none' } });

    await pressButton('Close');

    expect(screen.getByText(/Start your 7-day free trial/)).toBeVisible();
  });
});

describe('first sign-in', () => {
  async function signIn(phone) {
    phone.server.addRecords(buildPlanRecords());
    await launchApp(phone);
    await signInToStubServer();
    await screen.findByLabelText('Today tab');
    await runAndSettle();
  }

  test('opens Today before the store responds', async () => {
    const phone = createPhoneWithStubServer();
    const requestNames = [];
    let sendStoreResponse;
    phone.services.storeClient.getUnfinishedPurchases = () => {
      requestNames.push('store');
      return new Promise((resolve) => (sendStoreResponse = resolve));
    };
    phone.server.handlers['GET /account'] = () => {
      requestNames.push('account');
      return [200, phone.server.account];
    };

    await signIn(phone);

    expect(requestNames).toEqual(['account', 'store']);
    await runAndSettle(() => sendStoreResponse([]));
  });

  test('delivers an unfinished purchase', async () => {
    const phone = createPhoneWithStubServer();
    phone.services.storeClient.purchases.push({ id: '1', receipt: 'receipt-1' });
    phone.server.handlers['POST /billing/purchases'] = () => [200, phone.server.account];

    await signIn(phone);

    expect(await phone.services.storeClient.getUnfinishedPurchases()).toEqual([]);
  });
});
