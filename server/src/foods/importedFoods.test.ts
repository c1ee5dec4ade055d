import { calculateCheckDigit } from '@weektide/core/food/barcode';
import { expect, test } from 'vitest';
import {
  buildProduct,
  buildSurveyFood,
  importProducts,
  setUpFoodDatabase,
  importUsdaFoods,
} from '../../test/foodDownloads';
import { searchImportedFoods } from './importedFoods';

const server = setUpFoodDatabase();

const importNames = (names) =>
  importProducts(
    server.database,
    names.map((name, index) => {
      const digits = String(400_000_000_000 + index);
      return buildProduct({ code: digits + calculateCheckDigit(digits), product_name: name });
    }),
  );
const searchNames = async (query) =>
  (await searchImportedFoods(server.database, query)).map(({ name }) => name);

test.each([
  ['yog gre', 'Greek yogurt'],
  ['greek yogurt va', 'Greek yogurt, vanilla'],
  ['CREME brulee', 'Crème brûlée'],
  ['reeses', 'Reese’s cups'],
  ['strawberry', 'Strawberries'],
  ['strawberries', 'Strawberry jam'],
  ['v8', 'V8 juice'],
  ['кефир', 'Кефир'],
  ['null', 'Null sugar cola'],
])('%j finds %j', async (query, name) => {
  await importNames([name, 'Greek salad']);

  expect(await searchNames(query)).toEqual([name]);
});

test.each([
  ['a whole word before a prefix', ['Honey roasted ham', 'Hamburger']],
  ['a short name before a long one', ['Ham', 'Ham and cheese']],
])('ranks %s', async (_, expected) => {
  await importNames(expected.toReversed());

  expect(await searchNames('ham')).toEqual(expected);
});

test('ranks a Survey food before a product', async () => {
  await importNames(['Soup']);
  await importUsdaFoods(server.database, {
    SurveyFoods: [buildSurveyFood({ description: 'Lentil soup' })],
  });

  expect(await searchNames('soup')).toEqual(['Lentil soup', 'Soup']);
});

test('ranks an often scanned product first among more matches than the candidate limit', async () => {
  await importNames(Array.from({ length: 1200 }, (_, index) => `Cola ${index}`));
  await importProducts(server.database, [
    buildProduct({ product_name: 'Original cola', unique_scans_n: 500 }),
  ]);

  expect((await searchNames('cola'))[0]).toBe('Original cola');
});

test('lists products with the same name once', async () => {
  await importNames([...Array(100).fill('Oat bar'), 'Oat Bar', 'Oat cookie']);

  expect(await searchNames('oat')).toEqual(['Oat bar', 'Oat cookie']);
});
