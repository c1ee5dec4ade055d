import { buildExport } from '@weektide/core/transfer/buildExport';
import Share from 'lucide-react-native/icons/share';
import { useCallback, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Divider } from '@/design/components/Divider';
import { ListRow } from '@/design/components/ListRow';
import { Screen } from '@/design/components/Screen';
import { useSetToast } from '@/design/toast/ToastProvider';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useRecordQuery } from '@/services/records/useRecords';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { LOG_KINDS, type LogKind } from './logKinds';
import { listAllRecords } from './recordQueries';
import { useExclusiveTask } from '../common/useExclusiveTask';

const FAILURE_MESSAGE = "Couldn't export. Check that your phone has free space, then try again.";

function LogKindRow({ type, title, icon }: LogKind): ReactElement {
  const formatter = useFormatter();
  const firstDate = useRecordQuery(
    [type],
    useCallback((reader) => reader.getFirstDate(type), [type]),
  );
  const subtitle = firstDate
    ? `Since ${formatter.formatDate(firstDate, 'shortWithYear')}`
    : 'Nothing logged yet';
  return <ListRow icon={icon} title={title} subtitle={subtitle} />;
}

export function ExportScreen(): ReactElement {
  const { fileExchange, getNow } = useServices();
  const { records } = useSession().database;
  const today = useToday();
  const setToast = useSetToast();
  const { isRunning, runTask } = useExclusiveTask();

  function shareExport(): void {
    runTask(
      () =>
        fileExchange.shareFile({
          fileName: `weektide-${today}.zip`,
          mimeType: 'application/zip',
          content: buildExport(listAllRecords(records), getNow()),
        }),
      () => setToast({ message: FAILURE_MESSAGE }),
    );
  }

  return (
    <Screen
      title="Export"
      footer={
        <Button
          label="Export everything"
          icon={Share}
          isLoading={isRunning}
          onPress={shareExport}
        />
      }
    >
      <Card>
        <CardHeader
          title="Your data is yours"
          subtitle="One ZIP file, with a spreadsheet (CSV) for each log. It works offline and without a subscription."
        />
        {LOG_KINDS.map((kind) => (
          <LogKindRow key={kind.type} {...kind} />
        ))}
        <Divider />
        <Caption>
          A JSON file holds all of these, plus your plan, food library and settings. Meal photos are
          not included.
        </Caption>
      </Card>
      <Banner message="Anyone who has the file can read your health data, so share it with care." />
    </Screen>
  );
}
