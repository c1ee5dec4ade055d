import type { EverydayFood } from '../../foods/bundled/recipe';
import { splitClauses, type Clause } from './clauses';
import type { Link } from './grammar';
import { inferNouns, isBetweenCounts } from './impliedNouns';
import { parseQuantity } from './quantity';
import { isNounTerm, isQuantityTerm, type Term } from './terms';
import { MEASURE_UNITS, NUTRIENT_UNITS } from './units';

/** The part of a clause with one quantity and the words that it measures, such as "2 fried eggs". */
export type Mention = Clause;

const CONJUNCTIONS: Link[] = ['and', 'or', 'with', 'on'];

function hasNumber(terms: Term[]): boolean {
  return terms.some(({ kind }) => kind === 'number');
}

/** Whether the term at `index` is the count of the eggs in "bacon 2 rashers 2 eggs". */
function followsTrailingQuantity(terms: Term[], index: number): boolean {
  const followsNoun = terms.slice(0, index).some(isNounTerm);
  return followsNoun && terms[index - 1]?.kind === 'unit' && isBetweenCounts(terms, index - 1);
}

/** Splits "2 eggs 1 banana" before each quantity, and "rice 100g peas 50g" after each. */
function splitAtQuantities(clause: Clause): Mention[] {
  const { courseIndex, terms } = clause;
  const areQuantitiesLast =
    !hasNumber(terms.slice(0, terms.findIndex(isNounTerm))) &&
    hasNumber(terms.slice(terms.findLastIndex(isNounTerm)));
  const isBoundary = (previousTerms: Term[], term: Term, index: number): boolean => {
    if (!previousTerms.some(isNounTerm)) return followsTrailingQuantity(terms, index);
    if (areQuantitiesLast) return hasNumber(previousTerms) && !isQuantityTerm(term);
    return term.kind === 'unit' ? MEASURE_UNITS.has(term.unit) : isQuantityTerm(term);
  };

  const mentions: Mention[] = [{ ...clause, terms: [] }];
  for (const [index, term] of terms.entries()) {
    const mention = mentions.at(-1);
    if (mention && !isBoundary(mention.terms, term, index)) mention.terms.push(term);
    else mentions.push({ link: 'none', courseIndex, terms: [term] });
  }
  return mentions;
}

/** Whether `terms` are a second count of `previous`: "10 nuggets, 6", but not "2 eggs, x2". */
function isSecondCount({ link, terms }: Mention, previous: Mention): boolean {
  if (link === 'none' || terms.some(({ stopWords }) => stopWords.includes('x'))) return false;
  const quantity = parseQuantity(terms);
  if (!quantity || quantity.unit || quantity.count < 1 || !hasNumber(terms)) return false;
  return (parseQuantity(previous.terms)?.count ?? 1) > 1;
}

/** Whether `mention` only continues `previous`: "chicken, 6 oz", but not "steak and 2 sides". */
function isFragment(mention: Mention, previous: Mention): boolean {
  const { link, terms, verbTerm } = mention;
  if (terms.some(isNounTerm) || isSecondCount(mention, previous)) return false;
  if (verbTerm)
    return (
      verbTerm.verb === 'ate' &&
      !terms.some((term) => isQuantityTerm(term) || term.kind === 'length')
    );
  const statesNutrient = terms.some(
    (term) => term.kind === 'unit' && NUTRIENT_UNITS.includes(term.unit),
  );
  return !CONJUNCTIONS.includes(link) || statesNutrient || !terms.some(isQuantityTerm);
}

function mergeFragments(mentions: Mention[]): Mention[] {
  const merged: Mention[] = [];
  for (const mention of mentions) {
    const previous = merged.at(-1);
    if (previous && isFragment(mention, previous)) previous.terms.push(...mention.terms);
    else merged.push({ ...mention, terms: [...mention.terms] });
  }
  return merged;
}

export function splitMentions(terms: Term[], foodsByPhrase: Map<string, EverydayFood>): Mention[] {
  const clauses = inferNouns(splitClauses(terms), foodsByPhrase);
  return mergeFragments(clauses.flatMap(splitAtQuantities)).filter(
    // Only the first mention can be a fragment, having nothing to continue.
    ({ terms }, index) =>
      index > 0 || terms.some((term) => isNounTerm(term) || isQuantityTerm(term)),
  );
}
