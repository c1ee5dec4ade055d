import type { Account, Entitlement } from '../api/account';

export const TRIAL_DAYS = 7;

export function getTrialEntitlement(trialEndsAt: Date | string | null, now: Date): Entitlement {
  if (trialEndsAt === null) return 'none';
  return now < new Date(trialEndsAt) ? 'trial' : 'expired';
}

/** Returns the entitlement of a cached `account` at `now`: a trial ends, a paid one stays. */
export function getCurrentEntitlement(account: Account, now: Date): Entitlement {
  if (account.entitlement !== 'trial') return account.entitlement;
  return getTrialEntitlement(account.trialEndsAt, now);
}

export function isEntitled(entitlement: Entitlement): boolean {
  return entitlement === 'trial' || entitlement === 'active';
}
