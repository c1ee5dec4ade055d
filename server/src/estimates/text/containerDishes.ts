import type { EverydayFood } from '../../foods/bundled/recipe';
import { splitWords } from '../../foods/bundled/tokens';
import { blendContents, isBlendedDrink } from './blendedDrinks';
import type { LinkedMatch } from './dishContents';
import { BASE_BY_FILLED_DISH, isContainerDish, isFilling, isFlavor, isSideDish } from './dishWords';
import { isEverydayFood, isInCategory } from './recipeEdits';

const BASE_NOUNS = ['bread', 'bun', 'roll', 'toast', 'tortilla', 'wrap'];

/** Whether `food` can hold fillings. A sausage roll and garlic bread are items of their own. */
function isBase({ food }: LinkedMatch): boolean {
  const [firstWord = ''] = splitWords(food.name);
  if (!isEverydayFood(food) || isFilling(firstWord) || isFlavor(firstWord)) return false;
  return BASE_NOUNS.some((noun) => isInCategory(food, noun));
}

/** Leaves only the bread of "sandwich: tuna, corn", and nothing if the bread is listed too. */
export function dropDefaultContents(
  matches: LinkedMatch[],
  foodsByPhrase: Map<string, EverydayFood>,
): LinkedMatch[] {
  const [dish, ...additions] = matches;
  if (dish && isBlendedDrink(dish)) return blendContents(dish, additions);
  if (!dish || !isContainerDish(dish.phrase)) return matches;
  const base = foodsByPhrase.get(BASE_BY_FILLED_DISH.get(dish.phrase) ?? '');
  const contents = additions.filter(({ link }) => link === 'contents');
  const firstPhrase = additions[0]?.phrase ?? '';
  const namesFilling = base && isFilling(firstPhrase) && !isSideDish(firstPhrase);
  const isSingle = (dish.quantity?.count ?? 1) === 1;
  if (!isSingle || (contents.length < 2 && !namesFilling)) return matches;

  return base && !additions.some(isBase) ? [{ ...dish, food: base }, ...additions] : additions;
}
