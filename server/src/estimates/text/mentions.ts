import type { EverydayFood } from '../../foods/bundled/recipe';
import type { Link } from './grammar';
import { isNounTerm, isQuantityTerm, type Term } from './terms';
import { MEASURE_UNITS, NUTRIENT_UNITS } from './units';

/** One quantity with the words that it measures, such as "2 fried eggs". `link` precedes it. */
export interface Mention {
  link: Link;
  terms: Term[];
}

function hasNumber(terms: Term[]): boolean {
  return terms.some(({ kind }) => kind === 'number');
}

function splitAtLinks(terms: Term[]): Mention[] {
  const clauses: Mention[] = [{ link: 'comma', terms: [] }];
  for (const term of terms) {
    if (term.kind === 'link') clauses.push({ link: term.link, terms: [] });
    else clauses.at(-1)?.terms.push(term);
  }
  return clauses.filter((clause) => clause.terms.length > 0);
}

/** Without another noun, a unit or descriptor can be the food: "a 4 oz filet", "with Italian". */
function inferNoun({ link, terms }: Mention, foodsByPhrase: Map<string, EverydayFood>): Mention {
  const index = terms.findLastIndex(
    ({ phrase, kind }) => kind !== 'exclusion' && foodsByPhrase.has(phrase),
  );
  const term = terms[index];
  const food = term && foodsByPhrase.get(term.phrase);
  if (!food || terms.some(isNounTerm)) return { link, terms };
  return { link, terms: terms.with(index, { ...term, kind: 'food', food }) };
}

/** Splits "2 eggs 1 banana" before each quantity, and "rice 100g peas 50g" after each. */
function splitAtQuantities({ link, terms }: Mention): Mention[] {
  const areQuantitiesLast =
    !hasNumber(terms.slice(0, terms.findIndex(isNounTerm))) &&
    hasNumber(terms.slice(terms.findLastIndex(isNounTerm)));
  const isBoundary = (previousTerms: Term[], term: Term): boolean => {
    if (!previousTerms.some(isNounTerm)) return false;
    if (areQuantitiesLast) return hasNumber(previousTerms) && !isQuantityTerm(term);
    return term.kind === 'unit' ? MEASURE_UNITS.has(term.unit) : isQuantityTerm(term);
  };

  const mentions: Mention[] = [];
  for (const term of terms) {
    const mention = mentions.at(-1);
    if (mention && !isBoundary(mention.terms, term)) mention.terms.push(term);
    else mentions.push({ link: mention ? 'comma' : link, terms: [term] });
  }
  return mentions;
}

/** Whether a mention only continues the last: "chicken, 6 oz", but not "steak and 2 sides". */
function isFragment({ link, terms }: Mention): boolean {
  if (terms.some(isNounTerm)) return false;
  const statesNutrient = terms.some(
    (term) => term.kind === 'unit' && NUTRIENT_UNITS.includes(term.unit),
  );
  return link === 'comma' || statesNutrient || !terms.some(isQuantityTerm);
}

function mergeFragments(mentions: Mention[]): Mention[] {
  const merged: Mention[] = [];
  for (const { link, terms } of mentions) {
    const previous = merged.at(-1);
    if (previous && isFragment({ link, terms })) previous.terms.push(...terms);
    else merged.push({ link, terms: [...terms] });
  }
  return merged;
}

export function splitMentions(terms: Term[], foodsByPhrase: Map<string, EverydayFood>): Mention[] {
  const clauses = splitAtLinks(terms).map((clause) => inferNoun(clause, foodsByPhrase));
  return mergeFragments(clauses.flatMap(splitAtQuantities)).filter(({ terms }) =>
    terms.some((term) => isNounTerm(term) || isQuantityTerm(term)),
  );
}
