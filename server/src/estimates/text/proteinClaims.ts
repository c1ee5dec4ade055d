import { splitWords } from '../../foods/bundled/tokens';
import type { FoodEntry } from '../../foods/foodEntry';
import type { Term } from './terms';
import { getUsualPortion } from './unitWeights';

const MIN_ADVERTISED_PROTEIN_G = 10;
const MAX_ADVERTISED_PROTEIN_G = 60;
/** Grams nearer to the usual portion are the food's weight, as in "45 g protein bar". */
const MAX_PORTION_FRACTION = 2 / 3;

function isProteinClaim(grams: number, food: FoodEntry): boolean {
  const usual = getUsualPortion(food);
  const isPowder = usual.unit === 'scoop';
  const maxGrams = Math.min(MAX_ADVERTISED_PROTEIN_G, usual.grams * MAX_PORTION_FRACTION);
  return !isPowder && grams >= MIN_ADVERTISED_PROTEIN_G && grams <= maxGrams;
}

/** Reads the grams of "a 30 g protein shake" as protein. `terms` are a mention of `food`. */
export function resolveProteinClaims(terms: Term[], food: FoodEntry): Term[] {
  const isSoldForProtein =
    terms.some(({ kind, phrase }) => kind === 'food' && phrase.includes('protein')) ||
    splitWords(food.name).includes('protein');
  if (!isSoldForProtein) return terms;

  return terms.map((term, index) => {
    const previous = terms[index - 1];
    if (term.kind !== 'unit' || term.unit !== 'g' || previous?.kind !== 'number') return term;
    if (terms[index + 1]?.stopWords.includes('of')) return term;
    return isProteinClaim(previous.value, food) ? { ...term, unit: 'g protein' } : term;
  });
}
