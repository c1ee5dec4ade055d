export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Parses a typed non-negative number with either decimal mark. Returns null for other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

/** Parses a typed whole quantity, in which `1,200` and `1.200` both mean 1200. Rounds decimals. */
export function parseWholeNumber(text: string): number | null {
  const value = parseDecimal(text.trim().replace(/^([1-9]\d?)[,.\s](\d{3})$/, '$1$2'));
  return value === null ? null : Math.round(value);
}

/** Returns `value` as the text of a number field: the locale's decimal mark, and no grouping. */
export function formatFieldNumber(value: number, decimalSeparator: string): string {
  return String(value).replace('.', decimalSeparator);
}
