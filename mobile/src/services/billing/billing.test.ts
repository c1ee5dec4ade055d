import { createBilling } from './billing';

const USER_ID = '5f0c1d9e-7a43-4b8e-9c21-0d6e2f3a4b5c';
const PURCHASE = { id: '1001', receipt: 'receipt-1001' };
const ACTIVE_ACCOUNT = { email: 'user@example.com', entitlement: 'active', trialEndsAt: null };
const EXPIRED_ACCOUNT = { ...ACTIVE_ACCOUNT, entitlement: 'expired' };

let storeClient;
let submitPurchase;
let reportError;
let billing;

beforeEach(() => {
  reportError = jest.fn();
  let account = EXPIRED_ACCOUNT;
  submitPurchase = jest.fn(async () => {
    account = ACTIVE_ACCOUNT;
    return account;
  });
  storeClient = {
    store: 'apple',
    getProducts: jest.fn(),
    purchaseProduct: jest.fn().mockResolvedValue({ status: 'purchased', purchase: PURCHASE }),
    restorePurchases: jest.fn().mockResolvedValue({ status: 'restored', purchases: [PURCHASE] }),
    getUnfinishedPurchases: jest.fn().mockResolvedValue([PURCHASE]),
    finishPurchase: jest.fn().mockResolvedValue(),
  };
  billing = createBilling({
    storeClient,
    userId: USER_ID,
    submitPurchase,
    getAccount: async () => account,
    reportError,
  });
});
afterEach(() => jest.useRealTimers());

const buildApiError = (code) => Object.assign(new Error('The request failed'), { code });

describe('getOffers', () => {
  const WEEKLY = { productId: 'weektide_weekly', displayPrice: '$4.99' };
  const YEARLY = { productId: 'weektide_yearly', displayPrice: '$49.99' };

  test("returns the store's prices in plan order", async () => {
    storeClient.getProducts.mockResolvedValue([YEARLY, WEEKLY]);

    expect(await billing.getOffers()).toEqual([
      { ...WEEKLY, planId: 'weekly' },
      { ...YEARLY, planId: 'yearly' },
    ]);
  });

  test('omits a plan that the store does not sell', async () => {
    storeClient.getProducts.mockResolvedValue([YEARLY]);

    expect(await billing.getOffers()).toEqual([{ ...YEARLY, planId: 'yearly' }]);
  });
});

describe('purchase', () => {
  test("buys the plan's product for the user id", async () => {
    await billing.purchase('yearly');

    expect(storeClient.purchaseProduct).toHaveBeenCalledWith('weektide_yearly', USER_ID);
  });

  test('submits the receipt and returns the updated account', async () => {
    const outcome = await billing.purchase('weekly');

    expect(submitPurchase).toHaveBeenCalledWith({ store: 'apple', receipt: 'receipt-1001' });
    expect(outcome).toEqual({ status: 'purchased', account: ACTIVE_ACCOUNT });
  });

  test('finishes the purchase that the server stored', async () => {
    await billing.purchase('weekly');

    expect(storeClient.finishPurchase).toHaveBeenCalledWith('1001');
  });

  test('succeeds even if finishing the purchase fails', async () => {
    storeClient.finishPurchase.mockRejectedValue(new Error('Store error'));

    expect((await billing.purchase('weekly')).status).toBe('purchased');
  });

  test.each(['cancelled', 'pending', 'refused'])(
    'submits nothing if the store reports %s',
    async (status) => {
      storeClient.purchaseProduct.mockResolvedValue({ status });

      expect(await billing.purchase('weekly')).toEqual({ status });
      expect(submitPurchase).not.toHaveBeenCalled();
    },
  );

  test('returns storeUnreachable if the store rejects', async () => {
    storeClient.purchaseProduct.mockRejectedValue(new Error('Store error'));

    expect(await billing.purchase('weekly')).toEqual({ status: 'storeUnreachable' });
  });

  test.each([
    ['purchase_invalid', 'refused'],
    ['purchase_pending', 'pending'],
    ['purchase_other_account', 'otherAccount'],
    ['store_unavailable', 'unconfirmed'],
    [undefined, 'unconfirmed'],
  ])('the error code %s returns %s and leaves the purchase unfinished', async (code, status) => {
    submitPurchase.mockRejectedValue(buildApiError(code));

    expect(await billing.purchase('weekly')).toEqual({ status });
    expect(storeClient.finishPurchase).not.toHaveBeenCalled();
  });

  test('returns refused if the server finds the subscription inactive', async () => {
    submitPurchase.mockResolvedValue(EXPIRED_ACCOUNT);

    expect(await billing.purchase('weekly')).toEqual({ status: 'refused' });
  });

  test('restores a subscription that the store account already owns', async () => {
    storeClient.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });

    expect((await billing.purchase('weekly')).status).toBe('purchased');
  });
});

