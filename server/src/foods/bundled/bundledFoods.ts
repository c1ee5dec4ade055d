import type { FoodEntry } from '../foodEntry';
import { buildNameQuery, findClosestName } from './closestName';
import { readEverydayFoods } from './everydayFoods';
import { buildFoodSearch, MATCH_MODES } from './foodSearch';
import { buildNameIndex, type NameIndex } from './nameIndex';
import { readSr28Foods } from './sr28';
import { splitWords } from './tokens';

const MAX_RESULT_COUNT = 20;
/** Our users are adults, and these rows would fill the results for most fruits. */
const INFANT_FOOD_PATTERN = /^(babyfood|infant formula)/i;

export interface BundledFoods {
  /** Matches prefixes, or else misspellings. Everyday foods precede SR28 foods. */
  search: (query: string) => FoodEntry[];
  /** Returns the one food that `name` denotes, or undefined rather than a guess. */
  findConfidentMatch: (name: string) => FoodEntry | undefined;
  everydayNames: NameIndex;
}

export function loadBundledFoods(): BundledFoods {
  const sr28Foods = readSr28Foods();
  const everydayFoods = readEverydayFoods(sr28Foods);
  const everydayNames = buildNameIndex(everydayFoods);
  const searchEveryday = buildFoodSearch(
    everydayFoods.flatMap((food) => [food.name, ...food.aliases].map((name) => ({ name, food }))),
  );
  const searchSr28 = buildFoodSearch(
    [...sr28Foods.values()]
      .filter(({ name }) => !INFANT_FOOD_PATTERN.test(name))
      .map((food) => ({ name: food.name, food })),
  );

  return {
    everydayNames,
    search(query) {
      const namedFood = everydayNames.findByWords(splitWords(query));
      for (const mode of [MATCH_MODES.prefix, MATCH_MODES.oneTypo, MATCH_MODES.twoTypos]) {
        const foods = new Set([...(namedFood ? [namedFood] : []), ...searchEveryday(query, mode)]);
        // A short prefix matches thousands of SR28 foods, none of which would be returned.
        if (foods.size < MAX_RESULT_COUNT)
          searchSr28(query, mode).forEach((food) => foods.add(food));
        if (foods.size > 0) return [...foods].slice(0, MAX_RESULT_COUNT);
      }
      return [];
    },
    findConfidentMatch(name) {
      return (
        everydayNames.findByWords(splitWords(name)) ??
        findClosestName(name, searchSr28(buildNameQuery(name), MATCH_MODES.exact))
      );
    },
  };
}
