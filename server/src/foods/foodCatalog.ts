import type { Database } from '../db/database';
import type { BundledFoods } from './bundled/bundledFoods';
import type { FoodCatalog, FoodEntry } from './foodEntry';
import { findImportedProduct, searchImportedFoods } from './importedFoods';
import { readPackagedFoods } from './packagedFoods';
import { buildSearchTerms, parseQuery, splitWords } from './searchTerms';

const MAX_RESULT_COUNT = 30;
/** For each of the bundled and starter tables, so that neither hides the imported foods. */
const MAX_TABLE_RESULT_COUNT = 10;
const INEXACT_RESULT_COUNT = 3;

function removeDuplicateNames(entries: FoodEntry[]): FoodEntry[] {
  const names = entries.map(({ name }) => splitWords(name).join(' '));
  return entries.filter((_, index) => names.indexOf(names[index] ?? '') === index);
}

export function createFoodCatalog(database: Database, bundledFoods: BundledFoods): FoodCatalog {
  const packagedFoodsByGtin = readPackagedFoods();
  const packagedIndex = [...packagedFoodsByGtin.values()].map((food) => ({
    food,
    terms: buildSearchTerms(food.name),
  }));

  return {
    async findByBarcode(gtin) {
      // An import is more recent than the starter set, but may lack the serving.
      const imported = await findImportedProduct(database, gtin);
      return imported?.portions.length ? imported : (packagedFoodsByGtin.get(gtin) ?? imported);
    },

    async searchFoods(query) {
      const { prefixes } = parseQuery(query);
      if (prefixes.length === 0) return [];
      const isMatch = (terms: string[]): boolean =>
        prefixes.every((prefix) => terms.includes(prefix));

      const bundled = bundledFoods.search(query);
      const packaged = packagedIndex.filter(({ terms }) => isMatch(terms)).map(({ food }) => food);
      const others = [
        ...packaged.slice(0, MAX_TABLE_RESULT_COUNT),
        ...(await searchImportedFoods(database, query)),
      ];
      // Bundled foods lead, unless they matched only by alias or as a misspelling ("quest", queso).
      // Then the best few of each kind come first.
      const hasBundledName = bundled.some(({ name }) => isMatch(buildSearchTerms(name)));
      const bundledIndex = hasBundledName ? 0 : INEXACT_RESULT_COUNT;
      const bundledCount = hasBundledName ? MAX_TABLE_RESULT_COUNT : INEXACT_RESULT_COUNT;
      return removeDuplicateNames([
        ...others.slice(0, bundledIndex),
        ...bundled.slice(0, bundledCount),
        ...others.slice(bundledIndex),
        ...bundled.slice(bundledCount),
      ]).slice(0, MAX_RESULT_COUNT);
    },
  };
}
