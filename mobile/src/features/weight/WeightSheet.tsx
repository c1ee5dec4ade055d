import { convertFromKg, convertToKg } from '@weektide/core/units/weight';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Sheet } from '@/design/components/Sheet';
import { Ruler } from '@/design/ruler/Ruler';
import { useCloseScreen } from '@/design/useCloseScreen';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useServices } from '@/services/services';
import { DateChip } from '../common/DateChip';
import { SavedEntryButtons } from '../common/SavedEntryButtons';
import { SavedStatus } from '../common/SavedStatus';
import { WeightUnitControl } from '../common/UnitControls';
import { useSetUnits } from '../common/useSetUnits';
import { useWeighIn } from './useWeighIn';
import { buildWeightScale, getRulerUnit } from './weightScale';

/** `id` edits the weigh-in of that date. */
export function WeightSheet(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { playHapticTick } = useServices();
  const { formatWeight } = useFormatter();
  const { decimalSeparator } = useLocale();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const setUnits = useSetUnits();
  const closeScreen = useCloseScreen();
  const { date, kg, isSaved, saveWeight, changeDate, deleteWeight } = useWeighIn(id);
  const rulerUnit = getRulerUnit(weightUnit);

  return (
    <Sheet
      title="Weight"
      headerAction={<DateChip label="Date" value={date} maxDate={today} onChange={changeDate} />}
    >
      <WeightUnitControl value={weightUnit} onChange={(unit) => setUnits({ weightUnit: unit })} />
      <Ruler
        key={weightUnit}
        label="Weight"
        valueText={formatWeight(kg, weightUnit)}
        scale={buildWeightScale(weightUnit, decimalSeparator)}
        value={convertFromKg(kg, rulerUnit)}
        onChange={(value) => saveWeight(convertToKg(value, rulerUnit))}
        onTick={playHapticTick}
      >
        <SavedStatus isSaved={isSaved} />
      </Ruler>
      {isSaved ? (
        <SavedEntryButtons onDelete={deleteWeight} />
      ) : (
        <Button
          label={`Save ${formatWeight(kg, weightUnit)}`}
          onPress={() => saveWeight(kg) && closeScreen()}
        />
      )}
    </Sheet>
  );
}
