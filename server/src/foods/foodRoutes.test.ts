import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  buildBrandedFood,
  buildProduct,
  importProducts,
  importUsdaFoods,
} from '../../test/foodDownloads';
import { startTestServer } from '../../test/testServer';
import { foods } from '../db/schema/foods';
import { loadBundledFoods } from './bundled/bundledFoods';
import { createFoodCatalog } from './foodCatalog';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer(({ database }) => ({
    foodCatalog: createFoodCatalog(database, loadBundledFoods()),
  }));
  user = await server.createUser();
});
beforeEach(async () => {
  await server.database.delete(foods);
});
afterAll(() => server.close());

const STARTER_SHAKE_BARCODE = '643843715344';
const importProduct = (fields) => importProducts(server.database, [buildProduct(fields)]);
const requestBarcode = (code = '012345678905') => user.request('GET', `/food/barcode/${code}`);
const requestSearch = (query) =>
  user.request('GET', `/food/search?query=${encodeURIComponent(query)}`);
const searchNames = async (query) =>
  (await requestSearch(query)).json().foods.map(({ name }) => name);

describe('GET /food/barcode/:code', () => {
  test.each([
    ['041196133066', '0041196133066'],
    ['0041196133066', '041196133066'],
    ['41196133066', '00041196133066'],
    ['012345000065', '01234565'],
    ['1234565', '012345000065'],
    ['01234565', '00000001234565'],
  ])('a product imported as %s is found as %s', async (code, requestedCode) => {
    await importProduct({ code, serving_quantity: 40 });

    expect((await requestBarcode(requestedCode)).json().name).toBe('Oat bar');
  });

  test('462 kcal per 100 g is 129 kcal in a serving of 28 g', async () => {
    await importProduct({
      serving_quantity: 28,
      nutriments: { 'energy-kcal_100g': 462, fiber_100g: 5 },
    });

    expect((await requestBarcode()).json()).toEqual({
      name: 'Oat bar',
      basis: 'serving',
      servingG: 28,
      kcal: 129,
      proteinG: 5.6,
      carbsG: 16.1,
      fatG: 2.8,
      fiberG: 1.4,
    });
  });

  test('a product without a serving is given per 100 g', async () => {
    await importProduct();

    expect((await requestBarcode()).json()).toEqual({
      name: 'Oat bar',
      basis: '100g',
      kcal: 400,
      proteinG: 20,
      carbsG: 57.5,
      fatG: 10,
      fiberG: null,
    });
  });

  test('176 kJ is 42 kcal', async () => {
    await importProduct({ nutriments: { 'energy-kcal_100g': undefined, energy_100g: 176 } });

    expect((await requestBarcode()).json().kcal).toBe(42);
  });

  test.each([
    [30, 30],
    [undefined, 45],
  ])(
    'a USDA serving of %s g and an Open Food Facts serving of 45 g give %s g',
    async (servingSize, expected) => {
      await importUsdaFoods(server.database, { BrandedFoods: [buildBrandedFood({ servingSize })] });
      await importProduct({ serving_quantity: 45 });

      expect((await requestBarcode()).json().servingG).toBe(expected);
    },
  );

  test('a starter product is found without an import', async () => {
    expect((await requestBarcode(STARTER_SHAKE_BARCODE)).json()).toMatchObject({
      name: 'Premier Protein Shake, Chocolate',
      proteinG: 30,
    });
  });

  test.each([
    [325, 325],
    [undefined, 330],
  ])(
    'a starter serving of 330 g and an imported serving of %s g give %s g',
    async (serving_quantity, expected) => {
      await importProduct({ code: STARTER_SHAKE_BARCODE, serving_quantity });

      expect((await requestBarcode(STARTER_SHAKE_BARCODE)).json().servingG).toBe(expected);
    },
  );

  test.each([
    ['4006381333931', 'not_found'],
    ['4006381333932', 'invalid_barcode'],
  ])('%s is answered with 404 %s', async (barcode, code) => {
    const response = await requestBarcode(barcode);

    expect([response.statusCode, response.json().code]).toEqual([404, code]);
  });
});

describe('GET /food/search', () => {
  test('a result has the nutrients of its usual portion', async () => {
    await importProduct({ product_name: 'Zorbo', serving_size: '1 bar (50 g)' });

    expect((await requestSearch('zorbo')).json().foods[0]).toMatchObject({
      servingG: 50,
      kcal: 200,
      portions: [{ label: '1 bar', grams: 50 }],
    });
  });

  test('bundled foods precede starter foods, which precede imported foods', async () => {
    await importProduct({ product_name: 'Zorbo tuna' });

    const names = await searchNames('tuna');

    const starterIndex = names.indexOf('StarKist Light Tuna in Water');
    expect(starterIndex).toBeGreaterThan(0);
    expect(names.indexOf('Zorbo tuna')).toBeGreaterThan(starterIndex);
  });

  test('a product precedes bundled foods that match only as a misspelling', async () => {
    await importProduct({ product_name: 'Bananza' });

    expect((await searchNames('bananza')).slice(0, 2)).toEqual([
      'Bananza',
      expect.stringMatching(/banana/i),
    ]);
  });

  test.each(['', '  ', '\0', "'%_\\{}"])('query %j has no results', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });

  test('a query over 1,000 characters is refused', async () => {
    expect((await requestSearch('a'.repeat(1001))).statusCode).toBe(400);
  });
});

test.each(['/food/barcode/041196133066', '/food/search?query=egg'])(
  '%s needs a session',
  async (url) => {
    expect((await server.app.inject({ url })).statusCode).toBe(401);
  },
);
