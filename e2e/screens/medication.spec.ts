import { expect } from '@playwright/test';
import { addCalendarDays } from '@weektide/core/calendar/calendarDate';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import { buildDose, buildPlan, buildProfile, buildTargets } from '@weektide/core/test/builders';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseOption, openTab, pressButton } from '../support/interactions';

test('Medication and the dose history', async ({ page, openAccount }) => {
  await openAccount();
  await pressButton(page, 'Log dose');
  await openTab(page, 'Medication');
  await captureScreen(page, 'medication');
  await pressButton(page, 'See all');
  await captureScreen(page, 'dose-history');
});

test('Medication before the first dose', async ({ page, openAccount, timezoneId }) => {
  const activeFrom = getCalendarDate(new Date(), timezoneId);
  const payload = buildPlan({ activeFrom, lastDoseAt: null });
  await openAccount({
    weekCount: 0,
    records: [
      { type: 'profile', id: 'profile', payload: buildProfile() },
      { type: 'targets', id: activeFrom, payload: buildTargets() },
      { type: 'medicationPlan', id: activeFrom, payload },
    ],
  });
  await openTab(page, 'Medication');
  await captureScreen(page, 'medication-empty');
});

test('Medication after a switch to tablets', async ({ page, openAccount, timezoneId }) => {
  const today = getCalendarDate(new Date(), timezoneId);
  const tablet = { productId: 'wegovy-tablets', form: 'tablet', doseMg: 25 };
  const dates = [-6, -5, -4, -3, -3].map((dayCount) => addCalendarDays(today, dayCount));
  const plan = buildPlan({ ...tablet, intervalDays: 1, activeFrom: dates[0], lastDoseAt: null });
  const doses = dates.map((date, index) => ({
    type: 'dose',
    id: `tablet-${index}`,
    payload: buildDose({ ...tablet, date, site: null }),
  }));
  await openAccount({
    records: [{ type: 'medicationPlan', id: dates[0], payload: plan }, ...doses],
  });
  await openTab(page, 'Medication');
  await captureScreen(page, 'medication-tablets');
});

test('Dose schedule and plan change', async ({ page, openAccount, timezoneId }) => {
  await openAccount();
  await openTab(page, 'Medication');
  await pressButton(page, /Next dose/);
  await captureScreen(page, 'dose-schedule');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change dose or medicine');
  await pressButton(page, 'Change medicine');
  await chooseOption(page, /^Rybelsus/);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save plan');
  await captureScreen(page, 'plan-change');
  const yesterday = addCalendarDays(getCalendarDate(new Date(), timezoneId), -1);
  await chooseOption(page, '3 mg');
  await pressButton(page, /^First dose/);
  await page.getByLabel('First dose').fill(yesterday);
  await pressButton(page, 'Set');
  await captureScreen(page, 'plan-change-backdated');
});

test('Supply, and a logged dose on Today', async ({ page, openAccount }) => {
  await openAccount();
  await openTab(page, 'Medication');
  await pressButton(page, /^Supply/);
  await page.getByLabel('Doses on hand').fill('2');
  await captureScreen(page, 'supply');
  await pressButton(page, 'Save supply');
  await openTab(page, 'Today');
  await pressButton(page, 'Dose details');
  await chooseOption(page, '2.4 mg');
  await captureScreen(page, 'log-dose-changed');
  await pressButton(page, 'Save dose');
  await captureScreen(page, 'today-dose-logged');
});

test('Reminders', async ({ page, openAccount }) => {
  await openAccount();
  await openTab(page, 'Medication');
  await pressButton(page, /^Reminders/);
  await captureScreen(page, 'reminders-off');
  for (const name of ['Dose', 'Weigh-in', 'Water'])
    await page.getByRole('switch', { name }).click();
  await captureScreen(page, 'reminders');
});

test('a weekday target is 44 pt wide on a 320 pt screen', async ({ page, openAccount }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAccount({ weekCount: 4 });
  await openTab(page, 'Medication');
  await pressButton(page, /^Reminders/);

  await page.getByRole('switch', { name: 'Weigh-in' }).click();

  const { width } = await page.getByRole('checkbox', { name: 'Weigh-in on Monday' }).boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});
