import type { EverydayFood } from '../../foods/bundled/recipe';
import type { Clause } from './clauses';
import { isNounTerm, type Term } from './terms';
import { findPortion } from './unitWeights';

/** Whether the term at `index` lies between two counts, as in "2 rashers 1 egg". */
export function isBetweenCounts(terms: Term[], index: number): boolean {
  const [next, ...laterTerms] = terms.slice(index + 1);
  if (terms[index - 1]?.kind !== 'number' || next?.kind !== 'number') return false;
  // "A", "whole" and "extra" also have the value 1, but do not start another food.
  const isCount = next.stopWords.length === 0 && (next.value > 1 || /^(1|one)$/.test(next.phrase));
  const counted = laterTerms.find(({ kind }) => kind !== 'descriptor' && kind !== 'size');
  return isCount && counted?.kind === 'food';
}

/**
 * Without another noun, a unit or descriptor can be the food: "a 4 oz filet", "with Italian".
 * A unit of the preceding food remains a unit: "bacon, 2 rashers".
 */
export function inferNouns(clauses: Clause[], foodsByPhrase: Map<string, EverydayFood>): Clause[] {
  return clauses.map((clause, clauseIndex) => {
    const { terms } = clause;
    const hasNoun = terms.some(isNounTerm);
    const index = terms.findLastIndex(
      ({ phrase, kind }, termIndex) =>
        foodsByPhrase.has(phrase) &&
        (hasNoun ? kind === 'unit' && isBetweenCounts(terms, termIndex) : kind !== 'exclusion'),
    );
    const term = terms[index];
    const food = term && foodsByPhrase.get(term.phrase);
    if (!food) return clause;

    const earlierTerms = [...(clauses[clauseIndex - 1]?.terms ?? []), ...terms.slice(0, index)];
    const precedingFood = earlierTerms.findLast((earlier) => earlier.kind === 'food')?.food;
    if (term.kind === 'unit' && precedingFood && findPortion(precedingFood, term.unit))
      return clause;
    return { ...clause, terms: terms.with(index, { ...term, kind: 'food', food }) };
  });
}
