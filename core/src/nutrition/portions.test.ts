import { expect, test } from 'vitest';
import { findLargerPortion, findSmallerPortion } from './portions';

test.each([
  [1, 0.75, 1.25],
  [0.28, 0.25, 0.5],
  [0.25, undefined, 0.5],
  [10, 9, undefined],
])('the steps beside a portion of %s are %s and %s', (portion, smaller, larger) => {
  expect([findSmallerPortion(portion), findLargerPortion(portion)]).toEqual([smaller, larger]);
});
