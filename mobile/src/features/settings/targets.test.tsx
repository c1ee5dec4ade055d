import { screen } from '@testing-library/react-native';
import { buildMeal, buildTargets } from '@weektide/core/test/builders';
import { chooseOption, openTab, pressButton, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const CUP_PREFERENCES = {
  type: 'preferences',
  id: 'preferences',
  payload: { weightUnit: 'kg', waterUnit: 'cup' },
};

async function openTargets(options) {
  const phone = await renderApp(options);
  await openTab('Settings');
  await pressButton('Daily targets');
  return phone;
}

async function saveTarget(label, text) {
  await typeText(label, text);
  await pressButton('Save targets');
}

test('Monday still reads 1,750 of 1,800 after the target becomes 1,600 on Tuesday', async () => {
  await openTargets({
    now: '2027-01-05T15:00:00Z',
    targets: { kcal: 1800 },
    records: [{ type: 'meal', payload: buildMeal({ date: '2027-01-04', kcal: 1750 }) }],
  });

  await saveTarget('Calories, kcal', '1600');

  await openTab('Today');
  expect(screen.getByLabelText('Calories: 0 of 1,600')).toBeVisible();
  await chooseOption(/^Monday/);
  expect(screen.getByLabelText('Calories: 1,750 of 1,800')).toBeVisible();
});

test.each([
  ['Calories, kcal', '1,400', { kcal: 1400, proteinG: 108, waterMl: 3150 }],
  ['Water, cups', '8,5', { kcal: 1855, proteinG: 108, waterMl: 2040 }],
])('%s typed as "%s" changes only that target', async (label, text, expected) => {
  const phone = await openTargets({ records: [CUP_PREFERENCES] });

  await saveTarget(label, text);

  expect(phone.listPayloads('targets')[1]).toMatchObject({ ...expected, isCustom: true });
});

test.each([
  ['Calories, kcal', '160', 'Enter 500 to 10,000.'],
  ['Protein, g', '', 'Enter 1 to 1,250.'],
  ['Water, ml', '2.5', 'Enter 250 to 10,000.'],
])('%s typed as "%s" is refused', async (label, text, message) => {
  const phone = await openTargets();

  await saveTarget(label, text);

  expect(screen.getByText(message)).toBeVisible();
  expect(phone.listPayloads('targets')).toHaveLength(1);
});

test('calories under the floor show a warning', async () => {
  await openTargets();

  await typeText('Calories, kcal', '1199');

  expect(screen.getByText(/never calculates under 1,200 kcal/)).toBeVisible();
});

test('custom targets can be replaced by calculated ones', async () => {
  const phone = await openTargets({ targets: { kcal: 1400, isCustom: true } });

  await pressButton('Use calculated targets');

  expect(phone.listPayloads('targets')[1]).toEqual(
    buildTargets({ computedAt: '2027-01-08T15:00:00.000Z' }),
  );
});

test('new targets replace those dated tomorrow in another time zone', async () => {
  const phone = await openTargets({
    records: [{ type: 'targets', id: '2027-01-09', payload: buildTargets({ kcal: 2000 }) }],
  });

  await saveTarget('Calories, kcal', '1600');

  expect(phone.listPayloads('targets')).toMatchObject([{ kcal: 1855 }, { kcal: 1600 }]);
});
