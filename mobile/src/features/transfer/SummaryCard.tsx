import { findDateRange } from '@weektide/core/transfer/importSummary';
import type { LogRecord } from '@weektide/core/transfer/importTypes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useFormatter } from '@/services/calendar/calendarContext';
import { formatEntryCount } from './entryText';

interface SummaryCardProps {
  fileName: string;
  newRecords: LogRecord[];
  existingCount: number;
  skippedCount: number;
}

export function SummaryCard({
  fileName,
  newRecords,
  existingCount,
  skippedCount,
}: SummaryCardProps): ReactElement {
  const formatter = useFormatter();
  const range = findDateRange(newRecords);
  const title = range
    ? `${formatEntryCount(newRecords.length, formatter)} to add`
    : 'Nothing to add';
  useAnnouncement(title);

  return (
    <Card>
      <View>
        <Caption>{fileName}</Caption>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textSecondary">
          {range ? formatter.formatDateRange(range) : 'This file has no new entries.'}
        </AppText>
        {skippedCount > 0 && (
          <Caption>{`${formatter.formatNumber(skippedCount)} skipped, listed below`}</Caption>
        )}
      </View>
      {existingCount > 0 && (
        <Banner
          message={`You already have ${formatEntryCount(existingCount, formatter)} from this file. What you have logged stays as it is.`}
        />
      )}
    </Card>
  );
}
