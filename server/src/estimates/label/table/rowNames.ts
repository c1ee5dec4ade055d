import { partition } from 'es-toolkit';
import { getHorizontalGap, getMeanHeight, isOnNextLine, type Term, type Tokens } from './tokens';
import type { TermKind } from './vocabulary';

const HEADER_KINDS: TermKind[] = ['title', 'percentHeader', 'per100gHeader'];
/** These can be the second line of a name: "Calories / per serving", "Fat / - total". */
const CONTINUED_KINDS: Partial<Record<TermKind, TermKind[]>> = {
  perServingHeader: ['energy'],
  total: ['fat', 'carbs'],
};
const QUALIFIER_KINDS: TermKind[] = ['saturatedFat', 'otherNutrient'];
/** In line heights. A term matches a word stem, so the gap includes the rest of the word. */
const MAX_QUALIFIER_GAP = 4;

function isQualifiedBy(term: Term, qualifier: Term, { amounts, percentages }: Tokens): boolean {
  if (!QUALIFIER_KINDS.includes(qualifier.kind) || qualifier.centerX >= term.left) return false;
  const isOnSameLine =
    qualifier.box === term.box ||
    (getHorizontalGap(qualifier, term) < MAX_QUALIFIER_GAP &&
      Math.abs(qualifier.centerY - term.centerY) < getMeanHeight(qualifier, term) / 3);
  const hasAmountBetween = [...amounts, ...percentages].some(
    ({ box, centerX }) =>
      (box === qualifier.box || box === term.box) &&
      centerX > qualifier.centerX &&
      centerX < term.centerX,
  );
  return isOnSameLine && !hasAmountBetween;
}

function isContinuedBy(name: Term, term: Term): boolean {
  return isOnNextLine(name, term) && (CONTINUED_KINDS[term.kind] ?? []).includes(name.kind);
}

/** Returns the terms that name a row: no column header, and not the "Fat" of "Saturated Fat". */
export function findRowNames(tokens: Tokens): Term[] {
  const terms = tokens.terms.filter(
    (term) =>
      !HEADER_KINDS.includes(term.kind) &&
      !tokens.terms.some((qualifier) => isQualifiedBy(term, qualifier, tokens)),
  );
  const [continuations, names] = partition(terms, ({ kind }) => kind in CONTINUED_KINDS);
  const secondLines = continuations.flatMap((term) =>
    names.filter((name) => isContinuedBy(name, term)).map(({ kind }) => ({ ...term, kind })),
  );
  return [...names, ...secondLines];
}
