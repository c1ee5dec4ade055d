import { screen } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import {
  chooseOption,
  dragHorizontally,
  pickValue,
  pressButton,
  typeText,
} from '../../../test/interactions';
import { buildLibraryRecord } from '../../../test/meals';
import { renderApp } from '../../../test/renderApp';

const FOODS = ['Oats', 'Shake', 'Wrap'].map((name) => buildLibraryRecord(name));

function buildUses(libraryItemId, length, date = '2027-01-07') {
  return Array.from({ length }, () => ({
    type: 'meal',
    payload: buildMeal({ libraryItemId, date }),
  }));
}

async function openLibrary(records = FOODS) {
  const phone = await renderApp({ records });
  await pressButton('Library');
  return phone;
}

const listNames = () =>
  screen.getAllByText(/^(Oats|Shake|Wrap)$/).map(({ props }) => props.children);

test('an empty library leads to Add meal', async () => {
  await openLibrary([]);

  await pressButton('Add a meal');

  expect(screen.getByRole('heading', { name: 'Add meal' })).toBeOnTheScreen();
});

test('ranks foods by their uses in the latest 100 meals', async () => {
  const olderUses = buildUses('Wrap', 70, '2027-01-02');

  await openLibrary([...FOODS, ...olderUses, ...buildUses('Oats', 40), ...buildUses('Shake', 60)]);

  expect(listNames()).toEqual(['Shake', 'Oats', 'Wrap']);
});

test('search narrows the list', async () => {
  await openLibrary();

  await typeText('Search your foods', 'oat');

  expect(listNames()).toEqual(['Oats']);
});

test('one tap logs a food on the chosen date and slot', async () => {
  const phone = await openLibrary();
  await pickValue('Date', '2027-01-07');
  await chooseOption('Snack');

  await pressButton('Shake');

  expect(phone.listPayloads('meal')).toMatchObject([
    { name: 'Shake', kcal: 160, date: '2027-01-07', slot: 'snack' },
  ]);
});

test('logging a food moves no row', async () => {
  await openLibrary();

  await pressButton('Oats');

  expect(listNames()).toEqual(['Wrap', 'Shake', 'Oats']);
});

test.each([
  ['a long swipe deletes a food', -200, ['Wrap', 'Oats']],
  ['a short swipe deletes nothing', -60, ['Wrap', 'Shake', 'Oats']],
])('%s', async (_, translationX, expectedNames) => {
  await openLibrary();

  await dragHorizontally('libraryRow:Shake', translationX);

  expect(listNames()).toEqual(expectedNames);
});

test('Undo restores a food deleted with its button', async () => {
  const phone = await openLibrary();
  await pressButton('Delete Shake');

  await pressButton('Undo');

  expect(phone.listPayloads('libraryItem')).toHaveLength(3);
});
