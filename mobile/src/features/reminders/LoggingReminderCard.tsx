import { getMaxTimeCount, type Reminder, type ReminderType } from '@weektide/core/records/reminder';
import Activity from 'lucide-react-native/icons/activity';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { FieldError } from '@/design/components/FieldError';
import type { ListRowContent } from '@/design/components/ListRow';
import { SwitchRow } from '@/design/components/SwitchRow';
import { ReminderTimes } from './ReminderTimes';
import { useReminder } from './useReminder';
import { WeekdayPicker } from './WeekdayPicker';

type LoggingType = Exclude<ReminderType, 'dose'>;

const CONTENTS: Record<LoggingType, ListRowContent> = {
  weigh: { icon: Weight, title: 'Weigh-in', subtitle: 'On the days you choose' },
  meal: { icon: Utensils, title: 'Meals', subtitle: 'At your mealtimes' },
  water: { icon: GlassWater, title: 'Water', subtitle: 'Through the day' },
  sideEffect: { icon: Activity, title: 'Side effects', subtitle: 'A quick check-in' },
};

function getReminderError({ type, weekdays, times }: Reminder): string | undefined {
  if (weekdays.length === 0) return 'Keep at least one day, or switch this reminder off.';
  if (new Set(times).size < times.length) return 'You already have a reminder at that time.';
  const maxCount = getMaxTimeCount(type, weekdays);
  if (times.length > maxCount) return `To leave out a day, keep at most ${maxCount} times.`;
  return undefined;
}

export function LoggingReminderCard({ type }: { type: LoggingType }): ReactElement {
  const { reminder, onChange } = useReminder(type);
  const [error, setError] = useState<string>();
  const content = CONTENTS[type];

  function saveIfValid(fields: Partial<Reminder>): void {
    const newError = getReminderError({ ...reminder, ...fields });
    setError(newError);
    if (!newError) onChange(fields);
  }

  return (
    <Card>
      <SwitchRow
        {...content}
        value={reminder.enabled}
        onChange={(enabled) => onChange({ enabled })}
      />
      {reminder.enabled && (
        <>
          <WeekdayPicker
            title={content.title}
            weekdays={reminder.weekdays}
            onChange={(weekdays) => saveIfValid({ weekdays })}
          />
          <ReminderTimes title={content.title} reminder={reminder} onChange={saveIfValid} />
          <FieldError message={error} />
        </>
      )}
    </Card>
  );
}
