import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  openTab,
  pressButton,
  setSwitch,
  typeText,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

// The default profile is a woman of 40 and 165 cm, whose resting energy is 10 × kg + 670.25 kcal.

const buildWeighIn = (kg) => ({
  type: 'weight',
  id: '2027-01-07',
  payload: { date: '2027-01-07', kg },
});

async function openPlanEdit(options) {
  const phone = await renderApp(options);
  await openTab('Settings');
  await pressButton('Edit plan');
  return phone;
}

async function reviewAndSave() {
  await pressButton('Review new targets');
  await pressButton('Save plan');
}

test('shows the recalculated targets before saving', async () => {
  const phone = await openPlanEdit();
  await chooseOption('Low');

  await pressButton('Review new targets');

  // 1,570.25 × 1.3 − 500
  expect(screen.getByText('1,541 kcal')).toBeVisible();
  expect(phone.listPayloads('profile')[0].activity).toBe('moderate');
});

test('saves new targets from the latest weigh-in, beside the earlier ones', async () => {
  const phone = await openPlanEdit({ records: [buildWeighIn(80)] });

  await reviewAndSave();

  // 1,470.25 × 1.5 − 500
  expect(phone.listPayloads('targets')).toMatchObject([
    { kcal: 1855 },
    { kcal: 1705, proteinG: 96, waterMl: 2800 },
  ]);
});

test('unedited measurements do not drift through unit changes', async () => {
  const profile = { heightCm: 166.37, startWeightKg: 90.718, goalWeightKg: 74.842 };
  const phone = await openPlanEdit({ profile, records: [buildWeighIn(88.859)] });
  await chooseOption('Stone');
  await chooseOption('Feet and inches');
  await chooseOption('Kilograms');
  await chooseOption('Centimeters');

  await reviewAndSave();

  expect(phone.listPayloads('profile')).toMatchObject([profile]);
  expect(phone.listPayloads('weight')).toEqual([{ date: '2027-01-07', kg: 88.859 }]);
});

test('an edited weight converts with the unit', async () => {
  await openPlanEdit();
  await typeText('Goal weight, kg', '70');

  await chooseOption('Pounds');

  expect(screen.getByLabelText('Goal weight, lb')).toHaveDisplayValue('154.3');
});

test('an underweight goal is refused with its reason', async () => {
  await openPlanEdit();
  await typeText('Goal weight, kg', '50');

  await pressButton('Review new targets');

  expect(screen.getByText(/counts as underweight/)).toBeVisible();
});

test('leaving with an edit asks first', async () => {
  const phone = await openPlanEdit();
  await typeText('Goal weight, kg', '70');

  await pressButton('Back');

  expect(phone.confirmation.title).toBe('Discard your changes?');
});

test.each([
  ['active', [{ date: '2027-01-08', kg: 80 }]],
  ['expired', []],
])(
  'while %s, a new current weight saves targets and the weigh-ins %j',
  async (entitlement, weighIns) => {
    const phone = await openPlanEdit({ account: { entitlement } });
    await typeText('Current weight, kg', '80');

    await reviewAndSave();

    expect(phone.listPayloads('targets')[1].proteinG).toBe(96);
    expect(phone.listPayloads('weight')).toEqual(weighIns);
  },
);

describe('while maintaining 75 kg', () => {
  const MAINTAINING = { profile: { isMaintaining: true }, records: [buildWeighIn(75)] };

  // 1,420.25 × 1.5, with and without the deficit of 500
  test.each([
    { goalKg: '76', isMaintaining: true, kcal: 2130 },
    { goalKg: '70', isMaintaining: false, kcal: 1630 },
  ])('a goal of $goalKg kg gives $kcal kcal', async ({ goalKg, isMaintaining, kcal }) => {
    const phone = await openPlanEdit(MAINTAINING);
    await typeText('Goal weight, kg', goalKg);

    await reviewAndSave();

    expect(phone.listPayloads('profile')).toMatchObject([{ isMaintaining }]);
    expect(phone.listPayloads('targets')[1].kcal).toBe(kcal);
  });

  test('switching maintenance off restores the deficit', async () => {
    await openPlanEdit(MAINTAINING);
    await pressButton('Review new targets');

    await setSwitch('Maintain my weight', false);

    expect(screen.getByText('1,630 kcal')).toBeVisible();
  });
});

describe('with custom targets', () => {
  const CUSTOM = { targets: { kcal: 1400, isCustom: true } };

  test('an edit keeps them', async () => {
    const phone = await openPlanEdit(CUSTOM);
    await chooseOption('Low');

    await reviewAndSave();

    expect(phone.listPayloads('targets')).toMatchObject([{ kcal: 1400, isCustom: true }]);
  });

  test('an edit replaces them on request', async () => {
    await openPlanEdit(CUSTOM);
    await pressButton('Review new targets');
    await setSwitch('Keep my custom targets', false);

    await pressButton('Save plan');

    expect(screen.getByText('1,855 kcal · 108 g protein')).toBeVisible();
  });
});
