import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { SEVERITIES, type SideEffect } from '@weektide/core/records/dailyLogs';
import { MAX_NOTE_LENGTH } from '@weektide/core/records/limits';
import type { StoredRecord } from '@weektide/core/records/recordTypes';
import { getSideEffectId, getSymptomName, SEVERITY_NAMES } from '@weektide/core/symptoms/symptoms';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { TextField } from '@/design/components/TextField';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useSession } from '@/services/session/sessionContext';
import { useSaveChanges } from '../common/useSaveChanges';
import { MoveButton } from './MoveButton';
import { StrongSymptomNote } from './StrongSymptomNote';

const SEVERITY_OPTIONS = SEVERITIES.map((severity) => ({
  value: severity,
  label: SEVERITY_NAMES[severity],
}));

export function SideEffectEditor({
  record: { id, payload: entry },
}: {
  record: StoredRecord<'sideEffect'>;
}): ReactElement {
  const { records } = useSession().database;
  const { formatDate } = useFormatter();
  const saveChanges = useSaveChanges();
  const name = getSymptomName(entry.symptom);
  const deletion = { type: 'sideEffect', id, payload: null } as const;

  function updateEntry(fields: Partial<SideEffect>, message?: string): void {
    saveChanges([{ type: 'sideEffect', id, payload: { ...entry, ...fields } }], message);
  }

  function moveEntry(date: CalendarDate): void {
    const payload = { ...entry, date };
    const newId = getSideEffectId(payload);
    const suffix = records.getById('sideEffect', newId) ? ", replacing that day's rating" : '';
    saveChanges(
      [deletion, { type: 'sideEffect', id: newId, payload }],
      `Moved to ${formatDate(date, 'short')}${suffix}`,
    );
  }

  return (
    <Card>
      <CardHeader title={name}>
        <Row>
          <MoveButton symptomName={name} date={entry.date} onMove={moveEntry} />
          <IconButton
            icon={Trash}
            label={`Delete ${name}`}
            color="textSecondary"
            onPress={() => saveChanges([deletion], `${name} deleted`)}
          />
        </Row>
      </CardHeader>
      <SegmentedControl
        label={`${name} rating`}
        options={SEVERITY_OPTIONS}
        value={entry.severity}
        onChange={(severity) =>
          updateEntry({ severity }, `${name} rated ${SEVERITY_NAMES[severity].toLowerCase()}`)
        }
      />
      {entry.severity === 3 && <StrongSymptomNote />}
      <TextField
        label="Note (optional)"
        value={entry.note ?? ''}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => updateEntry({ note: note || null })}
      />
    </Card>
  );
}
