import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { foods } from '../src/db/schema/foods';
import { importFoods } from '../src/foods/import/importFoods';
import { startTestServer } from './testServer';

export function buildUsdaNutrients(amountsById) {
  return Object.entries(amountsById).map(([id, amount]) => ({
    nutrient: { id: Number(id) },
    amount,
  }));
}

export function buildSurveyFood(fields) {
  return {
    fdcId: 1,
    description: 'Lentil soup',
    foodNutrients: buildUsdaNutrients({ 1008: 400, 1003: 20, 1005: 57.5, 1004: 10 }),
    ...fields,
  };
}

export function buildBrandedFood(fields) {
  return buildSurveyFood({ description: 'Oat bar', gtinUpc: '012345678905', ...fields });
}

/** Builds an Open Food Facts record. `nutriments` is merged into complete values. */
export function buildProduct({ nutriments, ...fields } = {}) {
  return {
    code: '0012345678905',
    product_name: 'Oat bar',
    nutriments: {
      'energy-kcal_100g': 400,
      proteins_100g: 20,
      carbohydrates_100g: 57.5,
      fat_100g: 10,
      ...nutriments,
    },
    ...fields,
  };
}

export function toJsonLines(records) {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}

/** Returns the path of a file that is deleted after the test. */
export async function writeDownload(fileName, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'weektide-foods-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

export async function importProducts(database, products) {
  return importFoods(database, await writeDownload('products.jsonl', toJsonLines(products)));
}

export async function importUsdaFoods(database, document) {
  return importFoods(database, await writeDownload('usda.json', JSON.stringify(document)));
}

/** Registers hooks that give each test an empty `foods` table, in the result's `database`. */
export function setUpFoodDatabase() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  beforeEach(async () => {
    await server.database.delete(foods);
  });
  afterAll(() => server.close());
  return server;
}
