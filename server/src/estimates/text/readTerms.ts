import { tokenizeText, type Token } from '../../foods/bundled/tokens';
import type { Meaning } from './grammar';
import type { Lexicon } from './lexicon';
import type { Term } from './terms';

interface Segmentation {
  cost: number;
  terms: Term[];
}

const MAX_PHRASE_WORD_COUNT = 7;
const GRAMMAR_COST = 1;
/** One dish ("mac and cheese") costs less than its parts, and any reading less than an unknown word. */
const COST_BY_KIND: Partial<Record<Meaning['kind'], number>> = { food: 2, unknown: 10 };

function buildTerm(tokens: Token[], lexicon: Lexicon): Term | undefined {
  const [first] = tokens;
  const last = tokens.at(-1);
  const words = tokens.map(({ word }) => word);
  const meaning = lexicon.findMeaning(words);
  if (!first || !last || (!meaning && tokens.length > 1)) return undefined;
  return {
    ...(meaning ?? { kind: 'unknown' }),
    phrase: words.join(' '),
    stopWords: [],
    isPlural: last.isPlural,
    start: first.start,
    end: last.end,
  };
}

function canFollow(term: Term, previousTerms: Term[], lexicon: Lexicon): boolean {
  const previous = previousTerms.at(-1);
  // In "20 g protein bar", "protein" belongs to the food and not to the unit.
  if (previous?.kind === 'unit' && previous.unit === 'g protein')
    return lexicon.findMeaning(['protein', term.phrase])?.kind !== 'food';
  if (term.kind !== 'addend') return true;
  // "and a half" continues "two" or "a cup", but starts a new quantity in "soup and a half sandwich".
  const numberIndex = previous?.kind === 'unit' ? -2 : -1;
  return previousTerms.at(numberIndex)?.kind === 'number';
}

function dropStopWords(terms: Term[]): Term[] {
  const keptTerms: Term[] = [];
  let stopWords: string[] = [];
  for (const term of terms) {
    if (term.kind === 'stopWord') {
      stopWords.push(term.phrase);
    } else {
      keptTerms.push({ ...term, stopWords });
      stopWords = [];
    }
  }
  return keptTerms;
}

/** Recipes write "t" for a teaspoon and "T" for a tablespoon. */
function resolveSpoonCase(term: Term, text: string): Term {
  const isTablespoon = term.kind === 'unit' && text.slice(term.start, term.end) === 'T';
  return isTablespoon ? { ...term, unit: 'tbsp' } : term;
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
      if (!prefix || !term || !canFollow(term, prefix.terms, lexicon)) continue;
      const cost = prefix.cost + (COST_BY_KIND[term.kind] ?? GRAMMAR_COST);
      if (cost < best.cost) best = { cost, terms: [...prefix.terms, term] };
    }
    segmentations.push(best);
  }
  return dropStopWords(segmentations.at(-1)?.terms ?? []).map((term) =>
    resolveSpoonCase(term, text),
  );
}
