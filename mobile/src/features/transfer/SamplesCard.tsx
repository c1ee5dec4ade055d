import { selectSamples } from '@weektide/core/transfer/importSummary';
import type { LogRecord } from '@weektide/core/transfer/importTypes';
import type { ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { ListRow } from '@/design/components/ListRow';
import { Row } from '@/design/components/Row';
import { useFormatter } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { formatEntry, formatEntryCount } from './entryText';
import type { LogKind } from './logKinds';

/** Shows the count and a few examples of the `records` of one `kind`, if there are any. */
export function SamplesCard({
  kind,
  records,
}: {
  kind: LogKind;
  records: LogRecord[];
}): ReactElement | null {
  const formatter = useFormatter();
  const units = usePreferences();
  const kindRecords = records.filter(({ type }) => type === kind.type);
  if (kindRecords.length === 0) return null;

  const samples = selectSamples(kindRecords);
  const entryCount = formatEntryCount(kindRecords.length, formatter);
  return (
    <Card>
      <ListRow
        icon={kind.icon}
        title={kind.title}
        subtitle={samples.length < kindRecords.length ? `${entryCount}, such as these` : entryCount}
      />
      <Divider />
      {samples.map((record) => (
        <Row key={record.id} accessible isSpaced isWrapping>
          <AppText>{formatEntry(record, formatter, units)}</AppText>
          <Caption>{formatter.formatDate(record.payload.date, 'shortWithYear')}</Caption>
        </Row>
      ))}
    </Card>
  );
}
