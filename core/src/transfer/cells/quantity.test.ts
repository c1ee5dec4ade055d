import { expect, test } from 'vitest';
import { findThousandsMarks, parseQuantity } from './quantity';

test.each([
  ['103.7', 103.7],
  ['103,7', 103.7],
  ['103,700', 103.7],
  ['.5', 0.5],
  ['1,034.0', 1034],
  ['1.034,5', 1034.5],
  ['1\u00a0034,5', 1034.5],
  ["1'034", 1034],
  ['1.037E+02', 103.7],
  ['１０３．７', 103.7],
])('reads %s as %d', (cell, expected) => {
  expect(parseQuantity(cell)).toEqual({ value: expected });
});

test.each([
  ['200 lbs.', 'lb'],
  ['200KG', 'kg'],
  ['200 kJ', 'kJ'],
])('reads the unit of %s', (cell, unit) => {
  expect(parseQuantity(cell)).toEqual({ value: 200, unit });
});

test.each(['', '-5', '128/82', '16 7', '1.2.3', 'about 90', '90 bananas', '#DIV/0!', 'Infinity'])(
  'returns null for %j',
  (cell) => {
    expect(parseQuantity(cell)).toBeNull();
  },
);

test.each([
  ['1,014', '78', 1014],
  ['1,014', '78.5', 1014],
  ['1,014', '78,5', 1.014],
  ['1.014', '78', 1014],
  ['1.014', '78,5', 1014],
  ['1.014', '78.5', 1.014],
])('reads %s in a column with %s as %d', (cell, otherCell, expected) => {
  const thousandsMarks = findThousandsMarks([cell, otherCell]);

  expect(parseQuantity(cell, thousandsMarks).value).toBe(expected);
});
