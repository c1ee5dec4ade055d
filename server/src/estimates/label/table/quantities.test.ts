import { expect, test } from 'vitest';
import { findQuantities, getGramDigits, parseEnergy } from './quantities';

test.each([
  ['12,5 g', [['12.5', 'g']]],
  ['<0.5g', [['0.5', 'g']]],
  ['llg', [['11', 'g']]],
  ['ig', [['1', 'g']]],
  ['lessthanlg', [['1', 'g']]],
  ['6.6q', [['6.6', 'g']]],
  ['trace', [['0', 'g']]],
  ['180mg', [['180', 'other']]],
  ['145(cal)', [['145', 'kcal']]],
  ['129kcol', [['129', 'kcal']]],
  [
    '2g3%',
    [
      ['2', 'g'],
      ['3', 'percent'],
    ],
  ],
  [
    '540k]/129kcal',
    [
      ['540', 'kj'],
      ['129', 'kcal'],
    ],
  ],
  ['yogurt', []],
])('finds the quantities in "%s"', (text, expected) => {
  expect(findQuantities(text).map(({ digits, unit }) => [digits, unit])).toEqual(expected);
});

test.each([
  ['1,799 kj', 1799],
  ['1,060', 1060],
  ['493.5 kcal', 493.5],
])('parses the energy "%s" as %d', (text, expected) => {
  expect(findQuantities(text).map(parseEnergy)).toEqual([expected]);
});

test.each([
  { digits: '339', unit: null, isUnitExpected: true, expected: '33' },
  { digits: '6.9', unit: null, isUnitExpected: false, expected: '6.9' },
  { digits: '39', unit: 'g', isUnitExpected: true, expected: '39' },
  { digits: '05', unit: 'g', isUnitExpected: true, expected: '0.5' },
  { digits: '180', unit: 'other', isUnitExpected: true, expected: null },
])('reads $digits with unit $unit as $expected', ({ isUnitExpected, expected, ...quantity }) => {
  expect(getGramDigits(quantity, isUnitExpected)).toBe(expected);
});
