import type { Verb } from './grammar';
import { areInterchangeable } from './recipeEdits';
import type { FoodTerm, Term } from './terms';

/** These compare two servings: "small fries instead of regular fries". */
const CONTRAST_PHRASES = ['not', 'instead of'];

/** Returns the verb that a negation of `negated` stands for, if `earlierTerms` list that food. */
function findRetractionVerb(negated: FoodTerm, earlierTerms: Term[]): Verb | undefined {
  const courseStartIndex =
    earlierTerms.findLastIndex((term) => term.kind === 'link' && term.link === 'then') + 1;
  const foodTerms = earlierTerms.slice(courseStartIndex).filter((term) => term.kind === 'food');
  const listed = foodTerms.findLast(({ food }) => food === negated.food);
  if (!listed) return undefined;

  // In "coffee with milk, tea no milk", the negation describes the tea.
  const previous = earlierTerms.at(-1);
  if (previous !== listed && previous?.kind !== 'link') return undefined;
  const last = foodTerms.at(-1);
  if (last === listed) return 'left';
  const isIngredient = last?.food.ingredients.some(({ food }) =>
    areInterchangeable(food, negated.food),
  );
  return isIngredient ? undefined : 'leftSome';
}

/**
 * Reads "burger and fries, no fries" as "left the fries". With another food in between, the
 * negation may describe that food instead, so it becomes an ambiguous remark.
 */
export function resolveRetraction(term: Term, earlierTerms: Term[], laterTerms: Term[]): Term {
  if (term.kind !== 'negation' || CONTRAST_PHRASES.includes(term.phrase)) return term;
  const [next, afterNext] = laterTerms;
  // "No milk in my tea" names the food that it describes.
  if (afterNext?.kind === 'link' && ['with', 'on'].includes(afterNext.link)) return term;
  const verb = next?.kind === 'food' && findRetractionVerb(next, earlierTerms);
  return verb ? { ...term, kind: 'verb', verb } : term;
}
