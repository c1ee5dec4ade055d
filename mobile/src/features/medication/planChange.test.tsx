import { screen } from '@testing-library/react-native';
import { buildDose, buildPlan } from '@weektide/core/test/builders';
import { answerConfirmation, chooseOption, pressButton } from '../../../test/interactions';
import { openMedicationTab, pickRowDate } from '../../../test/medicationFlows';

async function openPlanChange(options) {
  const phone = await openMedicationTab(options);
  await pressButton('Change dose or medicine');
  return phone;
}

async function chooseRybelsus() {
  await pressButton('Change medicine');
  await chooseOption(/^Rybelsus/);
  await pressButton('Continue');
}

test('a new dose is kept as a dated plan, and leaves the due date', async () => {
  const phone = await openPlanChange();
  await chooseOption('1.7 mg');

  await pressButton('Save plan');

  expect(phone.listPayloads('medicationPlan')).toEqual([
    buildPlan(),
    buildPlan({ doseMg: 1.7, activeFrom: '2027-01-08', lastDoseAt: null }),
  ]);
  expect(screen.getByText('Due today')).toBeOnTheScreen();
});

test('a new medicine clears the dose and asks for the first date', async () => {
  await openPlanChange();
  await chooseRybelsus();

  await pressButton('Save plan');

  expect(screen.getByText('Choose a dose from 0.1 to 50 mg.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the date of your first dose.')).toBeOnTheScreen();
});

test('a switch to daily tablets is due on the chosen date, not today', async () => {
  await openPlanChange();
  await chooseRybelsus();
  await chooseOption('3 mg');
  await pickRowDate('First dose', '2027-01-11');

  await pressButton('Save plan');

  expect(screen.getByRole('button', { name: /Next dose/ })).toHaveTextContent(
    /Monday, January 11\s?Rybelsus 3 mg/,
  );
});

test.each([
  ['is logged as taken', [], [{ productId: 'rybelsus', doseMg: 3, date: '2027-01-07' }]],
  [
    'adds no dose to a date that has one',
    [{ type: 'dose', payload: buildDose({ date: '2027-01-07' }) }],
    [{ productId: 'wegovy' }],
  ],
])('a first dose on a past date %s', async (_, records, expectedDoses) => {
  const phone = await openPlanChange({ records });
  await chooseRybelsus();
  await chooseOption('3 mg');
  await pickRowDate('First dose', '2027-01-07');

  await pressButton('Save plan');

  expect(phone.listPayloads('dose')).toMatchObject(expectedDoses);
});

test('a dose more than double the previous one is questioned', async () => {
  const phone = await openPlanChange();
  await chooseOption('2.4 mg');

  await pressButton('Save plan');

  expect(phone.confirmation.message).toBe('2.4 mg is more than double your previous dose of 1 mg.');
});

test('a change on the day of the onboarding dose keeps that dose as it was taken', async () => {
  const phone = await openPlanChange({ now: '2027-01-01T15:00:00Z' });
  await chooseOption('1.7 mg');

  await pressButton('Save plan');

  expect(phone.listPayloads('dose')).toEqual([buildDose({ doseMg: 1, site: null })]);
  expect(phone.listPayloads('medicationPlan')).toMatchObject([{ doseMg: 1.7, lastDoseAt: null }]);
});

describe('deleting an earlier plan', () => {
  const CURRENT_PLAN = buildPlan({ doseMg: 1.7, activeFrom: '2027-01-05', lastDoseAt: null });

  async function deleteFirstPlan(account) {
    const phone = await openMedicationTab({
      account,
      records: [{ type: 'medicationPlan', id: CURRENT_PLAN.activeFrom, payload: CURRENT_PLAN }],
    });
    await pressButton('Delete Wegovy 1 mg from Jan 1, 2027');
    await answerConfirmation(phone, true);
    return phone;
  }

  test.each(['active', 'expired'])('leaves only the current plan when %s', async (entitlement) => {
    const phone = await deleteFirstPlan({ entitlement });

    expect(phone.listPayloads('medicationPlan')).toEqual([CURRENT_PLAN]);
  });

  test('keeps its onboarding dose', async () => {
    const phone = await deleteFirstPlan();

    expect(phone.listPayloads('dose')).toEqual([buildDose({ doseMg: 1, site: null })]);
  });
});
