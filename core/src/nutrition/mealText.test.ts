import { expect, test } from 'vitest';
import { createFormatter } from '../format/formatter';
import { formatItemAmount } from './mealText';

test.each([
  ['1.5 bananas', 180, '1,5 bananas · 180 g'],
  ['62.5 g', 62.5, '63 g'],
  [undefined, 2.5, '2,5 g'],
])('formatItemAmount writes "%s" of %d g as "%s" in de-DE', (portionLabel, grams, expected) => {
  expect(formatItemAmount({ portionLabel, grams }, createFormatter('de-DE', true))).toBe(expected);
});
