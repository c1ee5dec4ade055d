import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import type { Entitlement } from '@weektide/core/api/account';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { ListRow, type ListRowContent } from '@/design/components/ListRow';
import { useEntitlement } from '@/services/account/useAccount';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { useTrialEnd } from './useTrialEnd';

const STATUS_ROWS: Record<Entitlement, ListRowContent> = {
  none: { icon: Lock, title: 'Trial not started', subtitle: `${TRIAL_DAYS} days free, no payment` },
  trial: { icon: Hourglass, title: 'Free trial' },
  active: { icon: BadgeCheck, title: 'Full access', subtitle: 'Your subscription is active' },
  expired: { icon: Lock, title: 'No active subscription', subtitle: 'Subscribe to keep logging' },
};

export function SubscriptionCard(): ReactElement {
  const entitlement = useEntitlement();
  const trialEnd = useTrialEnd();
  const { subtitle, ...content } = STATUS_ROWS[entitlement];
  // An expired subscriber may have a failed renewal to fix in the store.
  const mayHaveSubscription = entitlement === 'active' || entitlement === 'expired';

  return (
    <Card>
      <ListRow
        {...content}
        subtitle={trialEnd ? `Ends ${trialEnd.text}` : subtitle}
        onPress={entitlement === 'active' ? undefined : () => router.navigate('/paywall')}
      />
      {mayHaveSubscription && <ManageSubscriptionRow />}
    </Card>
  );
}
