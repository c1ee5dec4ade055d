import type { ReminderNotification, Trigger } from '@weektide/core/reminders/reminderSchedule';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { setDay } from 'date-fns/setDay';
import { useEffect, useState, type ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { FieldError } from '@/design/components/FieldError';
import { ListRow } from '@/design/components/ListRow';
import type { Notifications } from '@/services/notifications/notifications';

const REPEAT_NAMES = { date: 'once', daily: 'then daily', weekly: 'then weekly' };

function getNextDelivery(trigger: Trigger): Date {
  if (trigger.kind === 'date') return new Date(trigger.instant);
  const now = new Date();
  const timeToday = parse(trigger.time, 'HH:mm', now);
  const delivery = trigger.kind === 'daily' ? timeToday : setDay(timeToday, trigger.weekday);
  return delivery > now ? delivery : addDays(delivery, trigger.kind === 'daily' ? 1 : 7);
}

/** Lists the notifications that are pending when it mounts, soonest first. Needs no provider. */
export function PendingReminders({
  notifications,
}: {
  notifications: Notifications;
}): ReactElement {
  const [pending, setPending] = useState<ReminderNotification[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    notifications.listPending().then(setPending, (error) => setErrorMessage(String(error)));
  }, [notifications]);

  if (errorMessage) return <FieldError message={errorMessage} />;
  if (pending.length === 0) return <Caption>No reminders are pending.</Caption>;

  const rows = pending
    .map((notification) => ({ ...notification, delivery: getNextDelivery(notification.trigger) }))
    .sort((first, second) => first.delivery.getTime() - second.delivery.getTime());
  return (
    <>
      {rows.map(({ id, title, trigger, delivery }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`${format(delivery, 'EEE d MMM yyyy, HH:mm')}, ${REPEAT_NAMES[trigger.kind]}`}
        />
      ))}
    </>
  );
}
