import type { EverydayFood } from '../../foods/bundled/recipe';
import type { LinkedMatch } from './dishContents';
import { BASE_BY_FILLED_DISH, isContainerDish, isFilling } from './dishWords';
import { isEverydayFood, isInCategory } from './recipeEdits';

const BASE_NOUNS = ['bread', 'bun', 'roll', 'toast', 'tortilla', 'wrap'];

/** Leaves only the bread of "sandwich: tuna, corn", and nothing if the bread is listed too. */
export function dropDefaultContents(
  matches: LinkedMatch[],
  foodsByPhrase: Map<string, EverydayFood>,
): LinkedMatch[] {
  const [dish, ...additions] = matches;
  if (!dish || !isContainerDish(dish.phrase)) return matches;
  const base = foodsByPhrase.get(BASE_BY_FILLED_DISH.get(dish.phrase) ?? '');
  const contents = additions.filter(({ link }) => link === 'contents');
  const namesFilling = base && isFilling(additions[0]?.phrase ?? '');
  const isSingle = (dish.quantity?.count ?? 1) === 1;
  if (!isSingle || (contents.length < 2 && !namesFilling)) return matches;

  const listsBase = additions.some(
    ({ food }) => isEverydayFood(food) && BASE_NOUNS.some((noun) => isInCategory(food, noun)),
  );
  return base && !listsBase ? [{ ...dish, food: base }, ...additions] : additions;
}
