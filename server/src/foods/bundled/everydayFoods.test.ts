import { expect, test } from 'vitest';
import { readEverydayFoods } from './everydayFoods';
import { readSr28Foods } from './sr28';
import { readBasicRows, readRecipeRows } from './tableRows';
import { splitWords } from './tokens';

const sr28Foods = readSr28Foods();
const foods = readEverydayFoods(sr28Foods);
const rows = [...readBasicRows(), ...readRecipeRows()];

test('an SR28 food has its published nutrients and portions', () => {
  expect(sr28Foods.get('09040')).toEqual({
    id: 'sr28:09040',
    name: 'Bananas, raw',
    per100G: { kcal: 89, proteinG: 1.09, carbsG: 22.84, fatG: 0.33, fiberG: 2.6 },
    portions: [
      { label: '1 cup, mashed', grams: 225 },
      { label: '1 cup, sliced', grams: 150 },
    ],
  });
});

test('fiber that SR28 does not give is null', () => {
  expect(sr28Foods.get('09523').per100G.fiberG).toBeNull();
});

test('the table has at least 1,000 foods', () => {
  expect(foods.length).toBeGreaterThanOrEqual(1000);
});

test('each ndbNumber is the SR28 food that its row describes', () => {
  const mismatches = readBasicRows().filter(
    (row) => sr28Foods.get(row.ndbNumber).name !== row.sr28Description,
  );

  expect(mismatches).toEqual([]);
});

test('no name or alias belongs to two rows', () => {
  const phrases = rows.flatMap(({ name, aliases }) => [
    ...new Set([name, ...aliases].map((alias) => splitWords(alias).join(' '))),
  ]);

  expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
});

test('each portion label is a count and a unit', () => {
  const labels = rows.flatMap(({ portions }) => portions.map(({ label }) => label));

  expect(labels.filter((label) => !/^(\d+|(\d )?\d\/\d) \p{L}[\p{L} ]*$/u.test(label))).toEqual([]);
});

test('no usual portion exceeds 1,000 kcal', () => {
  const outliers = foods.filter(
    ({ per100G, portions }) => (per100G.kcal * portions[0].grams) / 100 > 1000,
  );

  expect(outliers.map(({ name }) => name)).toEqual([]);
});

test('the ingredients of each recipe weigh its usual portion', () => {
  const mismatches = readRecipeRows().filter(
    ({ ingredients, portions }) =>
      ingredients.reduce((total, { grams }) => total + grams, 0) !== portions[0].grams,
  );

  expect(mismatches.map(({ name }) => name)).toEqual([]);
});

test('a recipe has the nutrients of its ingredients', () => {
  const butteredToast = foods.find(({ name }) => name === 'Buttered toast');

  // 26 g of toast at 290 kcal per 100 g and 7 g of butter at 717 give 125.6 kcal in 33 g.
  expect(butteredToast.per100G.kcal).toBeCloseTo(380.6, 1);
});
