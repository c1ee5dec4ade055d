import { screen } from '@testing-library/react-native';
import { buildScheduleChange } from '@weektide/core/medication/planChanges';
import { buildDose } from '@weektide/core/test/builders';
import {
  answerConfirmation,
  chooseOption,
  doubleTapButton,
  openRoute,
  pickValue,
  pressButton,
  setSwitch,
  typeText,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const PLAN_OFFER = 'Use for my next doses too';

async function openNewDose(options) {
  const phone = await renderApp(options);
  await pressButton('Dose details');
  return phone;
}

async function openExistingDose(options) {
  const records = [{ type: 'dose', id: 'first', payload: buildDose() }];
  const phone = await renderApp({ records, ...options });
  await openRoute('/log/dose?id=first');
  return phone;
}

async function typeAmount(text) {
  await chooseOption('Other');
  await typeText('Dose, mg', text);
}

describe('a new dose', () => {
  test('acceptance 3: after one dose in the left arm, the right arm is suggested', async () => {
    await openNewDose({ records: [{ type: 'dose', payload: buildDose({ site: 'armL' }) }] });

    expect(screen.getByRole('radio', { name: /^Right arm/ })).toBeChecked();
    expect(screen.getByText(/^Suggested/)).toBeOnTheScreen();
  });

  test('a double tap on Save logs one dose', async () => {
    const phone = await openNewDose();

    await doubleTapButton('Save dose');

    expect(phone.listPayloads('dose')).toHaveLength(1);
  });

  test('0,25 is saved as 0.25 mg', async () => {
    const phone = await openNewDose();
    await typeAmount('0,25');

    await pressButton('Save dose');

    expect(phone.listPayloads('dose')).toMatchObject([{ doseMg: 0.25 }]);
  });

  test.each(['0.09', '50.1'])('%s mg is refused', async (text) => {
    await openNewDose();
    await typeAmount(text);

    await pressButton('Save dose');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a dose from 0.1 to 50 mg.');
  });

  test('a time in the future is refused', async () => {
    await openNewDose();
    await pickValue('Time', '10:01');

    await pressButton('Save dose');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That time is in the future/);
  });

  test('an early dose is saved after a confirmation that names the due date', async () => {
    const phone = await openNewDose({ now: '2027-01-07T15:00:00Z' });

    await pressButton('Save dose');
    const { message } = phone.confirmation;
    await answerConfirmation(phone, true);

    expect(message).toBe('Your next dose is due on Friday, January 8.');
    expect(phone.listPayloads('dose')).toMatchObject([{ date: '2027-01-07' }]);
  });

  test("yesterday's dose, logged after moving the next one to today, leaves none due today", async () => {
    const phone = await openNewDose({
      now: '2027-01-10T15:00:00Z',
      records: [buildScheduleChange('2027-01-10', new Date('2027-01-10T14:00:00Z'))],
    });
    await pickValue('Date', '2027-01-09');

    await pressButton('Save dose');
    await answerConfirmation(phone, true);

    expect(screen.getByRole('heading', { name: 'Due in 6 days' })).toBeOnTheScreen();
  });

  test('a dose taken on time and logged 5 days later has no missed-dose note', async () => {
    await openNewDose({ now: '2027-01-13T15:00:00Z' });

    await pickValue('Date', '2027-01-08');

    expect(screen.queryByText(/^Missed-dose rules/)).toBeNull();
  });

  test('syringe units typed as mg are questioned', async () => {
    const phone = await openNewDose();
    await typeAmount('20');

    await pressButton('Save dose');

    expect(phone.confirmation.message).toMatch(
      '20 mg is above the highest listed strength, 7.2 mg',
    );
  });

  test('a tablet has no site', async () => {
    const phone = await openNewDose();
    await pressButton('Change medicine');
    await chooseOption(/^Rybelsus/);
    await pressButton('Continue');
    await chooseOption('7 mg');
    const siteOptions = screen.queryAllByRole('radio', { name: /arm|thigh|abdomen/ });

    await pressButton('Save dose');

    expect(siteOptions).toEqual([]);
    expect(phone.listPayloads('dose')).toMatchObject([{ productId: 'rybelsus', site: null }]);
  });

  test('an unknown id opens a new dose', async () => {
    await renderApp();

    await openRoute('/log/dose?id=unknown');

    expect(screen.getByRole('heading', { name: 'Log dose' })).toBeOnTheScreen();
  });
});

describe('a dose that differs from the plan', () => {
  test('leaves the plan alone by default', async () => {
    await openNewDose();
    await chooseOption('1.7 mg');

    await pressButton('Save dose');

    expect(screen.getByText('Wegovy 1 mg · Right arm next')).toBeOnTheScreen();
  });

  test('can be used for the next doses too', async () => {
    await openNewDose();
    await chooseOption('1.7 mg');

    await setSwitch(PLAN_OFFER, true);
    await pressButton('Save dose');

    expect(screen.getByText('Wegovy 1.7 mg · Right arm next')).toBeOnTheScreen();
  });

  test('is not offered for the next doses if it is not the latest', async () => {
    await openNewDose();
    await chooseOption('0.5 mg');

    await pickValue('Date', '2026-12-18');

    expect(screen.queryByText(PLAN_OFFER)).toBeNull();
  });
});

describe('an existing dose', () => {
  test('changes only in the edited field', async () => {
    const phone = await openExistingDose();
    await chooseOption(/^Left thigh/);

    await pressButton('Save dose');

    expect(phone.listPayloads('dose')).toEqual([buildDose({ site: 'thighL' })]);
  });

  test('is edited in the time zone where it was taken', async () => {
    const phone = await openExistingDose({ locale: { timeZone: 'Europe/London' } });
    await pickValue('Time', '07:00');

    await pressButton('Save dose');

    expect(phone.listPayloads('dose')).toMatchObject([{ takenAt: '2027-01-01T12:00:00.000Z' }]);
  });

  test('keeps typed text unless the user agrees to discard it', async () => {
    const phone = await openExistingDose();
    await typeAmount('0.8');

    await pressButton('Close');
    await answerConfirmation(phone, false);

    expect(screen.getByLabelText('Dose, mg')).toHaveDisplayValue('0.8');
  });

  test('can be deleted', async () => {
    const phone = await openExistingDose();

    await pressButton('Delete dose');

    expect(phone.listPayloads('dose')).toEqual([]);
  });
});
