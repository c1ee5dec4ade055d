import { expect, test } from 'vitest';
import { buildProduct } from '../../../test/foodDownloads';
import { parseOpenFoodFactsRecord } from './openFoodFactsRecords';

const NUTRIENTS = { 'energy-kcal': { value: 60 }, proteins: { value: 3 } };

test.each([
  [{ per: '100g' }, { kcal: 60, proteinG: 3 }],
  [
    { per: '100ml', preparation: 'as_sold' },
    { kcal: 60, proteinG: 3 },
  ],
  [{ per: '100g', preparation: 'prepared' }, {}],
  [{ per: 'serving' }, {}],
])('reads an aggregated_set with %j as %j', (fields, expected) => {
  const record = {
    nutriments: {},
    nutrition: { aggregated_set: { ...fields, nutrients: NUTRIENTS } },
  };

  expect(parseOpenFoodFactsRecord(record).nutrients).toEqual(expected);
});

test.each([
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['', undefined],
  [null, undefined],
])('reads the amount %j as %s', (amount, expected) => {
  const record = buildProduct({ nutriments: { fat_100g: amount } });

  expect(parseOpenFoodFactsRecord(record).nutrients.fatG).toBe(expected);
});

test.each([
  [{ serving_quantity: '250', serving_size: '1 glass' }, [{ label: '1 glass', grams: 250 }]],
  [{ serving_size: '325 ml (1 BOTTLE)' }, [{ label: '1 bottle', grams: 325 }]],
  [{ serving_size: '1 glass' }, []],
])('reads the serving %j as %j', (fields, expected) => {
  expect(parseOpenFoodFactsRecord(buildProduct(fields)).portions).toEqual(expected);
});

test.each([
  [{ product_name: 'Lait', product_name_en: 'Milk' }, 'Milk'],
  [{ product_name: 'Mac &amp; cheese' }, 'Mac & cheese'],
  [{ product_name: 1664 }, '1664'],
  [{ brands: 'Acme, Holdings Inc.' }, 'Oat bar (Acme)'],
  [{ brands: 'null' }, 'Oat bar'],
  [{ brands: 'N/A' }, 'Oat bar'],
])('names a product with %j as %j', (fields, expected) => {
  expect(parseOpenFoodFactsRecord(buildProduct(fields)).name).toBe(expected);
});
