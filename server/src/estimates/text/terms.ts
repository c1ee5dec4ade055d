import type { Token } from '../../foods/bundled/tokens';
import type { Meaning } from './grammar';

interface Span extends Omit<Token, 'word'> {
  /** The normalized words. */
  phrase: string;
  /** The stop words directly before the span. */
  stopWords: string[];
}

/** A run of tokens with one meaning. */
export type Term = Meaning & Span;
export type VerbTerm = Extract<Term, { kind: 'verb' }>;
export type FoodTerm = Extract<Term, { kind: 'food' }>;

export function isQuantityTerm({ kind }: Term): boolean {
  return ['number', 'addend', 'unit', 'size'].includes(kind);
}

export function isNounTerm({ kind }: Term): boolean {
  return kind === 'food' || kind === 'unknown';
}

/** Whether `terms` refer to a particular serving: "half the chicken", but not "half a chicken". */
export function isDefinite(terms: Term[]): boolean {
  return terms.some(({ stopWords }) => stopWords.includes('the') || stopWords.includes('my'));
}
