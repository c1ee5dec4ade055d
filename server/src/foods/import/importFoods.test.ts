import { gzipSync, strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  buildBrandedFood,
  buildProduct,
  importProducts,
  setUpFoodDatabase,
  toJsonLines,
  writeDownload,
} from '../../../test/foodDownloads';
import { foods } from '../../db/schema/foods';
import { importFoods } from './importFoods';

const server = setUpFoodDatabase();

const USDA_JSON = JSON.stringify({ BrandedFoods: [buildBrandedFood()] });
const PRODUCT_LINE = toJsonLines([buildProduct()]);
const USDA_ZIP = zipSync({ 'readme.txt': strToU8('text'), 'foods.json': strToU8(USDA_JSON) });
const PRODUCT_GZIP = gzipSync(strToU8(PRODUCT_LINE));

const importContent = async (fileName, content) =>
  importFoods(server.database, await writeDownload(fileName, content));
const getStoredNames = async () =>
  (await server.database.select().from(foods)).map(({ name }) => name);

test.each([
  ['branded.zip', USDA_ZIP],
  ['branded.json', USDA_JSON],
  ['BOM.JSON', `\uFEFF${USDA_JSON}\r\n`],
  ['products.jsonl.gz', PRODUCT_GZIP],
  ['bom-and-empty-lines.jsonl', `\uFEFF${PRODUCT_LINE}\r\n\r\n`],
])('imports %s', async (fileName, content) => {
  await importContent(fileName, content);

  expect(await getStoredNames()).toEqual(['Oat bar']);
});

test.each([
  ['truncated.zip', USDA_ZIP.subarray(0, -30), /truncated/],
  ['truncated.json', USDA_JSON.slice(0, -2), /ended in mid-parsing/],
  ['truncated.jsonl.gz', PRODUCT_GZIP.subarray(0, -30), /unexpected end of file/],
  ['foods.csv', 'code,name', /must end in \.zip/],
])('rejects %s', async (fileName, content, message) => {
  await expect(importContent(fileName, content)).rejects.toThrow(message);
});

test.each(['absent.zip', 'absent.json', 'absent.jsonl.gz'])(
  'rejects the missing file %s',
  async (filePath) => {
    await expect(importFoods(server.database, filePath)).rejects.toThrow(/no such file/);
  },
);

test('counts skipped records by reason and imports the rest', async () => {
  const lines = toJsonLines([
    buildProduct({ code: '012345678906' }),
    buildProduct({ code: null }),
    buildProduct({ nutriments: { fat_100g: '' } }),
    buildProduct({ nutriments: { fat_100g: 300 } }),
    buildProduct(),
  ]);

  expect(await importContent('products.jsonl', `{"code":\n${lines}`)).toEqual({
    readCount: 6,
    importedCount: 1,
    skippedCounts: {
      'malformed record': 1,
      'invalid barcode': 2,
      'missing energy or macronutrient': 1,
      'impossible values': 1,
    },
  });
});

const OLD_PRODUCT = buildProduct({ product_name: 'Old', last_modified_t: 1 });
const NEW_PRODUCT = buildProduct({ product_name: 'New', last_modified_t: 2 });

test.each([
  ['first in a file', [[NEW_PRODUCT, OLD_PRODUCT]]],
  ['last in a file', [[OLD_PRODUCT, NEW_PRODUCT]]],
  ['in an earlier import', [[NEW_PRODUCT], [OLD_PRODUCT]]],
  ['in a later import', [[OLD_PRODUCT], [NEW_PRODUCT]]],
])('keeps the newest record of a barcode when it is %s', async (_, downloads) => {
  for (const products of downloads) await importProducts(server.database, products);

  expect(await getStoredNames()).toEqual(['New']);
});

test('repeating an import rewrites no row', async () => {
  const getRowVersions = async () => (await server.database.execute('select xmin from foods')).rows;
  await importContent('products.jsonl', PRODUCT_LINE);
  const expected = await getRowVersions();

  await importContent('products.jsonl', PRODUCT_LINE);

  expect(await getRowVersions()).toEqual(expected);
});

test('an interrupted import keeps its completed batches', async () => {
  const lastLine = toJsonLines([buildProduct({ code: '4006381333931', product_name: 'Last' })]);
  const filePath = await writeDownload('products.jsonl', PRODUCT_LINE.repeat(500) + lastLine);

  const result = importFoods(server.database, filePath, () => {
    throw new Error('interrupted');
  });

  await expect(result).rejects.toThrow('interrupted');
  expect(await getStoredNames()).toEqual(['Oat bar']);
});

test.each([
  ['NUL and a lone surrogate', 'Oat\0bar \ud83d', 'Oat bar'],
  ['over 200 characters', `${'a'.repeat(199)}🍎`, 'a'.repeat(199)],
  ['no text', '', 'Unnamed product'],
])('stores a name with %s', async (_, name, expected) => {
  await importProducts(server.database, [buildProduct({ product_name: name })]);

  expect(await getStoredNames()).toEqual([expected]);
});

test.each([-30, 0.001, 2000])('imports a product without its serving of %s g', async (grams) => {
  await importProducts(server.database, [buildProduct({ serving_quantity: grams })]);

  expect(await server.database.select().from(foods)).toMatchObject([{ portions: [] }]);
});
