import { expect, test } from 'vitest';
import { getGtinCandidates, normalizeBarcode } from './barcode';

test.each([
  ['UPC-A', '041196133066', '00041196133066'],
  ['UPC-A as iOS reports it', '0041196133066', '00041196133066'],
  ['UPC-A without its leading zero', '41196133066', '00041196133066'],
  ['GTIN-14', '00041196133066', '00041196133066'],
  ['EAN-13', '4006381333931', '04006381333931'],
  ['EAN-8', '96385074', '00000096385074'],
  ['a code typed with spaces', ' 0 41196 13306 6\n', '00041196133066'],
  ['a code typed with dashes', '0-41196–13306-6', '00041196133066'],
])('pads %s to 14 digits', (_, text, expected) => {
  expect(normalizeBarcode(text)).toBe(expected);
});

test.each([
  ['01234565', '012345000065'],
  ['01234505', '012000003455'],
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['11234502', '112000003452'],
])('expands UPC-E %s to %s', (text, upcA) => {
  expect(normalizeBarcode(text)).toBe(`00${upcA}`);
});

test.each([
  ['a wrong check digit', '041196133067'],
  ['too few digits', '123'],
  ['too many digits', '000041196133066'],
  ['letters', '04119613306X'],
  ['only zeros', '000000000000'],
  ['empty text', ''],
])('returns null for %s', (_, text) => {
  expect(normalizeBarcode(text)).toBeNull();
});

test.each([
  ['upc_e', ['00012345000065']],
  ['ean8', ['00000001234565']],
  [undefined, ['00012345000065', '00000001234565']],
])('with scannedType %s, 8 digits valid in both symbologies give %j', (scannedType, expected) => {
  expect(getGtinCandidates('01234565', scannedType)).toEqual(expected);
});

test('reads 8 typed digits as EAN-8 if they fail the UPC-E check', () => {
  expect(normalizeBarcode('01234503')).toBe('00000001234503');
});

test('accepts a UPC-E scan that the scanner has already expanded', () => {
  expect(normalizeBarcode('012345000065', 'upc_e')).toBe('00012345000065');
});
