import {
  MANAGE_SUBSCRIPTION_URLS,
  PLAN_IDS,
  PRODUCT_IDS,
  type PlanId,
} from '@weektide/core/account/subscriptionPlans';
import type { Account } from '@weektide/core/api/account';
import type { PurchaseRequest } from '@weektide/core/api/billing';
import { errorResponseSchema } from '@weektide/core/api/error';
import type { StoreClient, StoreProduct, StorePurchase } from './storeClient';

export interface Offer extends StoreProduct {
  planId: PlanId;
}

/** Why a purchase or restore left the entitlement unchanged. */
export type BillingFailure =
  /** The user closed the store's sheet. */
  | 'cancelled'
  /** The store awaits an approval or a delayed payment. `getEntitlement` completes it. */
  | 'pending'
  /** The store declined the payment, or the server rejected the receipt. */
  | 'refused'
  | 'storeUnreachable'
  /** The user has paid, but the server has not confirmed it. `getEntitlement` retries. */
  | 'unconfirmed'
  /** The subscription belongs to another Weektide account. */
  | 'otherAccount'
  | 'nothingToRestore';

export type BillingOutcome = { status: 'purchased'; account: Account } | { status: BillingFailure };

export interface Billing {
  /** The store's page on which the user changes or cancels the subscription. */
  manageSubscriptionUrl: string;
  /** Returns the plans that the store sells, in `PLAN_IDS` order. Rejects if it is unreachable. */
  getOffers: () => Promise<Offer[]>;
  /** Never rejects. */
  purchase: (planId: PlanId) => Promise<BillingOutcome>;
  /** Never rejects. */
  restore: () => Promise<BillingOutcome>;
  /** Submits unfinished purchases, then reads the account. Rejects if the server is unreachable. */
  getEntitlement: () => Promise<Account>;
}

interface BillingDependencies {
  storeClient: StoreClient;
  userId: string;
  /** `POST /billing/purchases`. Rejects with an error that has the response's `code`. */
  submitPurchase: (request: PurchaseRequest) => Promise<Account>;
  /** `GET /account`. */
  getAccount: () => Promise<Account>;
  reportError: (error: unknown) => void;
}

/** How long `getEntitlement` waits for unfinished purchases. Their submission goes on afterwards. */
const SUBMISSION_TIMEOUT_MS = 10_000;

const FAILURES_BY_ERROR_CODE: Partial<Record<string, BillingFailure>> = {
  purchase_invalid: 'refused',
  purchase_pending: 'pending',
  purchase_other_account: 'otherAccount',
};

function handleStoreError(
  { reportError }: BillingDependencies,
  error: unknown,
): { status: 'storeUnreachable' } {
  reportError(error);
  return { status: 'storeUnreachable' };
}

/** Finishes `purchase` only after the server has stored it, so the store redelivers it until then. */
async function confirmPurchase(
  { storeClient, submitPurchase, reportError }: BillingDependencies,
  purchase: StorePurchase,
): Promise<BillingOutcome> {
  try {
    const account = await submitPurchase({ store: storeClient.store, receipt: purchase.receipt });
    await storeClient.finishPurchase(purchase.id).catch(reportError);
    if (account.entitlement !== 'active') return { status: 'nothingToRestore' };
    return { status: 'purchased', account };
  } catch (error) {
    reportError(error);
    const code = errorResponseSchema.safeParse(error).data?.code ?? '';
    return { status: FAILURES_BY_ERROR_CODE[code] ?? 'unconfirmed' };
  }
}

async function getOffers({ storeClient }: BillingDependencies): Promise<Offer[]> {
  const products = await storeClient.getProducts(Object.values(PRODUCT_IDS));
  return PLAN_IDS.flatMap((planId) => {
    const product = products.find(({ productId }) => productId === PRODUCT_IDS[planId]);
    return product ? { ...product, planId } : [];
  });
}

async function restorePurchases(dependencies: BillingDependencies): Promise<BillingOutcome> {
  const result = await dependencies.storeClient
    .restorePurchases()
    .catch((error: unknown) => handleStoreError(dependencies, error));
  if (result.status !== 'restored') return result;

  const outcomes = await Promise.all(
    result.purchases.map((purchase) => confirmPurchase(dependencies, purchase)),
  );
  const success = outcomes.find(({ status }) => status === 'purchased');
  return success ?? outcomes[0] ?? { status: 'nothingToRestore' };
}

async function purchasePlan(
  dependencies: BillingDependencies,
  planId: PlanId,
): Promise<BillingOutcome> {
  const result = await dependencies.storeClient
    .purchaseProduct(PRODUCT_IDS[planId], dependencies.userId)
    .catch((error: unknown) => handleStoreError(dependencies, error));
  if (result.status === 'alreadyOwned') return restorePurchases(dependencies);
  if (result.status !== 'purchased') return { status: result.status };

  const outcome = await confirmPurchase(dependencies, result.purchase);
  return outcome.status === 'nothingToRestore' ? { status: 'refused' } : outcome;
}

async function submitUnfinishedPurchases(dependencies: BillingDependencies): Promise<void> {
  const purchases = await dependencies.storeClient.getUnfinishedPurchases();
  await Promise.all(purchases.map((purchase) => confirmPurchase(dependencies, purchase)));
}

async function getEntitlement(dependencies: BillingDependencies): Promise<Account> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    submitUnfinishedPurchases(dependencies).catch(dependencies.reportError),
    new Promise((resolve) => {
      timer = setTimeout(resolve, SUBMISSION_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  return dependencies.getAccount();
}

export function createBilling(dependencies: BillingDependencies): Billing {
  return {
    manageSubscriptionUrl: MANAGE_SUBSCRIPTION_URLS[dependencies.storeClient.store],
    getOffers: () => getOffers(dependencies),
    purchase: (planId) => purchasePlan(dependencies, planId),
    restore: () => restorePurchases(dependencies),
    getEntitlement: () => getEntitlement(dependencies),
  };
}
