import { estimateSchema, MAX_DESCRIPTION_LENGTH } from '@weektide/core/api/food';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bundledFoods, createTestEstimator, estimateText } from '../../../test/textEstimates';

function createEstimatorWithImport(name) {
  const per100G = { kcal: 200, proteinG: 10, carbsG: 20, fatG: 9, fiberG: null };
  const food = { id: 'usdaSurvey:1', name, per100G, portions: [{ label: '1 cup', grams: 240 }] };
  return createTestEstimator([food]);
}

test('the estimate is the total of its items', async () => {
  const estimate = await estimateText('100 g banana and 200 g chicken breast');

  // Per 100 g in SR28: banana 89 kcal and 1.09 g of protein, chicken breast 165 and 31.02.
  expect(estimate).toMatchObject({ kcal: 419, proteinG: 63.1, unmatched: [] });
});

test.each([
  ['2 eggs and toast', '2 eggs and toast'],
  ['eggs\ntoast', 'Eggs, toast'],
  ['eggs, toast and bebinca', 'Egg, Toast'],
])('the meal %j is named "%s"', async (text, expectedName) => {
  expect((await estimateText(text)).name).toBe(expectedName);
});

test.each([
  ['2 eggs and a slice of Bebinca', ['a slice of Bebinca']],
  ['chicken xacuti with rice', ['xacuti']],
  ['steak and 2 sides', ['2 sides']],
  ['for lunch today I had a fresh apple', []],
])('"%s" reports %j as unmatched', async (text, expectedParts) => {
  expect((await estimateText(text)).unmatched).toEqual(expectedParts);
});

test.each([
  '',
  'hello',
  'qwrt zxcv',
  '2.5 mg mounjaro',
  'took my shot',
  'with a friend',
  'my apple watch died',
  'skipped lunch',
  'no toast',
  '0 eggs',
  'constructor',
])('"%s" is not food', async (text) => {
  expect(await estimateText(text)).toBeNull();
});

test.each([
  ['5,000 kcal', '100 eggs'],
  ['50 items', 'tea, '.repeat(51)],
])('a meal of more than %s fails', async (_limit, text) => {
  expect(await estimateText(text)).toBeNull();
});

test('an imported food serves a dish that the bundled table lacks', async () => {
  const estimator = createEstimatorWithImport('Chicken xacuti');

  const { items } = await estimateText('half a cup of spicy chicken xacuti', estimator);

  expect(items).toMatchObject([{ name: 'Chicken xacuti', grams: 120, kcal: 240 }]);
});

test('an imported food does not replace an everyday food', async () => {
  const estimator = createEstimatorWithImport('Banana');

  expect((await estimateText('100 g banana', estimator)).kcal).toBe(89);
});

test.each([
  ['xacuti', 'Xacuti spice paste'],
  ['nothing', 'Nothing'],
])('"%s" does not match the imported product "%s"', async (text, productName) => {
  expect(await estimateText(text, createEstimatorWithImport(productName))).toBeNull();
});

test('unknown foods beyond the first 8 are unmatched without a search', async () => {
  const { items, unmatched } = await estimateText(
    '1 oz xacuti, '.repeat(9),
    createEstimatorWithImport('Xacuti'),
  );

  expect(items).toHaveLength(8);
  expect(unmatched).toEqual(['1 oz xacuti']);
});

test('an aborted estimate rejects', async () => {
  const estimate = createTestEstimator().estimate({ text: 'toast' }, AbortSignal.abort());

  await expect(estimate).rejects.toMatchObject({ name: 'AbortError' });
});

test('each everyday food is found by its own name', async () => {
  const missedNames = [];
  for (const { name } of new Set(bundledFoods.everydayNames.foodsByPhrase.values())) {
    const estimate = await estimateText(name.replaceAll(',', ''));
    if (estimate?.items[0].name !== name) missedNames.push(name);
  }

  expect(missedNames).toEqual([]);
});

test('any text yields null or a valid estimate', async () => {
  const fragments =
    `0 2 1/0 ½ 1e99 99999999999 2-3 .5 a half and with on no or , \n ( g cup slice kcal protein each large
    egg water cheese burger bun sandwich omelet ate left only of the : quince xq __proto__ 🍕`.split(
      / +/,
    );
  const description = fc.oneof(
    fc.string({ unit: 'binary', maxLength: MAX_DESCRIPTION_LENGTH / 2, size: 'max' }),
    fc.string({ maxLength: MAX_DESCRIPTION_LENGTH, size: 'max' }),
    fc.array(fc.constantFrom(...fragments), { maxLength: 15 }).map((words) => words.join(' ')),
  );

  await fc.assert(
    fc.asyncProperty(description, async (text) => {
      expect(estimateSchema.nullable().safeParse(await estimateText(text)).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 400 },
  );
});
