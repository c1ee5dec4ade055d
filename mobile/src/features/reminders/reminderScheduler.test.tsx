import { screen } from '@testing-library/react-native';
import { buildDefaultReminder } from '@weektide/core/reminders/reminderDefaults';
import { buildDose } from '@weektide/core/test/builders';
import {
  answerConfirmation,
  chooseOption,
  dragRuler,
  openRoute,
  openTab,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { createSignedInPhone, launchApp } from '../../../test/renderApp';

/** On dose day at 09:00. */
const DOSE_REMINDER = {
  type: 'reminder',
  id: 'dose',
  payload: { ...buildDefaultReminder('dose'), enabled: true },
};

/** It is 08:00 on the due date, Friday 8 January. */
async function launchWithDoseReminder({ permission = 'granted' } = {}) {
  const phone = await createSignedInPhone({
    now: '2027-01-08T13:00:00Z',
    records: [DOSE_REMINDER],
  });
  phone.services.notifications.permission = permission;
  await launchApp(phone);
  return { phone, notifications: phone.services.notifications };
}

describe('the dose reminder', () => {
  test('does not come at 09:00 after a dose logged at 08:00', async () => {
    const { notifications } = await launchWithDoseReminder();

    await pressButton('Log dose');

    expect(notifications.pending[0].trigger.instant).toBe('2027-01-15T14:00:00.000Z');
  });

  test('moves after a dose logged on another phone is synced', async () => {
    const { phone, notifications } = await launchWithDoseReminder();
    phone.server.addRecords([
      { type: 'dose', payload: buildDose({ takenAt: '2027-01-07T20:00:00Z' }) },
    ]);

    await runAndSettle(() => phone.setOnline(true));

    expect(notifications.pending).toMatchObject([{ trigger: { kind: 'weekly', weekday: 4 } }]);
  });

  test('is at 09:00 local time after travel', async () => {
    const { phone, notifications } = await launchWithDoseReminder();
    await pressButton('Log dose');

    phone.locale.timeZone = 'America/Los_Angeles';
    await runAndSettle(phone.enterForeground);

    expect(notifications.pending[0].trigger.instant).toBe('2027-01-15T17:00:00.000Z');
  });

  test("is rebuilt when the app opens after the system's list was emptied", async () => {
    const { phone, notifications } = await launchWithDoseReminder();
    notifications.pending = [];

    await runAndSettle(phone.enterForeground);

    expect(notifications.pending).toMatchObject([{ trigger: { kind: 'weekly', weekday: 5 } }]);
  });

  test('stops while doses are paused', async () => {
    const { notifications } = await launchWithDoseReminder();
    await openRoute('/medication/schedule');

    await pressButton(/^Pause doses/);

    expect(notifications.pending).toEqual([]);
  });

  test('asks for permission on a new phone', async () => {
    const { notifications } = await launchWithDoseReminder({ permission: 'undetermined' });

    await pressButton('Allow notifications');

    expect(notifications.pending).toHaveLength(1);
  });

  test('is cancelled on sign-out', async () => {
    const { phone, notifications } = await launchWithDoseReminder();
    await openTab('Settings');

    await pressButton('Sign out');
    await answerConfirmation(phone, true);

    expect(notifications.pending).toEqual([]);
  });

  test('is cancelled when the account was deleted', async () => {
    const { phone, notifications } = await launchWithDoseReminder();
    phone.server.handlers['GET /sync'] = () => [401, { code: 'account_deleted', message: '' }];

    await runAndSettle(phone.enterForeground);

    expect(notifications.pending).toEqual([]);
  });
});

describe('a tapped reminder', () => {
  test('opens its logging screen from a cold start', async () => {
    const phone = await createSignedInPhone();
    phone.services.notifications.tapNotification('dose');

    await launchApp(phone);
    await pressButton('Save dose');

    expect(screen.getByRole('heading', { name: 'Due in 7 days' })).toBeOnTheScreen();
  });

  test.each([
    ['water', 'water'],
    ['weigh', 'weight'],
  ])('of type %s logs to today even if Today showed another date', async (type, recordType) => {
    const { phone, notifications } = await launchWithDoseReminder();
    await chooseOption(/Tuesday, January 5/);

    await runAndSettle(() => notifications.tapNotification(type));
    await dragRuler(2);

    expect(phone.listPayloads(recordType)).toMatchObject([{ date: '2027-01-08' }]);
  });

  test.each([
    ['meal', 'Add meal'],
    ['sideEffect', 'Side effects'],
  ])('of type %s opens %s', async (type, name) => {
    const { notifications } = await launchWithDoseReminder();

    await runAndSettle(() => notifications.tapNotification(type));

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('logs to the new day if it arrives before the foreground event', async () => {
    const { phone, notifications } = await launchWithDoseReminder();
    phone.now = new Date('2027-01-09T14:00:00Z');

    await runAndSettle(() => notifications.tapNotification('dose'));
    await runAndSettle(phone.enterForeground);
    await pressButton('Save dose');

    expect(phone.listPayloads('dose')).toMatchObject([{ date: '2027-01-09' }]);
  });
});
