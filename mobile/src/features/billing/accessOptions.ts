import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import type { PlanId } from '@weektide/core/account/subscriptionPlans';
import type { Offer } from '@/services/billing/billing';

/** One choice on the paywall, as the user reads it. */
export interface AccessOption {
  id: PlanId | 'trial';
  title: string;
  priceText: string;
  badge?: string;
  buttonLabel: string;
  terms: string;
}

const WEEKS_PER_YEAR = 52;

const PLAN_NAMES: Record<PlanId, { title: string; period: string }> = {
  weekly: { title: 'Weekly', period: 'week' },
  yearly: { title: 'Yearly', period: 'year' },
};

export const TRIAL_OPTION: AccessOption = {
  id: 'trial',
  title: 'Free trial',
  priceText: `${TRIAL_DAYS} days, no payment`,
  buttonLabel: 'Start free trial',
  terms: `The trial ends by itself after ${TRIAL_DAYS} days. It needs no payment details and never turns into a subscription.`,
};

/** Rounds down, so that the badge never promises more than the yearly plan saves. */
function getSavingsBadge(yearlyPrice: number, weeklyPrice: number): string | undefined {
  const percent = Math.floor(100 - (100 * yearlyPrice) / (weeklyPrice * WEEKS_PER_YEAR));
  return percent > 0 ? `Save ${percent}%` : undefined;
}

export function buildPlanOptions(offers: Offer[], storeName: string): AccessOption[] {
  const weeklyPrice = offers.find(({ planId }) => planId === 'weekly')?.price;
  return offers.map(({ planId, price, displayPrice }) => {
    const { title, period } = PLAN_NAMES[planId];
    const priceText = `${displayPrice} a ${period}`;
    return {
      id: planId,
      title,
      priceText,
      badge: planId === 'yearly' && weeklyPrice ? getSavingsBadge(price, weeklyPrice) : undefined,
      buttonLabel: `Subscribe for ${priceText}`,
      terms: `Charged today. Renews automatically at ${priceText} unless you cancel in ${storeName} at least 24 hours before the ${period} ends.`,
    };
  });
}
