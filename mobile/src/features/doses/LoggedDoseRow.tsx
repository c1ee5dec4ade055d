import type { DoseEntry } from '@weektide/core/medication/doseEntries';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Divider } from '@/design/components/Divider';
import { ListRow } from '@/design/components/ListRow';
import { useTheme } from '@/design/theme';
import { MIN_TOUCH_SIZE } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { openDose } from './doseRoutes';
import { formatAmountAndSite, formatDoseTime } from './doseText';

/** Shows that today's dose is logged, and opens it. */
export function LoggedDoseRow({ entry }: { entry: DoseEntry }): ReactElement {
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <>
      <Divider />
      <ListRow
        title={`Taken today, ${formatDoseTime(entry.dose, formatter)}`}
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
          message={`${entry.sameDateCount} doses are logged for today.`}
          action={{ label: 'Review doses', onPress: () => router.navigate('/medication/history') }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ check: { width: MIN_TOUCH_SIZE, alignItems: 'center' } });
