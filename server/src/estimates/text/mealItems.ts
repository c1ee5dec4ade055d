import type { MealItem } from '@weektide/core/records/food';
import type { NameIndex } from '../../foods/bundled/nameIndex';
import type { EverydayFood } from '../../foods/bundled/recipe';
import { buildMealItem } from '../buildEstimate';
import { dropDefaultContents } from './containerDishes';
import { absorbIngredients, type LinkedMatch } from './dishContents';
import { selectVariety } from './dishVarieties';
import { getEatenPortion } from './eatenPortion';
import type { Link } from './grammar';
import type { MatchedMention } from './matchMention';
import type { Mention } from './mentions';
import { getPortion } from './portionSize';
import { isEverydayFood, removeIngredient } from './recipeEdits';
import { isQuantityTerm } from './terms';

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
    const isAddition = ['with', 'on', 'contents'].includes(mention.link);
    const hasOpenList = group && group.length > 1 && group.at(-1)?.link !== 'contents';
    const nextLink = mentions[index + 1]?.link;
    const isInList = hasOpenList && continuesList(mention, nextLink);
    const hasContents = nextLink === 'contents' && mention.link !== 'contents';
    if (group && !hasContents && (isAddition || isInList)) group.push(mention);
    else groups.push([mention]);
  }
  return groups;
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
export function buildMealItems(mentions: MatchedMention[], names: NameIndex): MealItem[] {
  const { foodsByPhrase } = names;
  return groupByDish(mentions).flatMap((group, groupIndex) => {
    const linkedMatches = group.flatMap(({ matches, link, terms }) => {
      const isExtra = terms.some(({ phrase }) => phrase === 'extra');
      const isPerDish = terms.some(({ kind }) => kind === 'each');
      return matches.map((match) => ({ ...match, link, isExtra, isPerDish }));
    });
    const matches = absorbIngredients(
      dropDefaultContents(selectVariety(linkedMatches, names), foodsByPhrase).map((match) =>
        applyExclusions(match, group, foodsByPhrase),
      ),
    );
    return matches.map((match, index) => {
      const contextUnits = getContextUnits(match, matches[0] ?? match, groupIndex + index === 0);
      const { grams, label } = getEatenPortion(match, getPortion(match, contextUnits));
      return buildMealItem(match.food, grams, label);
    });
  });
}
