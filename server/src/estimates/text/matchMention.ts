import type { NameIndex } from '../../foods/bundled/nameIndex';
import type { FoodEntry } from '../../foods/foodEntry';
import { matchEverydayFoods } from './matchEverydayFoods';
import type { Mention } from './mentions';
import type { MatchedFood } from './portionSize';
import { resolveProteinClaims } from './proteinClaims';
import { parseQuantity } from './quantity';
import { isCommonWord } from './spelling';
import { isNounTerm, type Term } from './terms';

export interface FoodSources {
  everydayNames: NameIndex;
  /** Looks up a name that the everyday table lacks. */
  findCatalogFood: (name: string) => Promise<FoodEntry | undefined>;
}

interface MentionResult {
  matches: MatchedFood[];
  /** The text that the matches do not account for. */
  unmatched: string[];
}

export type MatchedMention = Mention & MentionResult;

/** "My apple watch died" contains a food, but does not describe one. */
function isMostlyUnknown(terms: Term[]): boolean {
  const unknownCount = terms.filter(({ kind }) => kind === 'unknown').length;
  const knownCount = terms.flatMap(({ phrase }) => phrase.split(' ')).length - unknownCount;
  return unknownCount > knownCount;
}

/** Finds the foods of one mention. The offsets of its `terms` refer to `text`. */
export async function matchMention(
  text: string,
  terms: Term[],
  sources: FoodSources,
): Promise<MentionResult> {
  const joinTypedWords = (selected: Term[]): string =>
    selected.map(({ start, end }) => text.slice(start, end)).join(' ');
  const unknownTerms = terms.filter(({ kind }) => kind === 'unknown');

  // Among millions of products, some are named "Hello" or "Nothing".
  const canBeFood = terms.some(
    ({ kind, phrase }) => kind === 'food' || (kind === 'unknown' && !isCommonWord(phrase)),
  );
  if (unknownTerms.length > 0 && canBeFood) {
    const nameTerms = terms.filter((term) => isNounTerm(term) || term.kind === 'descriptor');
    const food = await sources.findCatalogFood(joinTypedWords(nameTerms));
    if (food) {
      const phrase = nameTerms.map((term) => term.phrase).join(' ');
      const quantity = parseQuantity(resolveProteinClaims(terms, food));
      return { matches: [{ food, phrase, isPlural: false, quantity }], unmatched: [] };
    }
  }

  const matches = isMostlyUnknown(terms) ? [] : matchEverydayFoods(terms, sources.everydayNames);
  if (matches.length === 0)
    return { matches, unmatched: [text.slice(terms[0]?.start, terms.at(-1)?.end)] };
  return { matches, unmatched: unknownTerms.length > 0 ? [joinTypedWords(unknownTerms)] : [] };
}
