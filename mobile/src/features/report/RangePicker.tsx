import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '@/design/components/Caption';
import { Row } from '@/design/components/Row';
import { SegmentedControl, type SegmentOption } from '@/design/components/SegmentedControl';
import { useToday } from '@/services/calendar/calendarContext';
import { DateChip } from '../common/DateChip';
import type { RangePreset, ReportRange } from './useReportRange';

const PRESET_OPTIONS: SegmentOption<RangePreset>[] = [
  { value: 'fourWeeks', label: '4 weeks' },
  { value: 'twelveWeeks', label: '12 weeks' },
  { value: 'all', label: 'All' },
  { value: 'custom', label: 'Custom' },
];

export function RangePicker({
  preset,
  range,
  selectPreset,
  setCustomRange,
}: ReportRange): ReactElement {
  const today = useToday();
  return (
    <>
      <SegmentedControl
        label="Report range"
        options={PRESET_OPTIONS}
        value={preset}
        onChange={selectPreset}
      />
      {preset === 'custom' && (
        <Row isWrapping style={styles.dates}>
          <DateChip
            label="From"
            value={range.from}
            maxDate={range.to}
            onChange={(from) => setCustomRange({ ...range, from })}
          />
          <Caption>to</Caption>
          <DateChip
            label="To"
            value={range.to}
            minDate={range.from}
            maxDate={today}
            onChange={(to) => setCustomRange({ ...range, to })}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dates: { justifyContent: 'center' } });
