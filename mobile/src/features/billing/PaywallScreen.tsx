import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { HeroScreen } from '@/design/components/HeroScreen';
import { useEntitlement } from '@/services/account/useAccount';
import { LegalLinks } from '../common/LegalLinks';
import { CheckoutScreen } from './CheckoutScreen';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { PaywallHero } from './PaywallHero';

/** A subscriber gets here by a link, or when a delayed payment completes while it is open. */
export function PaywallScreen(): ReactElement {
  if (useEntitlement() !== 'active') return <CheckoutScreen />;
  return (
    <HeroScreen hero={<PaywallHero />}>
      <Card>
        <ManageSubscriptionRow />
        <LegalLinks />
      </Card>
    </HeroScreen>
  );
}
