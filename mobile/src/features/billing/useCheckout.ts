import { useMutation } from '@tanstack/react-query';
import type { PlanId } from '@weektide/core/account/subscriptionPlans';
import { useRef } from 'react';
import { useSetToast } from '@/design/toast/ToastProvider';
import { useCloseScreen } from '@/design/useCloseScreen';
import { useStoreAccount } from '@/services/account/useAccount';
import { startTrial } from '@/services/api/accountApi';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import type { BillingOutcome } from '@/services/billing/billing';
import { useBilling } from '@/services/billing/useBilling';
import { useSession } from '@/services/session/sessionContext';
import { getFailureMessage, type FailureMessage } from './failureMessages';
import { useAppStore } from './useAppStore';

type CheckoutAction = PlanId | 'trial' | 'restore';

interface Checkout {
  /** Closes the route on success. Does nothing while another action runs. */
  runAction: (action: CheckoutAction) => void;
  runningAction: CheckoutAction | null;
  /** Why the last action granted nothing. */
  failure: FailureMessage | null;
}

export function useCheckout(): Checkout {
  const { http } = useSession();
  const { storeName } = useAppStore();
  const billing = useBilling();
  const storeAccount = useStoreAccount();
  const closeScreen = useCloseScreen();
  const setToast = useSetToast();
  // `isPending` changes a render later, too late to stop a double tap.
  const isRunningRef = useRef(false);

  const {
    mutate,
    isPending,
    variables,
    data: outcome,
    error,
  } = useMutation({
    mutationFn: async (action: CheckoutAction): Promise<BillingOutcome> => {
      if (action === 'trial') return { status: 'purchased', account: await startTrial(http) };
      return action === 'restore' ? billing.restore() : billing.purchase(action);
    },
    onSuccess: (result) => {
      if (result.status !== 'purchased') return;
      storeAccount(result.account);
      if (result.account.entitlement === 'active')
        setToast({ message: 'You have full access. Thank you!' });
      closeScreen();
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function runAction(action: CheckoutAction): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(action);
  }

  function getFailure(): FailureMessage | null {
    if (error) return { tone: 'error', message: getRequestErrorMessage(error) };
    if (!outcome || outcome.status === 'purchased') return null;
    return getFailureMessage(outcome.status, storeName);
  }

  return { runAction, runningAction: isPending ? variables : null, failure: getFailure() };
}
