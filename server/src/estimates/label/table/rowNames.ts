import { getHorizontalGap, getMeanHeight, type Term, type Tokens } from './tokens';
import type { TermKind } from './vocabulary';

const HEADER_KINDS: TermKind[] = ['percentHeader', 'per100gHeader', 'perServingHeader'];
const QUALIFIER_KINDS: TermKind[] = ['saturatedFat', 'otherNutrient'];
/** In line heights. A term matches a word stem, so the gap includes the rest of the word. */
const MAX_QUALIFIER_GAP = 4;

function isQualifiedBy(term: Term, qualifier: Term, { amounts }: Tokens): boolean {
  if (!QUALIFIER_KINDS.includes(qualifier.kind) || qualifier.centerX >= term.left) return false;
  const isOnSameLine =
    qualifier.box === term.box ||
    (getHorizontalGap(qualifier, term) < MAX_QUALIFIER_GAP &&
      Math.abs(qualifier.centerY - term.centerY) < getMeanHeight(qualifier, term) / 3);
  const hasAmountBetween = amounts.some(
    ({ box, centerX }) =>
      (box === qualifier.box || box === term.box) &&
      centerX > qualifier.centerX &&
      centerX < term.centerX,
  );
  return isOnSameLine && !hasAmountBetween;
}

/** Returns the terms that name a row: no column header, and not the "Fat" of "Saturated Fat". */
export function findRowNames(tokens: Tokens): Term[] {
  return tokens.terms.filter(
    (term) =>
      !HEADER_KINDS.includes(term.kind) &&
      !tokens.terms.some((qualifier) => isQualifiedBy(term, qualifier, tokens)),
  );
}
