import { resolveRetraction } from './retractions';
import { isNounTerm, type Term } from './terms';

/** Replaces "no bun" and "without cheese or mayo" with one exclusion per food. */
export function resolveNegations(terms: Term[]): Term[] {
  const resolvedTerms: Term[] = [];
  let state: 'affirming' | 'negating' | 'afterNegatedNoun' = 'affirming';
  for (const [index, typedTerm] of terms.entries()) {
    const term = resolveRetraction(typedTerm, resolvedTerms, terms.slice(index + 1));
    const isOr = term.kind === 'link' && term.link === 'or';
    if (term.kind === 'negation' || (state === 'afterNegatedNoun' && isOr)) {
      state = 'negating';
    } else if (state !== 'negating' || term.kind === 'link') {
      state = 'affirming';
      resolvedTerms.push(term);
    } else if (isNounTerm(term)) {
      state = 'afterNegatedNoun';
      resolvedTerms.push({ ...term, kind: 'exclusion', foodPhrase: term.phrase });
    }
  }
  return resolvedTerms;
}
