import { listDoseEntries } from '@weektide/core/medication/doseEntries';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { CardList } from '@/design/components/CardList';
import { Screen } from '@/design/components/Screen';
import { useLocale } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useAllRecords } from '@/services/records/useRecords';
import { openDoseFormForToday } from '../doses/doseRoutes';
import { DoseRow } from './DoseRow';
import { EmptyHistory } from './EmptyHistory';

export function HistoryScreen(): ReactElement {
  const { timeZone } = useLocale();
  const { plan, plans } = useDosing();
  const records = useAllRecords('dose');
  const entries = useMemo(
    () => listDoseEntries(records, plans, timeZone),
    [records, plans, timeZone],
  );

  return (
    <Screen
      title="Dose history"
      isScrollable={false}
      footer={
        entries.length > 0 && (
          <Button label="Add a dose" icon={Plus} variant="tonal" onPress={openDoseFormForToday} />
        )
      }
    >
      <CardList
        items={entries}
        getKey={({ id }) => id}
        renderItem={(entry) => <DoseRow entry={entry} />}
        emptyState={<EmptyHistory form={plan.form} />}
      />
    </Screen>
  );
}
