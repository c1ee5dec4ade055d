import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  chooseOption,
  pickValue,
  pressButton,
  runAndSettle,
  setSwitch,
} from '../../../test/interactions';
import { openMedicationTab } from '../../../test/medicationFlows';
import { completeOnboarding } from '../../../test/onboardingFlows';
import { restartApp } from '../../../test/renderApp';

const listTriggers = (phone) => phone.services.notifications.pending.map(({ trigger }) => trigger);

const toggleWeekday = (name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole('checkbox', { name })));

/** It is Tuesday 5 January, and the next dose is due on Friday 8 January. */
async function openReminders() {
  const phone = await openMedicationTab({ now: '2027-01-05T15:00:00Z' });
  await pressButton(/^Reminders/);
  return phone;
}

test('acceptance 11: a reminder the day before at 20:00 is pending for that evening', async () => {
  const phone = await openReminders();

  await setSwitch('Dose', true);
  await chooseOption('The day before');
  await pickValue('Dose time', '20:00');

  expect(await phone.services.notifications.listPending()).toMatchObject([
    { title: 'Your dose is due tomorrow', trigger: { kind: 'weekly', weekday: 4, time: '20:00' } },
  ]);
});

test('the dose reminder offers no weekdays', async () => {
  await openReminders();

  await setSwitch('Dose', true);

  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('a reminder moved from 16:00 to 17:50 is pending once', async () => {
  const phone = await openReminders();
  await setSwitch('Side effects', true);
  await pickValue('Side effects time', '16:00');

  await pickValue('Side effects time', '17:50');

  expect(listTriggers(phone)).toEqual([{ kind: 'daily', time: '17:50' }]);
});

test('each chosen weekday is pending', async () => {
  const phone = await openReminders();
  await setSwitch('Weigh-in', true);

  await toggleWeekday('Weigh-in on Sunday');

  expect(listTriggers(phone)).toMatchObject([{ weekday: 0 }, { weekday: 1 }]);
});

test('water takes several times a day', async () => {
  const phone = await openReminders();
  await setSwitch('Water', true);

  await pressButton('Water: add time');
  await pressButton(/^Water: remove 2:00\sPM/);

  expect(listTriggers(phone).map(({ time }) => time)).toEqual(['10:00', '17:00', '18:00']);
});

test('leaving out a day with 4 times is refused, and drops none of them', async () => {
  const phone = await openReminders();
  await setSwitch('Water', true);
  await pressButton('Water: add time');

  await toggleWeekday('Water on Sunday');

  expect(screen.getByRole('alert')).toHaveTextContent('To leave out a day, keep at most 3 times.');
  expect(listTriggers(phone)).toHaveLength(4);
});

test('switching a reminder off cancels it', async () => {
  const phone = await openReminders();
  await setSwitch('Meals', true);

  await setSwitch('Meals', false);

  expect(listTriggers(phone)).toEqual([]);
});

describe('after permission is denied', () => {
  async function denyPermission() {
    const phone = await openReminders();
    phone.services.notifications.promptAnswer = 'denied';
    await setSwitch('Dose', true);
    return phone;
  }

  test('the banner opens system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await denyPermission();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('allowing it in system settings schedules the reminder', async () => {
    const phone = await denyPermission();

    phone.services.notifications.permission = 'granted';
    await runAndSettle(phone.enterForeground);

    expect(listTriggers(phone)).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });
});

describe('the offer after onboarding', () => {
  test('schedules the dose reminder when accepted', async () => {
    const phone = await completeOnboarding();

    await pressButton('Remind me');

    expect(listTriggers(phone)).toEqual([{ kind: 'weekly', weekday: 5, time: '09:00' }]);
  });

  test('does not return once dismissed', async () => {
    const phone = await completeOnboarding();

    await pressButton('Dismiss: Want a dose reminder?');
    await restartApp(phone);

    expect(screen.queryByRole('button', { name: 'Remind me' })).toBeNull();
  });
});
