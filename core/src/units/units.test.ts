import { expect, test } from 'vitest';
import { parseDecimal, parseWholeNumber } from './decimal';
import { splitIntoFeetAndInches } from './height';
import { convertToMl } from './water';
import { convertFromKg, convertToKg, splitIntoStoneAndPounds } from './weight';

test.each([
  ['93,5', 93.5],
  ['0,25', 0.25],
  [' .5 ', 0.5],
  ['7.', 7],
  ['', null],
  ['-1', null],
  ['1e3', null],
  ['1,2,3', null],
])('parseDecimal(%j) is %j', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['120,6', 121],
  ['many', null],
])('parseWholeNumber(%j) is %j', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test('every tenth of a pound in the valid range reads back unchanged', () => {
  const weightsPounds = Array.from({ length: 7051 }, (_, index) => (662 + index) / 10);

  const roundTripped = weightsPounds.map((pounds) =>
    Number(convertFromKg(convertToKg(pounds, 'lb'), 'lb').toFixed(1)),
  );

  expect(roundTripped).toEqual(weightsPounds);
});

test('88.9 kg carries to 14 st 0 lb', () => {
  expect(splitIntoStoneAndPounds(88.9)).toEqual({ stone: 14, pounds: 0 });
});

test('182.8 cm carries to 6 ft 0 in', () => {
  expect(splitIntoFeetAndInches(182.8)).toEqual({ feet: 6, inches: 0 });
});

test.each([
  [1.5, 'cup', 360],
  [8, 'floz', 237],
])('%d %s is %i ml', (value, unit, expected) => {
  expect(convertToMl(value, unit)).toBe(expected);
});
