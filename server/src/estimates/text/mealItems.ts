import type { MealItem } from '@weektide/core/records/food';
import type { EverydayFood } from '../../foods/bundled/recipe';
import { buildMealItem } from '../buildEstimate';
import type { Link } from './grammar';
import type { Mention } from './mentions';
import { getPortion, type MatchedFood } from './portionSize';
import { isEverydayFood, removeIngredient, substituteIngredient } from './recipeEdits';
import { isQuantityTerm } from './terms';

export interface MatchedMention extends Mention {
  matches: MatchedFood[];
}

type LinkedMatch = MatchedFood & { link: Link };

const HOT_DRINK_PATTERN = /\b(coffee|espresso|tea)$/i;
const DISHES_MADE_WITH_MILK = ['Omelet', 'Scrambled eggs', 'Mashed potato'];

/** Whether `mention` extends a list that follows "with", rather than starting another dish. */
function continuesList({ link, terms }: Mention, nextLink: Link | undefined): boolean {
  return nextLink !== 'with' && (link === 'and' || !terms.some(isQuantityTerm));
}

/** Groups each dish with what it comes with, as in "coffee with milk and sugar". */
function groupByDish(mentions: MatchedMention[]): MatchedMention[][] {
  const groups: MatchedMention[][] = [];
  for (const [index, mention] of mentions.entries()) {
    const group = groups.at(-1);
    const isAddition = mention.link === 'with' || mention.link === 'on';
    const isInList = group && group.length > 1 && continuesList(mention, mentions[index + 1]?.link);
    if (group && (isAddition || isInList)) group.push(mention);
    else groups.push([mention]);
  }
  return groups;
}

/** "Latte with skim milk" and "burger on a bun" name an ingredient, which must not count twice. */
function absorbIngredients([dish, ...additions]: LinkedMatch[]): LinkedMatch[] {
  if (!dish) return [];
  let { food } = dish;
  const sides: LinkedMatch[] = [];
  for (const addition of additions) {
    const namesIngredient = addition.link === 'on' || !addition.quantity;
    const editedFood =
      namesIngredient &&
      isEverydayFood(food) &&
      isEverydayFood(addition.food) &&
      substituteIngredient(food, addition.food);
    if (editedFood) food = editedFood;
    else sides.push(addition);
  }
  return [{ ...dish, food }, ...sides];
}

function applyExclusions(
  match: LinkedMatch,
  group: Mention[],
  foodsByPhrase: Map<string, EverydayFood>,
): LinkedMatch {
  let { food } = match;
  for (const term of group.flatMap(({ terms }) => terms)) {
    if (term.kind !== 'exclusion' || !isEverydayFood(food)) continue;
    const excluded = foodsByPhrase.get(term.foodPhrase);
    food = (excluded && removeIngredient(food, excluded, `no ${term.foodPhrase}`)) ?? food;
  }
  return { ...match, food };
}

function getContextUnits(match: LinkedMatch, dish: LinkedMatch, isFirstFood: boolean): string[] {
  if (isFirstFood) return [];
  if (match.link === 'on') return ['sandwich', 'side'];
  const { name } = dish.food;
  const isMixedIn =
    HOT_DRINK_PATTERN.test(name) || (match.link === 'with' && DISHES_MADE_WITH_MILK.includes(name));
  return isMixedIn ? ['splash', 'side'] : ['side'];
}

/** Applies each mention's relation to its neighbors, and weighs the resulting foods. */
export function buildMealItems(
  mentions: MatchedMention[],
  foodsByPhrase: Map<string, EverydayFood>,
): MealItem[] {
  return groupByDish(mentions).flatMap((group, groupIndex) => {
    const linkedMatches = group.flatMap(({ matches, link }) =>
      matches.map((match) => ({ ...match, link })),
    );
    const matches = absorbIngredients(
      linkedMatches.map((match) => applyExclusions(match, group, foodsByPhrase)),
    );
    return matches.map((match, index) => {
      const contextUnits = getContextUnits(match, matches[0] ?? match, groupIndex + index === 0);
      const { grams, label } = getPortion(match, contextUnits);
      return buildMealItem(match.food, grams, label);
    });
  });
}
