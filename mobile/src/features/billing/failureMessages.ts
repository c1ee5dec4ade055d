import type { BillingFailure } from '@/services/billing/billing';

export interface FailureMessage {
  tone: 'info' | 'warning' | 'error';
  message: string;
}

export function getFailureMessage(failure: BillingFailure, storeName: string): FailureMessage {
  const messages: Record<BillingFailure, FailureMessage> = {
    cancelled: { tone: 'info', message: 'Canceled. You were not charged.' },
    pending: {
      tone: 'info',
      message: `Your payment is waiting for approval. Full access starts once ${storeName} confirms it, so open Weektide again then.`,
    },
    refused: {
      tone: 'error',
      message: `The purchase didn't go through. Check your payment method in ${storeName} and try again.`,
    },
    storeUnreachable: {
      tone: 'error',
      message: `Can't reach ${storeName}. Check your connection and try again.`,
    },
    unconfirmed: {
      tone: 'warning',
      message:
        "You have paid, but we couldn't confirm it yet. There is no need to pay again: we retry each time you open Weektide.",
    },
    otherAccount: {
      tone: 'error',
      message:
        'This subscription belongs to another Weektide account. Sign in with the email you used when you subscribed.',
    },
    nothingToRestore: {
      tone: 'info',
      message: `No active subscription found. Check that you are signed in to ${storeName} with the account that paid.`,
    },
  };
  return messages[failure];
}
