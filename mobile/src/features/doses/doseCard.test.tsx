import { screen } from '@testing-library/react-native';
import { buildDose } from '@weektide/core/test/builders';
import {
  answerConfirmation,
  chooseOption,
  doubleTapButton,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { pickRowDate } from '../../../test/medicationFlows';
import { renderApp } from '../../../test/renderApp';

const TABLET_PLAN = { productId: 'rybelsus', form: 'tablet', doseMg: 7, intervalDays: 1 };

test('acceptance 2: a weekly dose last taken 7 days ago is due today', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log dose' })).toBeEnabled();
});

test('Log dose is disabled the day before the due date', async () => {
  await renderApp({ now: '2027-01-07T15:00:00Z' });

  expect(screen.getByRole('heading', { name: 'Due tomorrow' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log dose' })).toBeDisabled();
});

test('the due dose takes one tap', async () => {
  const phone = await renderApp();

  await pressButton('Log dose');

  expect(phone.listPayloads('dose')).toEqual([buildDose({ takenAt: '2027-01-08T15:00:00.000Z' })]);
  expect(screen.getByRole('heading', { name: 'Due in 7 days' })).toBeOnTheScreen();
});

test('the card leads to the dose that was logged today', async () => {
  await renderApp();
  await pressButton('Log dose');

  await pressButton(/^Taken today, 10:00\sAM/);

  expect(screen.getByRole('heading', { name: 'Edit dose' })).toBeOnTheScreen();
});

test('a past day shows the dose that was taken on it', async () => {
  await renderApp({
    records: [{ type: 'dose', payload: buildDose({ takenAt: '2027-01-05T14:30:00Z' }) }],
  });

  await chooseOption(/Tuesday, January 5/);

  expect(screen.getByRole('button', { name: /^Taken Jan 5, 9:30\sAM/ })).toBeOnTheScreen();
});

test('Undo makes the dose due again', async () => {
  await renderApp();
  await pressButton('Log dose');

  await pressButton('Undo');

  expect(screen.getByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
});

test('a double tap on Log dose logs one dose', async () => {
  const phone = await renderApp();

  await doubleTapButton('Log dose');

  expect(phone.listPayloads('dose')).toHaveLength(1);
});

test('Log dose does not backdate to the day that Today shows', async () => {
  const phone = await renderApp();
  await chooseOption(/Tuesday, January 5/);

  await pressButton('Log dose');

  expect(phone.listPayloads('dose')).toMatchObject([{ date: '2027-01-08' }]);
});

test('a dose 3 days late still takes one tap', async () => {
  const phone = await renderApp({ now: '2027-01-11T15:00:00Z' });

  await pressButton('Log dose');

  expect(phone.listPayloads('dose')).toHaveLength(1);
});

test('a dose 4 days late opens the form, with the missed-dose note', async () => {
  const phone = await renderApp({ now: '2027-01-12T15:00:00Z' });

  await pressButton('Log dose');

  expect(screen.getByText(/^Missed-dose rules differ by medicine/)).toBeOnTheScreen();
  expect(phone.listPayloads('dose')).toEqual([]);
});

test('a missed dose can be skipped from the card', async () => {
  await renderApp({ now: '2027-01-13T15:00:00Z' });

  await pressButton('Skip or move this dose');
  await pickRowDate('Move next dose', '2027-01-15');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Due in 2 days' })).toBeOnTheScreen();
});

test('the countdown advances when the app stays open overnight', async () => {
  const phone = await renderApp({ now: '2027-01-07T23:59:59.900-05:00' });

  phone.now = new Date('2027-01-08T00:00:00-05:00');

  expect(await screen.findByRole('heading', { name: 'Due today' })).toBeOnTheScreen();
});

test('an expired user sees the last logged dose and no days late', async () => {
  await renderApp({ now: '2027-01-20T15:00:00Z', account: { entitlement: 'expired' } });

  expect(screen.getByText('Wegovy 1 mg · Jan 1')).toBeOnTheScreen();
  expect(screen.queryByText(/days late/)).toBeNull();
});

test('a tablet is logged without a site', async () => {
  const phone = await renderApp({ plan: { ...TABLET_PLAN, lastDoseAt: '2027-01-07T13:00:00Z' } });

  await pressButton('Log dose');

  expect(phone.listPayloads('dose')).toMatchObject([{ form: 'tablet', doseMg: 7, site: null }]);
  expect(screen.queryByText(/\b(arm|thigh|abdomen)\b/)).toBeNull();
});

test('a daily dose due 2 hours after the last one asks first', async () => {
  const phone = await renderApp({
    now: '2027-01-08T01:00:00-05:00',
    plan: { ...TABLET_PLAN, lastDoseAt: '2027-01-07T23:00:00-05:00' },
  });

  await pressButton('Log dose');
  const { message } = phone.confirmation;
  await answerConfirmation(phone, false);

  expect(message).toBe('Your last dose was logged 2 hours ago.');
  expect(phone.listPayloads('dose')).toEqual([]);
});

test('the same dose logged on two phones is kept twice and pointed out', async () => {
  const phone = await renderApp();
  await pressButton('Log dose');

  phone.server.addRecords([{ type: 'dose', payload: buildDose({ date: '2027-01-08' }) }]);
  await runAndSettle(phone.enterForeground);

  expect(screen.getByText('2 doses are logged for today.')).toBeOnTheScreen();
});
