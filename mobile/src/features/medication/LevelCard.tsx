import type { LevelSeries } from '@weektide/core/medication/level';
import { endOfMinute } from 'date-fns/endOfMinute';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { EmptyState } from '@/design/components/EmptyState';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useClockValue, useLocale } from '@/services/calendar/calendarContext';
import { useRecordQuery } from '@/services/records/useRecords';
import { getSeriesColor, LevelChart } from './LevelChart';
import { getSeriesName } from './levelText';
import { readLevelSeries } from './readLevelSeries';

function useLevelSeries(): LevelSeries[] {
  const { timeZone } = useLocale();
  // The clock ticks once a minute, and a dose logged since its last tick must count as taken.
  const nowMs = useClockValue((now) => endOfMinute(now).getTime());
  return useRecordQuery(
    ['dose', 'medicationPlan'],
    useCallback(
      (records) => readLevelSeries(records, new Date(nowMs), timeZone),
      [nowMs, timeZone],
    ),
  );
}

function SeriesLegend({ allSeries }: { allSeries: LevelSeries[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {allSeries.map((series, index) => (
        <Row key={index}>
          <View style={[styles.swatch, { backgroundColor: colors[getSeriesColor(index)] }]} />
          <Caption>{`${getSeriesName(series)} (${index === 0 ? 'latest' : 'earlier'})`}</Caption>
        </Row>
      ))}
    </View>
  );
}

export function LevelCard(): ReactElement {
  const { colors } = useTheme();
  const allSeries = useLevelSeries();
  const scaleNote = allSeries.length > 1 ? 'Each line has its own scale. ' : '';
  return (
    <Card>
      <CardHeader title="Estimated level">
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Caption>Illustrative estimate</Caption>
        </View>
      </CardHeader>
      {allSeries.length === 0 ? (
        <EmptyState
          icon={ChartLine}
          title="Nothing to chart yet"
          message="Log a dose to see how the level rises and falls."
        />
      ) : (
        <>
          <LevelChart allSeries={allSeries} />
          {allSeries.length > 1 && <SeriesLegend allSeries={allSeries} />}
          <Caption>{`${scaleNote}The dotted part assumes no further dose.`}</Caption>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.pill },
  swatch: { width: spacing.md, height: 3, borderRadius: radius.pill },
});
