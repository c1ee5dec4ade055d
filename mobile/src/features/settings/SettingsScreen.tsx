import type { ReactElement } from 'react';
import { Screen } from '@/design/components/Screen';
import { SubscriptionCard } from '../billing/SubscriptionCard';
import { AccountCard } from './AccountCard';
import { DataCard } from './DataCard';
import { PlanCard } from './PlanCard';
import { UnitsCard } from './UnitsCard';

export function SettingsScreen(): ReactElement {
  return (
    <Screen isTab title="Settings">
      <SubscriptionCard />
      <PlanCard />
      <UnitsCard />
      <DataCard />
      <AccountCard />
    </Screen>
  );
}
