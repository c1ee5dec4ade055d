import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { useEntitlement } from '@/services/account/useAccount';
import { useTrialEnd } from './useTrialEnd';

const TRIAL_NOTICE_DAYS = 2;

function useAccessMessage(): string | null {
  const entitlement = useEntitlement();
  const trialEnd = useTrialEnd();
  if (entitlement === 'none')
    return `Start your ${TRIAL_DAYS}-day free trial to begin logging. No payment details needed.`;
  if (entitlement === 'expired')
    return 'Logging is paused until you subscribe. Your history is still yours to read and export.';
  if (trialEnd && trialEnd.remainingDayCount <= TRIAL_NOTICE_DAYS)
    return `Your free trial ends ${trialEnd.text}. Subscribe to keep logging.`;
  return null;
}

export function AccessBanner(): ReactElement | null {
  const message = useAccessMessage();
  if (!message) return null;
  return (
    <Banner
      message={message}
      action={{ label: 'See plans', onPress: () => router.navigate('/paywall') }}
    />
  );
}
