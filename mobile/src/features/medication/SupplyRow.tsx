import { formatCount } from '@weektide/core/format/phrases';
import { getLastCoveredDate } from '@weektide/core/medication/supply';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import type { Dosing } from '@/services/records/useDosing';
import { useRemainingSupply } from '../doses/useRemainingSupply';

export function SupplyRow({ dosing: { nextDoseDate, plan } }: { dosing: Dosing }): ReactElement {
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const supply = useRemainingSupply();

  function describeSupply(doseCount: number): string {
    if (doseCount === 0) return 'No doses left';
    const countText = `${formatCount(doseCount, 'dose')} left`;
    if (nextDoseDate === null) return countText;
    const lastDate = getLastCoveredDate(doseCount, nextDoseDate, plan.intervalDays, today);
    return `${countText} · Last one: ${formatRelativeDate(lastDate, today)}`;
  }

  return (
    <ListRow
      icon={Package}
      title="Supply"
      subtitle={supply ? describeSupply(supply.doseCount) : 'Know before you run out'}
      onPress={() => router.navigate('/medication/supply')}
    />
  );
}
