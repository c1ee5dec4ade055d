import { screen } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import { doubleTapButton, pressButton } from '../../../test/interactions';
import { buildLibraryRecord } from '../../../test/meals';
import { renderApp } from '../../../test/renderApp';

const buildMealRecord = (fields) => ({ type: 'meal', payload: buildMeal(fields) });

test('"Log your first meal" opens Add meal', async () => {
  await renderApp();

  await pressButton(/Log your first meal/);

  expect(screen.getByRole('heading', { name: 'Add meal' })).toBeOnTheScreen();
});

test("lists only the day's meals, in slot order", async () => {
  await renderApp({
    records: [
      buildMealRecord({ slot: 'dinner', proteinG: null }),
      buildMealRecord({ slot: 'lunch', date: '2027-01-07' }),
      buildMealRecord({ slot: 'breakfast', proteinG: 21 }),
    ],
  });

  const subtitles = screen.getAllByText(/^(Breakfast|Lunch|Dinner)/);

  expect(subtitles.map(({ props }) => props.children)).toEqual([
    'Breakfast · 21 g protein',
    'Dinner',
  ]);
});

test('"Log again" logs a library food in one tap, in the slot for the time of day', async () => {
  const phone = await renderApp({
    now: '2027-01-08T23:30:00Z',
    records: [buildLibraryRecord('Shake')],
  });

  await pressButton('Log Shake again');

  expect(phone.listPayloads('meal')).toMatchObject([
    { name: 'Shake', kcal: 160, slot: 'dinner', source: 'library', libraryItemId: 'Shake' },
  ]);
});

test('a double tap on "Log again" logs one meal', async () => {
  const phone = await renderApp({ records: [buildLibraryRecord('Shake')] });

  await doubleTapButton('Log Shake again');

  expect(phone.listPayloads('meal')).toHaveLength(1);
});

test('a later tap on "Log again" logs a second meal', async () => {
  const phone = await renderApp({ records: [buildLibraryRecord('Shake')] });
  await pressButton('Log Shake again');
  phone.now = new Date('2027-01-08T15:00:01Z');

  await pressButton('Log Shake again');

  expect(phone.listPayloads('meal')).toHaveLength(2);
});

test('"Log again" shows the six most used foods that are still in the library', async () => {
  const library = [...'ABCDEFGH'].map((name) => buildLibraryRecord(name));
  // X was deleted from the library.
  const meals = [...'XXXAABCDEFG'].map((libraryItemId) => buildMealRecord({ libraryItemId }));

  await renderApp({ records: [...library, ...meals] });

  const names = screen
    .getAllByLabelText(/^Log . again$/)
    .map(({ props }) => props.accessibilityLabel);
  expect(names).toEqual([...'AGFEDC'].map((name) => `Log ${name} again`));
});
