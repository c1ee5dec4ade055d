import { FlashList } from '@shopify/flash-list';
import { listDoseEntries, type DoseEntry } from '@weektide/core/medication/doseEntries';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useAllRecords } from '@/services/records/useRecords';
import { openDoseFormForToday } from '../doses/doseRoutes';
import { DoseRow } from './DoseRow';
import { EmptyHistory } from './EmptyHistory';

function isSameMonth(entry: DoseEntry, other: DoseEntry | undefined): boolean {
  return entry.dose.date.slice(0, 7) === other?.dose.date.slice(0, 7);
}

interface HistoryItemProps {
  entry: DoseEntry;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** The items of one month together look like a titled card. */
function HistoryItem({ entry, isFirstOfMonth, isLastOfMonth }: HistoryItemProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <>
      {isFirstOfMonth && (
        <AppText role="heading" variant="captionStrong" color="textSecondary" style={styles.month}>
          {formatDate(entry.dose.date, 'monthWithYear')}
        </AppText>
      )}
      <View
        style={[
          styles.row,
          { backgroundColor: colors.surface },
          isFirstOfMonth && styles.firstRow,
          isLastOfMonth && styles.lastRow,
        ]}
      >
        <DoseRow entry={entry} />
      </View>
    </>
  );
}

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
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        // Holding the scroll position would hide a dose that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyHistory form={plan.form} />}
        renderItem={({ item, index }) => (
          <HistoryItem
            entry={item}
            isFirstOfMonth={!isSameMonth(item, entries[index - 1])}
            isLastOfMonth={!isSameMonth(item, entries[index + 1])}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  firstRow: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
