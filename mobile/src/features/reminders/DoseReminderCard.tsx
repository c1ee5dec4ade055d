import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useDosing } from '@/services/records/useDosing';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import { ReminderTimes } from './ReminderTimes';
import { useReminder } from './useReminder';

const OFFSET_OPTIONS = [
  { value: 'sameDay', label: 'On dose day' },
  { value: 'dayBefore', label: 'The day before' },
] as const;

export function DoseReminderCard(): ReactElement {
  const { plan, nextDoseDate } = useDosing();
  const { reminder, onChange } = useReminder('dose');
  return (
    <Card>
      <SwitchRow
        icon={DOSE_FORM_ICONS[plan.form]}
        title="Dose"
        subtitle={nextDoseDate ? 'Follows your due date' : 'Silent until a dose is scheduled'}
        value={reminder.enabled}
        onChange={(enabled) => onChange({ enabled })}
      />
      {reminder.enabled && (
        <>
          <SegmentedControl
            label="Dose reminder day"
            options={OFFSET_OPTIONS}
            value={reminder.offset}
            onChange={(offset) => onChange({ offset })}
          />
          <ReminderTimes title="Dose" reminder={reminder} onChange={onChange} />
        </>
      )}
    </Card>
  );
}
