import type { Store } from '../api/billing';

export const PLAN_IDS = ['weekly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The subscription product ids, which are the same in App Store Connect and Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  weekly: 'weektide_weekly',
  yearly: 'weektide_yearly',
};

export const MANAGE_SUBSCRIPTION_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};
