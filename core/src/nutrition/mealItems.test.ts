import { expect, test } from 'vitest';
import { getNameAfterItemChange, resizeItem } from './mealItems';

const RICE = {
  name: 'Rice',
  grams: 160,
  portionLabel: '1 cup',
  kcal: 200,
  proteinG: 4,
  carbsG: 45,
  fatG: null,
};
const BEANS = { ...RICE, name: 'Beans' };

test('resizeItem scales known nutrients', () => {
  expect(resizeItem(RICE, 80)).toMatchObject({ grams: 80, kcal: 100, carbsG: 22.5, fatG: null });
});

test('resizeItem drops a household measure that no longer applies', () => {
  expect(resizeItem(RICE, 80).portionLabel).toBeUndefined();
});

test.each([0, 4001])('resizeItem refuses %i g of rice', (grams) => {
  expect(resizeItem(RICE, grams)).toBeNull();
});

test.each([
  ['', 'Rice, Beans'],
  ['Rice', 'Rice, Beans'],
  ['Sunday lunch', 'Sunday lunch'],
])('after a food is added, the name "%s" becomes "%s"', (name, expected) => {
  expect(getNameAfterItemChange(name, [RICE], [RICE, BEANS])).toBe(expected);
});
