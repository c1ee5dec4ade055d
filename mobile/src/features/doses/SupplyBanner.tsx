import type { Formatter } from '@weektide/core/format/formatter';
import { formatCount } from '@weektide/core/format/phrases';
import { getSupplyWarnings, type SupplyWarning } from '@weektide/core/medication/supply';
import type { MedicationPlan } from '@weektide/core/records/medication';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useRemainingSupply } from './useRemainingSupply';

function describeWarning(warning: SupplyWarning, { formatDate }: Formatter): string {
  switch (warning.kind) {
    case 'low':
      return warning.doseCount === 0
        ? 'You have no doses left.'
        : `You have ${formatCount(warning.doseCount, 'dose')} left.`;
    case 'planChanged':
      return 'Your dose has changed since you counted your supply.';
    case 'discardNear':
      return `Your discard date is ${formatDate(warning.discardDate, 'long')}.`;
    case 'discardPassed':
      return `Your discard date passed on ${formatDate(warning.discardDate, 'long')}.`;
  }
}

export function SupplyBanner({ plan }: { plan: MedicationPlan }): ReactElement | null {
  const today = useToday();
  const formatter = useFormatter();
  const supply = useRemainingSupply();
  const warnings = supply ? getSupplyWarnings(supply, plan, today) : [];
  if (warnings.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Package}
      message={warnings.map((warning) => describeWarning(warning, formatter)).join(' ')}
      action={{ label: 'Update supply', onPress: () => router.navigate('/medication/supply') }}
    />
  );
}
