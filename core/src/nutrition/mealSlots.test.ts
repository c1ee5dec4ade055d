import { expect, test } from 'vitest';
import { getDefaultMealSlot } from './mealSlots';

test.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['10:59', 'breakfast'],
  ['11:00', 'lunch'],
  ['14:59', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['21:59', 'dinner'],
  ['22:00', 'snack'],
])('the default slot at %s is %s', (time, expected) => {
  expect(getDefaultMealSlot(time)).toBe(expected);
});
