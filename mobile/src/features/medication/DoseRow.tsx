import type { DoseEntry } from '@weektide/core/medication/doseEntries';
import { getMedicationName } from '@weektide/core/medication/products';
import { SITE_NAMES } from '@weektide/core/medication/sites';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { openDose } from '../doses/doseRoutes';
import { formatDoseTime } from '../doses/doseText';

export function DoseRow({ entry }: { entry: DoseEntry }): ReactElement {
  const { id, dose, isFromOnboarding, sameDateCount } = entry;
  const today = useToday();
  const formatter = useFormatter();
  const details = [
    getMedicationName(dose),
    dose.site && SITE_NAMES[dose.site],
    isFromOnboarding && 'From your setup',
  ];
  return (
    <ListRow
      title={`${formatter.formatRelativeDate(dose.date, today)}, ${formatDoseTime(dose, formatter)}`}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <View style={styles.amount}>
          <AppText variant="bodyStrong">{formatter.formatDose(dose.doseMg)}</AppText>
          {sameDateCount > 1 && (
            <AppText variant="captionStrong" color="warning" align="right">
              {`${sameDateCount} doses that day`}
            </AppText>
          )}
        </View>
      }
      onPress={() => openDose(id)}
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end', maxWidth: '40%' } });
