import { expect, test } from 'vitest';
import { loadBundledFoods } from '../../foods/bundled/bundledFoods';
import { createTextEstimator } from './textEstimator';

const estimator = createTextEstimator(loadBundledFoods(), async () => []);

/** Returns the rounded grams of each item by its name. */
async function estimateGrams(text) {
  const { items } = await estimator.estimate({ text }, new AbortController().signal);
  return Object.fromEntries(items.map(({ name, grams }) => [name, Math.round(grams)]));
}

// An egg weighs 50 g.
test.each([
  ['an egg', 50],
  ['eggs', 100],
  ['three eggs', 150],
  ['twenty-one eggs', 1050],
  ['a couple of eggs', 100],
  ['half a dozen eggs', 300],
  ['half an egg', 25],
  ['.5 egg', 25],
  ['1 1/2 eggs', 75],
  ['1½ eggs', 75],
  ['1,5 eggs', 75],
  ['one and a half eggs', 75],
  ['2-3 eggs', 125],
  ['eggs x3', 150],
  ['4 eggs, ate half', 100],
  ['3 eggs at 8', 150],
  ['7:30am 3 eggs', 150],
  ['2. an egg', 50],
])('the count in "%s" weighs %d g', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual({ Egg: expectedGrams });
});

// A cup of rice weighs 158 g, and 100 g holds 130 kcal.
test.each([
  ['150g rice', 150],
  ['rice 150 grams', 150],
  ['rice, 4 oz', 113],
  ['1/2 lb of rice', 227],
  ['1,200 g rice', 1200],
  ['2 x 100g rice', 200],
  ['a large 200 g bowl of rice', 200],
  ['1 cup rice (140 g)', 140],
  ['2 bowls of rice, 90 g each', 180],
  ['a cup and a half of rice', 237],
  ['1/2 c. rice', 79],
  ['4 oz. rice', 113],
  ['4 tbsp rice', 40],
  ['260 calories of rice', 200],
])('the measure in "%s" weighs %d g', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual({ 'White rice': expectedGrams });
});

test.each([
  ['10 almonds', { Almonds: 12 }],
  ['half my fries', { 'French fries': 58 }],
  ['large fries', { 'French fries': 155 }],
  ['a small banana', { Banana: 84 }],
  ['slice of pizza', { 'Cheese pizza': 110 }],
  ['half a pizza', { 'Cheese pizza': 320 }],
  ['apple slices', { Apple: 190 }],
  ['3 egg omelette', { Omelet: 174 }],
  ['12 oz coke', { Cola: 370 }],
])('"%s" uses the portions of its food', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test('the grams of "30g protein shake" are its protein', async () => {
  const estimate = await estimator.estimate(
    { text: '30g protein shake' },
    new AbortController().signal,
  );

  expect(estimate.proteinG).toBe(30);
});

test.each([
  '100g rice, 50g peas',
  '100g rice & 50g peas',
  '100g rice + 50g peas',
  '100g rice w/ 50g peas',
  '- 100g rice\r\n- 50g peas',
  '100g rice 50g peas',
  'rice 100g peas 50g',
  '100 g. rice, 50 g. peas',
  'Rice: 100 G. Peas: 50 G.',
])('%j is two items', async (text) => {
  expect(await estimateGrams(text)).toEqual({ 'White rice': 100, Peas: 50 });
});

test.each([
  ['mac n cheese', ['Macaroni and cheese']],
  ['spaghetti with meat sauce', ['Spaghetti bolognese']],
  ['coffee with half and half', ['Coffee', 'Half and half']],
  ['cheese and crackers', ['Cheddar', 'Crackers']],
  ['chicken and avocado wrap', ['Wrap (chicken, avocado)']],
  ['mango yogurt', ['Plain yogurt (mango)']],
  ['toast yogurt', ['Toast', 'Plain yogurt']],
  ['eggs, scrambled', ['Scrambled eggs']],
  ['rotisserie chicken thigh', ['Chicken thigh']],
])('the dishes of "%s" are %j', async (text, expectedNames) => {
  expect(Object.keys(await estimateGrams(text))).toEqual(expectedNames);
});

test.each([
  ['chikcen ceasar salad', 'Chicken Caesar salad'],
  ['bananna', 'Banana'],
  ['peanutbutter', 'Peanut butter'],
  ['oat meal', 'Oatmeal'],
])('the misspelling "%s" is %s', async (text, expectedName) => {
  expect(Object.keys(await estimateGrams(text))).toEqual([expectedName]);
});

test.each([
  ['steak and chips', 'French fries'],
  ['sandwich and chips', 'Potato chips'],
  ['chips and salsa', 'Tortilla chips'],
  ['beans on toast', 'Baked beans'],
])('the regional name in "%s" is %s', async (text, expectedName) => {
  expect(await estimateGrams(text)).toHaveProperty(expectedName);
});

// A cheeseburger weighs 180 g, with 55 g of bun and 20 g of cheese.
test.each([
  ['cheeseburger no bun', { 'Cheeseburger (no bun)': 125 }],
  ['bunless cheeseburger', { 'Cheeseburger (no bun)': 125 }],
  ['cheeseburger, without the bun or cheese', { 'Cheeseburger (no bun, no cheese)': 105 }],
  ['toast no butter and a banana', { Toast: 26, Banana: 120 }],
])('"%s" leaves out the negated food', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['turkey sandwich on rye', { 'Turkey sandwich (rye bread)': 135 }],
  ['latte with whole milk', { 'Latte (whole milk)': 360 }],
  ['cheeseburger on a bun', { Cheeseburger: 180 }],
])('"%s" counts the named ingredient once', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['tea with milk', 30],
  ['scrambled eggs with milk', 30],
  ['omelet with toast and milk', 244],
  ['tea with sugar and cereal with milk', 244],
])('the milk in "%s" weighs %d g', async (text, expectedGrams) => {
  expect((await estimateGrams(text))['Milk (2%)']).toBe(expectedGrams);
});
