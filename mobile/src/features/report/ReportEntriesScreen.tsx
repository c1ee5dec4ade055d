import { selectEntries } from '@weektide/core/report/entrySelection';
import { getColumnName } from '@weektide/core/report/reportLabels';
import { COLUMN_INDEXES, GRID_AXES } from '@weektide/core/report/symptomGrid';
import { getSymptomName } from '@weektide/core/symptoms/symptoms';
import { useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useCallback, type ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { CardList } from '@/design/components/CardList';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { useLocale } from '@/services/calendar/calendarContext';
import { useRecordQuery } from '@/services/records/useRecords';
import { EntryRow } from './EntryRow';
import { readEntries, REPORT_TYPES } from './readReport';

type EntriesParams = Partial<
  Record<'from' | 'to' | 'strengthKey' | 'symptomKey' | 'axis' | 'columnIndex', string>
>;

/** The entries of a grid row or cell. Without `axis`, those of a symptom before the first dose. */
export function ReportEntriesScreen(): ReactElement {
  const params = useLocalSearchParams<EntriesParams>();
  const { timeZone } = useLocale();
  // A deep link can omit or repeat a parameter. As text, such a date is safe in the query.
  const from = String(params.from);
  const to = String(params.to);
  const entriesInRange = useRecordQuery(
    REPORT_TYPES,
    useCallback((records) => readEntries(records, { from, to }, timeZone), [from, to, timeZone]),
  );

  const axis = GRID_AXES.find((name) => name === params.axis);
  const columnIndex = COLUMN_INDEXES.find((index) => String(index) === params.columnIndex);
  const entries = selectEntries(entriesInRange, { ...params, axis, columnIndex }).reverse();

  return (
    <Screen
      title={getSymptomName(entries[0]?.symptom ?? 'Side effects')}
      isScrollable={false}
      headerAction={
        axis && columnIndex !== undefined && <Caption>{getColumnName(axis, columnIndex)}</Caption>
      }
    >
      <CardList
        items={entries}
        getKey={({ date }) => date}
        renderItem={(entry) => <EntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No entries here"
            message="Go back to the report and choose a symptom."
          />
        }
      />
    </Screen>
  );
}
