/**
 * Matches text that a spreadsheet would evaluate, which the export prefixes with an apostrophe. It
 * also matches such text after apostrophes of its own, so that removing one is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
