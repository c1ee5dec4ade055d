import type { ReportEntry } from '@weektide/core/report/reportEntries';
import { formatTiming } from '@weektide/core/report/reportLabels';
import { SEVERITY_NAMES } from '@weektide/core/symptoms/symptoms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { ListRow } from '@/design/components/ListRow';
import { useSeverityColors } from '@/design/severityColors';
import { radius, spacing } from '@/design/tokens';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';

export function EntryRow({ entry }: { entry: ReportEntry }): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const { fill, text } = useSeverityColors()[entry.severity];
  return (
    <View accessible style={styles.entry}>
      <ListRow
        title={formatter.formatRelativeDate(entry.date, today)}
        subtitle={formatTiming(entry, formatter)}
        trailing={
          <View style={[styles.badge, { backgroundColor: fill }]}>
            <AppText variant="captionStrong" style={{ color: text }}>
              {SEVERITY_NAMES[entry.severity]}
            </AppText>
          </View>
        }
      />
      {entry.note ? <AppText>{entry.note}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
