import { screen } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import {
  answerConfirmation,
  chooseOption,
  doubleTapButton,
  openRoute,
  pickValue,
  pressButton,
  setSwitch,
  typeText,
} from '../../../../test/interactions';
import {
  buildLibraryRecord,
  enterMeal,
  getCaloriesField,
  openAddMeal,
} from '../../../../test/meals';
import { renderApp } from '../../../../test/renderApp';

describe('manual entry', () => {
  test('saves offline, with blank nutrients as unknown', async () => {
    const phone = await renderApp();
    phone.isOnline = false;
    await openRoute('/log/meal');
    await enterMeal(' Soup ', '250');

    await pressButton('Save meal');

    expect(phone.listPayloads('meal')).toMatchObject([
      {
        name: 'Soup',
        date: '2027-01-08',
        slot: 'breakfast',
        kcal: 250,
        proteinG: null,
        fiberG: null,
      },
    ]);
  });

  test('takes the typed description as its name', async () => {
    await openAddMeal();
    await typeText('What did you eat?', 'Lentil\nsoup');

    await pressButton('Enter manually');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lentil soup');
  });

  test('reads and writes a decimal comma', async () => {
    await openAddMeal({ locale: { languageTag: 'de-DE', decimalSeparator: ',' } });
    await enterMeal('Soup', '250');
    await typeText('Fiber, g', '2,8');

    await pressButton('Larger portion');

    expect(screen.getByLabelText('Fiber, g')).toHaveDisplayValue('3,5');
  });

  test.each([
    ['', '250', 'Give this meal a name.'],
    ['Soup', '5001', 'Calories: enter 0 to 5,000 kcal.'],
  ])('refuses the name "%s" with %s kcal', async (name, kcalText, expectedError) => {
    const phone = await openAddMeal();
    await enterMeal(name, kcalText);

    await pressButton('Save meal');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(phone.listPayloads('meal')).toEqual([]);
  });

  test('a double tap saves one meal and one library food', async () => {
    const phone = await openAddMeal();
    await enterMeal('Soup', '250');
    await setSwitch('Save to library', true);

    await doubleTapButton('Save meal');

    expect(phone.listPayloads('meal')).toHaveLength(1);
    expect(phone.listPayloads('libraryItem')).toMatchObject([{ name: 'Soup', kcal: 250 }]);
  });

  test('saving to the library updates the food of that name, and keeps its barcode', async () => {
    const barcode = '00041196133066';
    const phone = await openAddMeal({ records: [buildLibraryRecord('Soup', { barcode })] });
    await enterMeal('Soup', '250');
    await setSwitch('Save to library', true);

    await pressButton('Save meal');

    expect(phone.listPayloads('libraryItem')).toMatchObject([{ kcal: 250, barcode }]);
  });

  test('going back asks before it discards typed values', async () => {
    const phone = await openAddMeal();
    await enterMeal('Soup', '250');

    await pressButton('Back');
    await answerConfirmation(phone, false);

    expect(getCaloriesField()).toHaveDisplayValue('250');
  });

  test('a double tap on "Enter manually" opens one form', async () => {
    await openAddMeal();
    await doubleTapButton('Enter manually');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Add meal' })).toBeOnTheScreen();
  });

  test('a link with an unknown id opens an empty form', async () => {
    await renderApp();

    await openRoute('/log/meal/review?id=unknown&prefillId=unknown');

    expect(getCaloriesField()).toHaveDisplayValue('');
  });
});

describe('an existing meal', () => {
  async function openMeal(fields, options) {
    const records = [{ type: 'meal', payload: buildMeal(fields) }];
    const phone = await renderApp({ records, ...options });
    await pressButton(/Chicken salad/);
    return phone;
  }

  test('a 300 kcal meal changed to 0.5 shows 150 in the ring at once', async () => {
    await openMeal({ kcal: 300 });
    await pressButton('Smaller portion');
    await pressButton('Smaller portion');

    await pressButton('Save meal');

    expect(screen.getByLabelText('Calories: 150 of 1,855')).toBeOnTheScreen();
  });

  test('moves to another date and slot, and keeps its other fields', async () => {
    const fields = { source: 'photo', photoKey: 'photo-1', portionMultiplier: 0.75 };
    const phone = await openMeal(fields);
    await pickValue('Date', '2027-01-06');
    await chooseOption('Dinner');

    await pressButton('Save meal');

    expect(phone.listPayloads('meal')).toMatchObject([
      buildMeal({ ...fields, date: '2027-01-06', slot: 'dinner' }),
    ]);
  });

  test('can be deleted', async () => {
    const phone = await openMeal();

    await pressButton('Delete meal');

    expect(phone.listPayloads('meal')).toEqual([]);
  });

  test('is restored by Undo after a delete', async () => {
    const phone = await openMeal();
    await pressButton('Delete meal');

    await pressButton('Undo');

    expect(phone.listPayloads('meal')).toEqual([buildMeal()]);
  });

  test('stays readable after the entitlement expires', async () => {
    await openMeal({ kcal: 300 }, { account: { entitlement: 'expired' } });

    expect(getCaloriesField()).toHaveDisplayValue('300');
  });
});

test('leaving a typed meal still asks after water was logged on top of it', async () => {
  const phone = await renderApp();
  await openRoute('/log/meal/review');
  await typeText('Name', 'Soup');
  await openRoute('/log/water');
  await pressButton('Add 250 ml');

  await pressButton('Back');

  expect(phone.confirmation.title).toBe('Discard your changes?');
});
