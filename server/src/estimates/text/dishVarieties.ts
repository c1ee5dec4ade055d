import type { NameIndex } from '../../foods/bundled/nameIndex';
import { buildCompound, type NamedFood } from './compounds';
import type { LinkedMatch } from './dishContents';
import { hasDefaultFilling, isMainFilling } from './dishWords';
import type { MatchedFood } from './portionSize';
import { isEverydayFood } from './recipeEdits';

function isNamedFood(match: MatchedFood): match is MatchedFood & NamedFood {
  return isEverydayFood(match.food);
}

/** Returns `dish` as if `fillings` had been typed before its name. */
export function fillDish(
  dish: MatchedFood,
  fillings: MatchedFood[],
  names: NameIndex,
): MatchedFood {
  const food = isNamedFood(dish) && buildCompound(fillings.filter(isNamedFood), dish, names);
  return food ? { ...dish, food } : dish;
}

/** Reads "3 tacos with chicken" as "3 chicken tacos". `matches` are a dish and its additions. */
export function selectVariety(matches: LinkedMatch[], names: NameIndex): LinkedMatch[] {
  const [dish, ...additions] = matches;
  if (!dish || !hasDefaultFilling(dish.phrase)) return matches;
  const fillings = additions.filter(
    ({ phrase, quantity, revision }) => isMainFilling(phrase) && !quantity && !revision,
  );
  if (fillings.length === 0) return matches;
  const otherAdditions = additions.filter((addition) => !fillings.includes(addition));
  return [{ ...dish, ...fillDish(dish, fillings, names) }, ...otherAdditions];
}
