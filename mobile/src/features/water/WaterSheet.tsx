import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { convertFromMl, convertToMl, GLASS_SIZES } from '@weektide/core/units/water';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Sheet } from '@/design/components/Sheet';
import { Ruler } from '@/design/ruler/Ruler';
import { useCloseScreen } from '@/design/useCloseScreen';
import {
  useFormatter,
  useLocale,
  useSelectedDate,
  useToday,
} from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { useRecord } from '@/services/records/useRecords';
import { useServices } from '@/services/services';
import { DateChip } from '../common/DateChip';
import { SavedEntryButtons } from '../common/SavedEntryButtons';
import { SavedStatus } from '../common/SavedStatus';
import { WaterUnitControl } from '../common/UnitControls';
import { useSaveChanges } from '../common/useSaveChanges';
import { useSetUnits } from '../common/useSetUnits';
import { WaterEntryChips } from './WaterEntryChips';
import { buildWaterScale } from './waterScale';

/** One visit is one entry: a second drag corrects it. */
export function WaterSheet(): ReactElement {
  const { createId, playHapticTick } = useServices();
  const { formatWater, formatDate } = useFormatter();
  const { decimalSeparator } = useLocale();
  const { waterUnit } = usePreferences();
  const today = useToday();
  const setUnits = useSetUnits();
  const saveChanges = useSaveChanges();
  const closeScreen = useCloseScreen();

  const [id, setId] = useState(createId);
  const [newEntryDate, setNewEntryDate] = useState(useSelectedDate());
  const entry = useRecord('water', id);
  const { date, ml } = entry ?? {
    date: newEntryDate,
    ml: convertToMl(GLASS_SIZES[waterUnit], waterUnit),
  };

  function saveAmount(newMl: number): boolean {
    const message = `${entry ? 'Changed to' : 'Added'} ${formatWater(newMl, waterUnit)}`;
    return saveChanges([{ type: 'water', id, payload: { date, ml: newMl } }], message);
  }

  function changeDate(newDate: CalendarDate): void {
    setNewEntryDate(newDate);
    if (entry)
      saveChanges(
        [{ type: 'water', id, payload: { date: newDate, ml } }],
        `Moved to ${formatDate(newDate, 'short')}`,
      );
  }

  return (
    <Sheet
      title="Water"
      headerAction={<DateChip label="Date" value={date} maxDate={today} onChange={changeDate} />}
    >
      <WaterUnitControl value={waterUnit} onChange={(unit) => setUnits({ waterUnit: unit })} />
      <Ruler
        key={waterUnit}
        label="Water amount"
        valueText={formatWater(ml, waterUnit)}
        scale={buildWaterScale(waterUnit, decimalSeparator)}
        value={convertFromMl(ml, waterUnit)}
        onChange={(value) => saveAmount(convertToMl(value, waterUnit))}
        onTick={playHapticTick}
      >
        <SavedStatus isSaved={entry !== undefined} />
      </Ruler>
      <WaterEntryChips
        date={date}
        selectedId={id}
        onSelect={(selectedId) => setId(selectedId ?? createId())}
      />
      {entry ? (
        <SavedEntryButtons
          onDelete={() =>
            saveChanges([{ type: 'water', id, payload: null }], 'Water entry deleted')
          }
        />
      ) : (
        <Button
          label={`Add ${formatWater(ml, waterUnit)}`}
          onPress={() => saveAmount(ml) && closeScreen()}
        />
      )}
    </Sheet>
  );
}
