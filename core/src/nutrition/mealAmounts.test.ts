import { describe, expect, test } from 'vitest';
import {
  createMealAmounts,
  getEatenAmount,
  getEatenItems,
  getEatenNutrients,
  listInvalidNutrients,
  setEatenItems,
  setNutrientText,
  setPortionMultiplier,
} from './mealAmounts';

const EGGS = { name: 'Egg', grams: 100, kcal: 150, proteinG: 12, carbsG: 1, fatG: 10 };
const TOAST = { name: 'Toast', grams: 30, kcal: 81, proteinG: 3, carbsG: 15, fatG: 1, fiberG: 2 };
const TOTALS = { kcal: 231, proteinG: 15, carbsG: 16, fatG: 11, fiberG: 2 };
const AMOUNTS = createMealAmounts({ ...TOTALS, items: [EGGS, TOAST] });

describe('setPortionMultiplier', () => {
  test('scales known nutrients and leaves unknown ones blank', () => {
    const amounts = setPortionMultiplier(createMealAmounts({ kcal: 300, proteinG: 25 }), 0.5);

    expect(getEatenNutrients(amounts)).toMatchObject({ kcal: 150, proteinG: 12.5, fatG: null });
  });

  test('returns to the same figures after a rounded portion', () => {
    const amounts = setPortionMultiplier(setPortionMultiplier(AMOUNTS, 0.25), 1);

    expect(getEatenNutrients(amounts)).toEqual(TOTALS);
  });

  test('does not apply a stored multiplier twice', () => {
    const amounts = createMealAmounts({ kcal: 150, portionMultiplier: 0.5 });

    expect(getEatenAmount(setPortionMultiplier(amounts, 1), 'kcal')).toBe(300);
  });

  test('scales a value from the portion at which it was typed', () => {
    const amounts = setNutrientText(setPortionMultiplier(AMOUNTS, 2), 'kcal', '500');

    expect(getEatenAmount(setPortionMultiplier(amounts, 1), 'kcal')).toBe(250);
  });

  test('keeps text that is not a number invalid', () => {
    const amounts = setPortionMultiplier(setNutrientText(AMOUNTS, 'fatG', '1..2'), 2);

    expect(listInvalidNutrients(amounts)).toEqual(['fatG']);
  });
});

describe('setNutrientText', () => {
  test.each([
    ['kcal', '0', 0],
    ['kcal', '1,200', 1200],
    ['kcal', '5000', 5000],
    ['proteinG', '12,5', 12.5],
    ['proteinG', ' 12.5 ', 12.5],
    ['fiberG', '', null],
  ])('reads %s "%s" as %s', (key, text, expected) => {
    expect(getEatenNutrients(setNutrientText(AMOUNTS, key, text))[key]).toBe(expected);
  });

  test.each([
    ['kcal', ''],
    ['kcal', '5001'],
    ['carbsG', '1251'],
    ['carbsG', '-1'],
    ['carbsG', 'ten'],
  ])('refuses %s "%s"', (key, text) => {
    expect(getEatenNutrients(setNutrientText(AMOUNTS, key, text))).toBeNull();
  });
});

test('getEatenItems applies the portion to each item', () => {
  expect(getEatenItems(setPortionMultiplier(AMOUNTS, 2))).toMatchObject([
    { grams: 200, kcal: 300 },
    { grams: 60, kcal: 162 },
  ]);
});

describe('setEatenItems', () => {
  test('makes a nutrient unknown when its only source is removed', () => {
    const amounts = setEatenItems(AMOUNTS, [EGGS]);

    expect(getEatenNutrients(amounts)).toMatchObject({ kcal: 150, proteinG: 12, fiberG: null });
  });

  test('keeps a typed correction', () => {
    const amounts = setEatenItems(setNutrientText(AMOUNTS, 'kcal', '300'), [EGGS]);

    expect(getEatenAmount(amounts, 'kcal')).toBe(219);
  });

  test('adds a food to values that were typed without items', () => {
    const amounts = setEatenItems(createMealAmounts({ kcal: 400 }), [TOAST]);

    expect(getEatenAmount(amounts, 'kcal')).toBe(481);
  });

  test('does not apply the portion to an added food', () => {
    const amounts = setPortionMultiplier(createMealAmounts({ kcal: 400 }), 0.25);

    expect(getEatenAmount(setEatenItems(amounts, [TOAST]), 'kcal')).toBe(181);
  });

  test('drops a correction that is larger than the remaining items', () => {
    const amounts = setEatenItems(setNutrientText(AMOUNTS, 'kcal', '100'), [TOAST]);

    expect(getEatenAmount(amounts, 'kcal')).toBe(81);
  });

  test('blanks the calories when the last item is removed', () => {
    expect(getEatenAmount(setEatenItems(AMOUNTS, []), 'kcal')).toBeNull();
  });
});
