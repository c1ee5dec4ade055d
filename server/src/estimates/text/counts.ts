import { splitPhrases } from '../../foods/bundled/tokens';
import { isNounTerm, type Term } from './terms';
import { MEASURE_UNITS, NUTRIENT_UNITS, PORTION_COUNT_BY_UNIT } from './units';

const COUNTED_PARTS = splitPhrases('bean, berry, cheese, grain, layer, meat, seed, spice');
const DISHES_WITH_COUNTED_PARTS = splitPhrases(`
  bread, cake, casserole, chicken, chili, curry, dip, lasagna, mac, macaroni, omelet, pasta, pizza,
  quiche, risotto, salad, sauce, smoothie, soup, stew`);
/** "2 cheese omelet" more often means two omelets than two cheeses. */
const MIN_PART_COUNT = 3;

/** The number in "3 bean salad" counts kinds of bean, but in "3 bean salads" it counts salads. */
function isInDishName(term: Term, laterTerms: Term[]): boolean {
  if (term.kind !== 'number' || term.value < MIN_PART_COUNT) return false;
  const endIndex = laterTerms.findIndex(({ kind }) => ['link', 'number', 'verb'].includes(kind));
  const nameTerms = endIndex < 0 ? laterTerms : laterTerms.slice(0, endIndex);
  const [firstWord = '', ...otherWords] = nameTerms.flatMap(({ phrase }) => phrase.split(' '));
  return (
    COUNTED_PARTS.includes(firstWord) &&
    otherWords.some((word) => DISHES_WITH_COUNTED_PARTS.includes(word)) &&
    !nameTerms.some(({ isPlural }) => isPlural)
  );
}

/** Whether the term at `index` is the box of "a box of 6 nuggets", where the number counts nuggets. */
function isContainer(terms: Term[], index: number): boolean {
  const [term, count, ...laterTerms] = terms.slice(index);
  if (term?.kind !== 'unit') return false;
  if (MEASURE_UNITS.has(term.unit) && !PORTION_COUNT_BY_UNIT.has(term.unit)) return false;
  if (count?.kind !== 'number' || count.value < 2 || !count.stopWords.includes('of')) return false;
  const counted = laterTerms.find(({ kind }) => kind !== 'descriptor' && kind !== 'size');
  return counted !== undefined && (isNounTerm(counted) || counted.phrase === 'piece');
}

/** Whether the term at `index` is the 10 of "6 of 10 nuggets", not a size ("2 of the 100 g pots"). */
function isTotal(terms: Term[], index: number): boolean {
  const [term, next] = terms.slice(index, index + 2);
  if (term?.kind !== 'number' || !term.stopWords.some((word) => word.endsWith('of'))) return false;
  if (next?.kind === 'unit' && (MEASURE_UNITS.has(next.unit) || NUTRIENT_UNITS.includes(next.unit)))
    return false;
  const count = terms.slice(0, index).findLast(({ kind }) => kind !== 'unit');
  if (count?.kind !== 'number' || isContainer(terms, index - 1)) return false;
  return count.value >= 1 && count.value <= term.value;
}

/** Drops the numbers and units that would otherwise multiply the count of a food. */
export function dropFalseCounts(terms: Term[]): Term[] {
  return terms
    .filter((term, index, all) => !isInDishName(term, all.slice(index + 1)))
    .filter((_, index, all) => !isTotal(all, index))
    .filter((_, index, all) => !isContainer(all, index));
}
