import { screen } from '@testing-library/react-native';
import { buildDose, buildMeal, buildTargets } from '@weektide/core/test/builders';
import {
  answerConfirmation,
  chooseOption,
  dragRuler,
  openTab,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const buildWeighIn = (kg, date = '2027-01-08') => ({
  type: 'weight',
  id: date,
  payload: { date, kg },
});

async function openProgress(records, options) {
  const phone = await renderApp({ records, ...options });
  await openTab('Progress');
  return phone;
}

// The account started on 1 January at 90 kg and 165 cm, with a goal of 75 kg.
test.each([
  ['no weigh-in', [], null, ['0 kg lost', '15 kg to go', '33.1', '0 days', 'No weigh-ins yet']],
  ['a loss', [buildWeighIn(85.5)], null, ['4.5 kg lost', '5% of start', '10.5 kg to go', '1 day']],
  ['a gain', [buildWeighIn(91.8)], null, ['1.8 kg gained', '2% of start', '+1.8 kg a week']],
  ['pounds', [buildWeighIn(89)], 'US', ['2.2 lb lost', '30.9 lb to go', '−2.2 lb a week']],
  ['stone', [buildWeighIn(82.743)], 'GB', ['1 st 2 lb lost', '1 st 3.1 lb to go']],
])('the figures for %s', async (_name, records, regionCode, expectedTexts) => {
  await openProgress(records, { locale: { regionCode } });

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('choosing a month leaves older weights off the chart', async () => {
  await openProgress([buildWeighIn(86, '2027-01-02'), buildWeighIn(85)], {
    profile: { startDate: '2026-06-01' },
  });

  await chooseOption('Month');

  expect(screen.getByRole('img', { name: /^Weight chart/ })).toHaveAccessibleName(
    'Weight chart. First: Jan 2 · 86 kg. Latest: Today · 85 kg.',
  );
});

test('the chart opens on the last year if the weigh-ins go back further', async () => {
  await openProgress([buildWeighIn(99, '2026-01-07'), buildWeighIn(95, '2026-01-08')]);

  expect(screen.getByRole('img', { name: /First: Jan 8, 2026 · 95 kg/ })).toBeOnTheScreen();
});

test('the total still uses a weigh-in that is older than the range', async () => {
  await openProgress([buildWeighIn(85, '2026-08-01')], { profile: { startDate: '2026-06-01' } });

  await chooseOption('Month');

  expect(screen.getByText('5 kg lost')).toBeOnTheScreen();
});

test('the change by dose covers only the range of the chart', async () => {
  await openProgress([
    { type: 'dose', payload: buildDose({ date: '2026-10-02', doseMg: 0.5 }) },
    { type: 'dose', payload: buildDose({ date: '2026-11-27', doseMg: 1 }) },
  ]);

  await chooseOption('Month');

  expect(screen.getByText(/ mg · \d+ weeks$/)).toHaveTextContent('1 mg · 4 weeks');
});

test('each of the last 7 days is compared with the target of that day', async () => {
  await openProgress([
    { type: 'meal', payload: buildMeal({ date: '2027-01-07', proteinG: 90 }) },
    { type: 'meal', payload: buildMeal({ date: '2027-01-08', proteinG: 30 }) },
    { type: 'targets', id: '2027-01-08', payload: buildTargets({ proteinG: 100 }) },
  ]);

  expect(screen.getByRole('img', { name: /^Protein: Saturday/ })).toHaveAccessibleName(
    /Wednesday · not logged\. Thursday · 90 g of 108 g\. Friday · 30 g of 100 g$/,
  );
});

test('editing a weigh-in updates the total', async () => {
  await openProgress([buildWeighIn(88, '2027-01-05')]);

  await pressButton(/Jan 5/);
  await dragRuler(-5);
  await pressButton('Done');

  expect(screen.getByText('2.5 kg lost')).toBeOnTheScreen();
});

test('an older weigh-in is edited from the full list', async () => {
  const phone = await openProgress(
    [2, 3, 4, 5, 6].map((day) => buildWeighIn(89, `2027-01-0${day}`)),
  );

  await pressButton('See all');
  await pressButton(/Jan 2/);
  await dragRuler(3);

  expect(phone.listPayloads('weight')[0]).toEqual({ date: '2027-01-02', kg: 89.3 });
});

describe('maintenance', () => {
  // (10 × 75 + 6.25 × 165 − 5 × 40 − 161) × 1.5
  const MAINTENANCE_KCAL = 2130;
  const listTargetKcal = (phone) => phone.listPayloads('targets').map(({ kcal }) => kcal);

  test('is not offered above the goal', async () => {
    await openProgress([buildWeighIn(75.1)]);

    expect(screen.queryByText('You reached your goal')).toBeNull();
  });

  test('adds targets without the deficit, and keeps those of past days', async () => {
    const phone = await openProgress([buildWeighIn(75)]);

    await pressButton('Switch to maintenance');

    expect(listTargetKcal(phone)).toEqual([1855, MAINTENANCE_KCAL]);
    expect(screen.getByText('Maintaining')).toBeOnTheScreen();
  });

  test('replaces targets that are dated tomorrow after travel to the west', async () => {
    const phone = await openProgress([
      buildWeighIn(75),
      { type: 'targets', id: '2027-01-09', payload: buildTargets() },
    ]);

    await pressButton('Switch to maintenance');

    expect(listTargetKcal(phone)).toEqual([1855, MAINTENANCE_KCAL]);
  });

  test('can be undone', async () => {
    const phone = await openProgress([buildWeighIn(75)]);
    await pressButton('Switch to maintenance');

    await pressButton('Undo');

    expect(listTargetKcal(phone)).toEqual([1855]);
    expect(screen.getByText('You reached your goal')).toBeOnTheScreen();
  });

  test.each([
    [false, [1855]],
    [true, [1855, MAINTENANCE_KCAL]],
  ])('asks before replacing typed targets; confirmed: %s', async (isConfirmed, expected) => {
    const phone = await openProgress([buildWeighIn(75)], { targets: { isCustom: true } });

    await pressButton('Switch to maintenance');
    await answerConfirmation(phone, isConfirmed);

    expect(listTargetKcal(phone)).toEqual(expected);
  });

  test('can be left after a gain', async () => {
    const phone = await openProgress([buildWeighIn(77)], { profile: { isMaintaining: true } });

    await pressButton('Return to weight-loss targets');

    // Each kg adds 10 × 1.5 kcal.
    expect(listTargetKcal(phone)).toEqual([1855, MAINTENANCE_KCAL + 30 - 500]);
  });
});
