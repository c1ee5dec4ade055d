import { screen } from '@testing-library/react-native';
import { pressButton, setSwitch, typeText } from '../../../../test/interactions';
import { getCaloriesField, openAddMeal, scanBarcode } from '../../../../test/meals';

const EGGS = { name: 'Egg', grams: 100, kcal: 150, proteinG: 12, carbsG: 1, fatG: 10 };
const TOAST = { name: 'Toast', grams: 30, kcal: 80, proteinG: 3, carbsG: 15, fatG: 1 };
const TOTALS = { kcal: 230, proteinG: 15, carbsG: 16, fatG: 11 };
const BAGEL = {
  id: 'bagel',
  name: 'Bagel',
  kcal: 270,
  proteinG: 10,
  carbsG: 53,
  fatG: 2,
  servingG: 100,
  portions: [
    { label: '1 medium', grams: 100 },
    { label: '1 mini', grams: 30 },
  ],
};

async function openEstimate(unmatched = []) {
  const estimate = { name: 'Eggs and toast', ...TOTALS, items: [EGGS, TOAST], unmatched };
  const phone = await openAddMeal({
    handlers: {
      'POST /estimate': () => [200, estimate],
      'GET /food/search': () => [200, { foods: [BAGEL] }],
    },
  });
  await typeText('What did you eat?', '2 eggs and toast');
  await pressButton('Estimate');
  return phone;
}

async function typeEggGrams(text) {
  await pressButton('Egg');
  await typeText('Amount, g', text);
}

async function pickBagel() {
  await typeText('Search foods', 'bagel');
  await screen.findByRole('button', { name: 'Bagel' });
  await pressButton('Bagel');
}

test('a resized item is saved with the new totals', async () => {
  const phone = await openEstimate();
  await typeEggGrams('150');

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toMatchObject([
    { kcal: 305, proteinG: 21, items: [{ grams: 150, kcal: 225 }, TOAST] },
  ]);
});

test('a removed item leaves the totals', async () => {
  await openEstimate();
  await pressButton('Toast');

  await pressButton('Remove');

  expect(getCaloriesField()).toHaveDisplayValue('150');
});

test('a swapped item replaces the old one in the totals', async () => {
  await openEstimate();
  await pressButton('Toast');
  await pressButton('Swap');

  await pickBagel();

  expect(getCaloriesField()).toHaveDisplayValue('420');
});

test('an added food can be set to a household measure', async () => {
  await openEstimate();
  await pressButton('Add a food');
  await pickBagel();
  await pressButton('Bagel');

  await pressButton('1 mini');

  expect(getCaloriesField()).toHaveDisplayValue('311');
});

test('an unmatched part is named', async () => {
  await openEstimate(['bialy']);

  expect(
    screen.getByText("We couldn't match “bialy”, so it isn't in the totals."),
  ).toBeOnTheScreen();
});

test('a food picked for an unmatched part clears its warning', async () => {
  await openEstimate(['bialy']);
  await pressButton('Search for it');

  await pickBagel();

  expect(screen.queryByText(/couldn't match/)).toBeNull();
  expect(getCaloriesField()).toHaveDisplayValue('500');
});

test.each(['0', '99999'])('an item weight of "%s" is not saved', async (gramsText) => {
  const phone = await openEstimate();
  await typeEggGrams(gramsText);

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toEqual([]);
});

test('the weight typed for one item does not show in the next', async () => {
  await openEstimate();
  await typeEggGrams('200');

  await pressButton('Toast');

  expect(screen.getByLabelText('Amount, g')).toHaveDisplayValue('30');
});

test('an open item follows a portion change', async () => {
  await openEstimate();
  await typeEggGrams('200');

  await pressButton('Smaller portion');

  expect(screen.getByLabelText('Amount, g')).toHaveDisplayValue('150');
});

describe('a packaged food with 60 kcal per 100 g', () => {
  async function openYogurt(gramsText) {
    const product = { name: 'Yogurt', kcal: 60, proteinG: 4, carbsG: 5, fatG: 3, basis: '100g' };
    const phone = await openAddMeal({
      tab: 'Barcode',
      handlers: {
        'GET /food/barcode/00041196133066': () => [200, product],
        'GET /food/search': () => [200, { foods: [BAGEL] }],
      },
    });
    await scanBarcode('041196133066');
    await typeText('Amount eaten, g', gramsText);
    return phone;
  }

  test('does not multiply an added food by its portion', async () => {
    await openYogurt('250');
    await pressButton('Add a food');

    await pickBagel();

    expect(getCaloriesField()).toHaveDisplayValue('420');
  });

  test('is saved to the library without its barcode once a food is added', async () => {
    const phone = await openYogurt('250');
    await pressButton('Add a food');
    await pickBagel();
    await setSwitch('Save to library', true);

    await pressButton('Save meal');

    expect(phone.listPayloads('libraryItem').map(({ barcode }) => barcode)).toEqual([undefined]);
  });

  test('can be corrected in grams after it is saved', async () => {
    await openYogurt('250');
    await pressButton('Save meal');
    await pressButton('Yogurt');
    await pressButton('Yogurt');

    await typeText('Amount, g', '150');

    expect(getCaloriesField()).toHaveDisplayValue('90');
  });

  test.each(['0', '25,,5'])('is not saved with the weight "%s"', async (gramsText) => {
    const phone = await openYogurt(gramsText);

    await pressButton('Save meal');

    expect(phone.listPayloads('meal')).toEqual([]);
  });
});
