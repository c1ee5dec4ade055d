import { expect, test } from 'vitest';
import { validateNutrients } from './validateNutrients';

/** 100 kcal by the 4, 4 and 9 kcal per gram rule. */
const MACRONUTRIENTS = { proteinG: 6, carbsG: 10, fatG: 4 };

test.each([
  ['kcal that agree with the macronutrients', { kcal: 104, kilojoules: 418.4 }, 104],
  ['kcal if the kJ are wrong', { kcal: 104, kilojoules: 104 }, 104],
  ['kJ if the kcal are wrong', { kcal: 418, kilojoules: 418.4 }, 100],
  ['kcal if both exceed the macronutrients, as with alcohol', { kcal: 330, kilojoules: 1370 }, 330],
  ['0 kcal as a value', { kcal: 0 }, 0],
])('uses %s', (_, energy, expected) => {
  expect(validateNutrients({ ...MACRONUTRIENTS, ...energy }).kcal).toBe(expected);
});

test.each([
  [{ kcal: 951 }, 'impossible values'],
  [{ fatG: -1 }, 'impossible values'],
  [{ carbsG: 96 }, 'impossible values'],
  [{ kcal: undefined }, 'missing energy or macronutrient'],
  [{ proteinG: undefined }, 'missing energy or macronutrient'],
])('skips %o as %s', (fields, reason) => {
  expect(validateNutrients({ ...MACRONUTRIENTS, kcal: 100, ...fields })).toBe(reason);
});

test('accepts an oil whose rounded label scales to more than pure fat', () => {
  const oil = { kcal: 950, proteinG: 0, carbsG: 0, fatG: 105, fiberG: 0 };

  expect(validateNutrients(oil)).toEqual(oil);
});

test('treats impossible fiber as unknown', () => {
  expect(validateNutrients({ ...MACRONUTRIENTS, kcal: 100, fiberG: 400 }).fiberG).toBeNull();
});
