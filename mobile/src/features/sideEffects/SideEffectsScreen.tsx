import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import { useCloseScreen } from '@/design/useCloseScreen';
import { useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { useRecordsOnDate } from '@/services/records/useRecords';
import { DateChip } from '../common/DateChip';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { AddSymptomCard } from './AddSymptomCard';
import { SideEffectEditor } from './SideEffectEditor';
import { useLogSymptom } from './useSymptoms';

/** Every change is saved as it is made. */
export function SideEffectsScreen(): ReactElement {
  const today = useToday();
  const closeScreen = useCloseScreen();
  const [date, setDate] = useState(useSelectedDate());
  const [customText, setCustomText] = useState('');
  const entries = useRecordsOnDate('sideEffect', date);
  const logSymptom = useLogSymptom(date);
  const customSymptom = customText.trim();
  useDiscardGuard(customSymptom !== '', customText, 'sideEffect');

  function addCustomSymptom(): void {
    if (customSymptom && logSymptom(customSymptom)) setCustomText('');
  }

  function finishEditing(): void {
    addCustomSymptom();
    closeScreen();
  }

  return (
    <Screen
      title="Side effects"
      exit="close"
      headerAction={<DateChip label="Date" value={date} maxDate={today} onChange={setDate} />}
      footer={<Button label="Done" onPress={finishEditing} />}
    >
      {entries.map((record) => (
        <SideEffectEditor key={record.id} record={record} />
      ))}
      <AddSymptomCard
        date={date}
        customText={customText}
        onChangeCustomText={setCustomText}
        onAddCustom={addCustomSymptom}
      />
    </Screen>
  );
}
