import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../../test/importFiles';

test('converts kJ to kcal', async () => {
  const meals = await importPayloads('Date,Food,Energy (kJ)\n2026-03-02,Milk,176');

  expect(meals).toMatchObject([{ kcal: 42 }]);
});

test('reads MyFitnessPal in German', async () => {
  const header = 'Datum,Mahlzeit,Kalorien,Fett (g),Kohlenhydrate (g),Ballaststoffe,Eiweiß (g)';

  const meals = await importPayloads(`${header}\n2026-03-02,Frühstück,284.0,8.0,29.0,5.0,24.0`);

  expect(meals).toMatchObject([
    {
      slot: 'breakfast',
      name: 'Frühstück',
      kcal: 284,
      fatG: 8,
      carbsG: 29,
      fiberG: 5,
      proteinG: 24,
    },
  ]);
});

test('leaves carbs unknown when a table has only net carbs', async () => {
  const meals = await importPayloads(
    'Day,Food Name,Calories,Net Carbs (g)\n2026-03-02,Soup,261,28',
  );

  expect(meals).toMatchObject([{ carbsG: null }]);
});

test.each([
  ['Weight', ['meal']],
  ['Weight (g)', ['meal']],
  ['Weight (kg)', ['meal', 'weight']],
])('reads a food log that has the column %s as %j', async (header, expected) => {
  const { records } = await importFile(`Date,Food,Calories,${header}\n2026-03-02,Cod,139,140`);

  expect(records.map(({ type }) => type)).toEqual(expected);
});

test.each([
  ['After-dinner snack', '', 'snack'],
  ['Petit déjeuner', '', 'breakfast'],
  ['Lunch', '19:00', 'lunch'],
  ['Meal 5', '19:00', 'dinner'],
  ['Meal 5', '', 'snack'],
])('puts %j at %j in %s', async (mealName, time, slot) => {
  const meals = await importPayloads(`Date,Meal,Time,Calories\n2026-03-02,${mealName},${time},300`);

  expect(meals).toMatchObject([{ slot }]);
});

test.each([
  ['line breaks and control characters', '"Boiled\n egg\0"', 'Boiled egg'],
  ['separate accents', 'Cafe\u0301', 'Café'],
  ['an emoji across the length limit', `${'a'.repeat(199)}🥑`, 'a'.repeat(199)],
])('cleans a name with %s', async (_name, cell, name) => {
  expect(await importPayloads(`Date,Food,Calories\n2026-03-02,${cell},78`)).toMatchObject([
    { name },
  ]);
});

test.each([
  ['Walking,Exercise,120,', 'This is exercise, not food.'],
  ['Total,,1800,90', 'This is a total of other rows.'],
  ['Total,Breakfast,230,15', 'This is a total of other rows.'],
  ['Sub-total:,Breakfast,230,15', 'This is a total of other rows.'],
  ['Lunch total,Lunch,230,15', 'This is a total of other rows.'],
  [',Total for the day,1800,90', 'This is a total of other rows.'],
  ['Egg,Lunch,n/a,6', 'Calories: there is no value.'],
  ['Egg,Lunch,"46,800",6', 'Calories: 46800 kcal is outside 0–5000 kcal.'],
  ['Egg,Lunch,78,lots', "Protein: “lots” isn't an amount in g."],
])('skips %s with the reason', async (cells, reason) => {
  const result = await importFile(`Date,Name,Type,Calories,Protein (g)\n2026-03-02,${cells}`);

  expect(result).toMatchObject({ records: [], skippedRows: [{ reason }] });
});

test.each(['Fage Total', 'Total 0%', 'Total breakfast cereal'])(
  'keeps the food %s',
  async (name) => {
    const meals = await importPayloads(`Date,Meal,Food,Calories\n2026-03-02,Breakfast,${name},90`);

    expect(meals).toMatchObject([{ name }]);
  },
);

test('skips an energy without a unit among others in kJ', async () => {
  const result = await importFile('Date,Food,Energy\n2026-03-02,Oats,900 kJ\n2026-03-02,Soup,800');

  expect(result.skippedRows).toMatchObject([
    { reason: 'Calories: 800 has no unit, and other rows are in kJ.' },
  ]);
});
