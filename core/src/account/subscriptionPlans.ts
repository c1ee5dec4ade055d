export const PLAN_IDS = ['weekly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The subscription product ids, which are the same in App Store Connect and Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  weekly: 'weektide_weekly',
  yearly: 'weektide_yearly',
};
