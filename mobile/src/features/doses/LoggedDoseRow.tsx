import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { listDoseEntries } from '@weektide/core/medication/doseEntries';
import type { MedicationPlan } from '@weektide/core/records/medication';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Divider } from '@/design/components/Divider';
import { ListRow } from '@/design/components/ListRow';
import { useTheme } from '@/design/theme';
import { MIN_TOUCH_SIZE } from '@/design/tokens';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';
import { useRecordsOnDate } from '@/services/records/useRecords';
import { openDose } from './doseRoutes';
import { formatAmountAndSite, formatDoseTime } from './doseText';

interface LoggedDoseRowProps {
  date: CalendarDate;
  plans: MedicationPlan[];
}

/** Shows the latest dose taken on `date`, if there is one, and opens it. */
export function LoggedDoseRow({ date, plans }: LoggedDoseRowProps): ReactElement | null {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { timeZone } = useLocale();
  const today = useToday();
  const records = useRecordsOnDate('dose', date);
  const entry = listDoseEntries(records, plans, timeZone).find(({ dose }) => dose.date === date);
  if (!entry) return null;

  const dateText = date === today ? 'today' : formatter.formatDate(date, 'short');
  return (
    <>
      <Divider />
      <ListRow
        title={`Taken ${dateText}, ${formatDoseTime(entry.dose, formatter)}`}
        subtitle={formatAmountAndSite(entry.dose, formatter)}
        leading={
          <View style={styles.check}>
            <CircleCheck size={32} color={colors.surface} fill={colors.success} />
          </View>
        }
        onPress={() => openDose(entry.id)}
      />
      {entry.sameDateCount > 1 && (
        <Banner
          tone="warning"
          message={`${entry.sameDateCount} doses are logged for ${dateText}.`}
          action={{ label: 'Review doses', onPress: () => router.navigate('/medication/history') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ check: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
