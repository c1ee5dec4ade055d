import { tokenizeText, type Token } from '../../foods/bundled/tokens';
import type { Meaning } from './grammar';
import type { Lexicon } from './lexicon';

/** A run of tokens with one meaning. `phrase` is its normalized words. */
export type Term = Meaning & Omit<Token, 'word'> & { phrase: string };
export type FoodTerm = Extract<Term, { kind: 'food' }>;

interface Segmentation {
  cost: number;
  terms: Term[];
}

const MAX_PHRASE_WORD_COUNT = 7;
const GRAMMAR_COST = 1;
/** One dish ("mac and cheese") costs less than its parts, and any reading less than an unknown word. */
const COST_BY_KIND: Partial<Record<Meaning['kind'], number>> = { food: 2, unknown: 10 };

export function isQuantityTerm({ kind }: Term): boolean {
  return ['number', 'addend', 'unit', 'size'].includes(kind);
}

export function isNounTerm({ kind }: Term): boolean {
  return kind === 'food' || kind === 'unknown';
}

function buildTerm(tokens: Token[], lexicon: Lexicon): Term | undefined {
  const [first] = tokens;
  const last = tokens.at(-1);
  const words = tokens.map(({ word }) => word);
  const meaning = lexicon.findMeaning(words);
  if (!first || !last || (!meaning && tokens.length > 1)) return undefined;
  return {
    ...(meaning ?? { kind: 'unknown' }),
    phrase: words.join(' '),
    isPlural: last.isPlural,
    start: first.start,
    end: last.end,
  };
}

/** "and a half" continues "two" or "a cup", but starts a new quantity in "soup and a half sandwich". */
function canFollow(term: Term, previousTerms: Term[]): boolean {
  if (term.kind !== 'addend') return true;
  const numberIndex = previousTerms.at(-1)?.kind === 'unit' ? -2 : -1;
  return previousTerms.at(numberIndex)?.kind === 'number';
}

/** Splits `text` into the cheapest sequence of terms, by dynamic programming, and drops stop words. */
export function readTerms(text: string, lexicon: Lexicon): Term[] {
  const tokens = tokenizeText(text).map((token) => ({
    ...token,
    word: lexicon.correctSpelling(token.word),
  }));
  // segmentations[n] is the best one of the first n tokens.
  const segmentations: Segmentation[] = [{ cost: 0, terms: [] }];
  for (let end = 1; end <= tokens.length; end++) {
    let best: Segmentation = { cost: Infinity, terms: [] };
    for (let start = Math.max(0, end - MAX_PHRASE_WORD_COUNT); start < end; start++) {
      const prefix = segmentations[start];
      const term = buildTerm(tokens.slice(start, end), lexicon);
      if (!prefix || !term || !canFollow(term, prefix.terms)) continue;
      const cost = prefix.cost + (COST_BY_KIND[term.kind] ?? GRAMMAR_COST);
      if (cost < best.cost) best = { cost, terms: [...prefix.terms, term] };
    }
    segmentations.push(best);
  }
  return segmentations.at(-1)?.terms.filter(({ kind }) => kind !== 'stopWord') ?? [];
}
