const GTIN_LENGTH = 14;

/** Returns the GS1 check digit of `digits`, a code without its check digit. */
export function calculateCheckDigit(digits: string): number {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

function isValidGtin(gtin: string): boolean {
  return /[1-9]/.test(gtin) && gtin.endsWith(String(calculateCheckDigit(gtin.slice(0, -1))));
}

/** The last of a UPC-E symbol's 6 data digits says where its zeros were suppressed. */
function expandUpcEData(data: string): string {
  const lastDigit = Number(data.slice(5));
  if (lastDigit <= 2) return `${data.slice(0, 2)}${lastDigit}0000${data.slice(2, 5)}`;
  if (lastDigit <= 4) return `${data.slice(0, lastDigit)}00000${data.slice(lastDigit, 5)}`;
  return `${data.slice(0, 5)}0000${lastDigit}`;
}

/**
 * Returns each valid 14-digit GTIN that `text` can stand for, the likelier first.
 * Eight digits can pass the check both as UPC-E and as EAN-8. `scannedType`, the symbology that
 * expo-camera reports, decides between them; without it there are two candidates.
 */
export function getGtinCandidates(text: string, scannedType?: string): string[] {
  const digits = text.replace(/[\s\u2010-\u2015-]/g, '');
  if (!/^\d{8,14}$/.test(digits)) return [];

  const padded = digits.padStart(GTIN_LENGTH, '0');
  const canBeUpcE = /^0{6}[01]/.test(padded) && scannedType !== 'ean8';
  if (!canBeUpcE) return [padded].filter(isValidGtin);

  const expanded = padded.slice(4, 7) + expandUpcEData(padded.slice(7, 13)) + padded.slice(13);
  return [...new Set(scannedType === 'upc_e' ? [expanded] : [expanded, padded])].filter(
    isValidGtin,
  );
}

/** Returns the 14-digit GTIN of a UPC-A, UPC-E, EAN-8 or EAN-13 code, or null if it is invalid. */
export function normalizeBarcode(text: string, scannedType?: string): string | null {
  return getGtinCandidates(text, scannedType)[0] ?? null;
}
