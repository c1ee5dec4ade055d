import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { convertToMl, GLASS_SIZES } from '@weektide/core/units/water';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { MetricCard } from '@/design/components/MetricCard';
import { WaterGlass } from '@/design/components/WaterGlass';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useServices } from '@/services/services';
import { useSaveChanges } from '../common/useSaveChanges';
import { useWaterProgress } from './useWaterSummary';

const NO_BREAK_SPACE = '\u00a0';

export function WaterCard({ date }: { date: CalendarDate }): ReactElement {
  const { createId } = useServices();
  const { formatWater, getWaterParts } = useFormatter();
  const { waterUnit } = usePreferences();
  const { totalMl, targetMl } = useWaterProgress(date);
  const saveChanges = useSaveChanges();
  const glassMl = convertToMl(GLASS_SIZES[waterUnit], waterUnit);
  const glassText = formatWater(glassMl, waterUnit);

  function addGlass(): void {
    saveChanges(
      [{ type: 'water', id: createId(), payload: { date, ml: glassMl } }],
      `Added ${glassText}`,
    );
  }

  return (
    <MetricCard
      artwork={<WaterGlass fraction={totalMl / targetMl} />}
      parts={getWaterParts(totalMl, waterUnit)}
      caption={`Water · goal ${formatWater(targetMl, waterUnit).replaceAll(' ', NO_BREAK_SPACE)}`}
      accessibilityLabel={`Water: ${formatWater(totalMl, waterUnit)} of ${formatWater(targetMl, waterUnit)}`}
      onPress={() => router.navigate('/log/water')}
    >
      <Button
        label={glassText}
        accessibilityLabel={`Add ${glassText} of water`}
        icon={Plus}
        variant="tonal"
        isCompact
        onPress={addGlass}
      />
    </MetricCard>
  );
}