describe('restore', () => {
  test('succeeds if any of the purchases is granted', async () => {
    const purchases = [{ id: '1000', receipt: 'receipt-1000' }, PURCHASE];
    storeClient.restorePurchases.mockResolvedValue({ status: 'restored', purchases });
    submitPurchase.mockRejectedValueOnce(buildApiError('purchase_other_account'));

    expect(await billing.restore()).toEqual({ status: 'purchased', account: ACTIVE_ACCOUNT });
  });

  test.each([
    ['nothingToRestore', { status: 'restored', purchases: [] }],
    ['cancelled', { status: 'cancelled' }],
  ])('returns %s if the store reports %j', async (status, storeResult) => {
    storeClient.restorePurchases.mockResolvedValue(storeResult);

    expect(await billing.restore()).toEqual({ status });
  });

  test('returns nothingToRestore if the server finds the subscription inactive', async () => {
    submitPurchase.mockResolvedValue(EXPIRED_ACCOUNT);

    expect(await billing.restore()).toEqual({ status: 'nothingToRestore' });
  });

  test('returns storeUnreachable if the store rejects', async () => {
    storeClient.restorePurchases.mockRejectedValue(new Error('Store error'));

    expect(await billing.restore()).toEqual({ status: 'storeUnreachable' });
  });
});

describe('getEntitlement', () => {
  test('completes a purchase that never reached the server', async () => {
    expect(await billing.getEntitlement()).toEqual(ACTIVE_ACCOUNT);
    expect(storeClient.finishPurchase).toHaveBeenCalledWith('1001');
  });

  test('returns the account if an unfinished purchase is refused', async () => {
    submitPurchase.mockRejectedValue(buildApiError('purchase_other_account'));

    expect(await billing.getEntitlement()).toEqual(EXPIRED_ACCOUNT);
  });

  test('returns the account if the store is unreachable', async () => {
    storeClient.getUnfinishedPurchases.mockRejectedValue(new Error('Store error'));

    expect(await billing.getEntitlement()).toEqual(EXPIRED_ACCOUNT);
  });

  test('returns the account if the store has not responded in 10 seconds', async () => {
    jest.useFakeTimers();
    storeClient.getUnfinishedPurchases.mockReturnValue(new Promise(() => {}));

    const accountPromise = billing.getEntitlement();
    jest.advanceTimersByTime(10_000);

    expect(await accountPromise).toEqual(EXPIRED_ACCOUNT);
  });
});

test.each([
  ['purchaseProduct', () => billing.purchase('weekly')],
  ['finishPurchase', () => billing.purchase('weekly')],
  ['restorePurchases', () => billing.restore()],
  ['getUnfinishedPurchases', () => billing.getEntitlement()],
])('a rejection of %s goes to reportError', async (methodName, callBilling) => {
  const error = new Error('Store error');
  storeClient[methodName].mockRejectedValue(error);

  await callBilling();

  expect(reportError).toHaveBeenCalledWith(error);
});
