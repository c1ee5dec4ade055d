import { expect, test } from 'vitest';
import { estimateGrams } from '../../../test/textEstimates';

test.each([
  [
    'sandwich: 2 slices bread, 2 slices ham, 1 slice cheese',
    { 'White bread': 56, Ham: 50, Cheddar: 21 },
  ],
  ['sandwich with 100 g turkey', { 'Sandwich bread': 58, 'Roast turkey': 100 }],
  ['wrap with chicken and lettuce', { 'Tortilla wrap': 65, Chicken: 85, Lettuce: 18 }],
  ['sandwich with ham and a sausage roll', { 'Sandwich bread': 58, Ham: 56, 'Sausage roll': 115 }],
  ['smoothie (1 banana, 1 cup milk)', { Banana: 120, 'Milk (2%)': 244 }],
])('the contents of "%s" replace the default ones', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

// An omelet weighs 58 g per egg.
test.each([
  ['omelette with 3 eggs', { Omelet: 174 }],
  ['2 omelettes with 4 eggs', { Omelet: 232 }],
  ['2 omelettes with 2 eggs each', { Omelet: 232 }],
  ['omelette (3 eggs, cheese, ham) and toast', { Omelet: 174, Cheddar: 21, Ham: 56, Toast: 26 }],
])('the eggs of "%s" size the omelet', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test('a measured main ingredient replaces that of the recipe', async () => {
  // The sandwich weighs 135 g, with 56 g of turkey.
  expect(await estimateGrams('turkey sandwich with 4 oz turkey')).toEqual({
    'Turkey sandwich (turkey listed separately)': 79,
    'Roast turkey': 113,
  });
});

test('counted rashers replace the bacon of a bacon sandwich', async () => {
  // The sandwich has 60 g of bread.
  expect(await estimateGrams('bacon sandwich with 2 rashers')).toEqual({
    'Bacon sandwich (rasher listed separately)': 60,
    'Back bacon': 46,
  });
});

test.each([
  ['turkey sandwich with extra turkey', { 'Turkey sandwich': 135 }],
  ['mac and cheese with a glass of milk', { 'Macaroni and cheese': 220 }],
  ['chicken salad with 6 chicken nuggets', { 'Chicken salad': 112 }],
  ['sandwich with chips', { 'Ham and cheese sandwich': 135 }],
  ['sandwich with baby carrots', { 'Ham and cheese sandwich': 135 }],
  ['salmon wrap with avocado', { 'Wrap (salmon)': 150 }],
  ['ensure shake with banana and milk', { 'Nutrition shake': 250 }],
  ['chili: 200g, kidney beans: 100g', { Chili: 200 }],
])('the dish in "%s" keeps its recipe', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toMatchObject(expectedGrams);
});

test.each([
  [
    'smoothie with banana, spinach and almond milk',
    { Banana: 120, Spinach: 30, 'Almond milk (unsweetened)': 244 },
  ],
  ['smoothie with 1 banana, 1 cup milk and toast', { Banana: 120, 'Milk (2%)': 244, Toast: 26 }],
  ['toast with a smoothie (banana, milk)', { Toast: 26, Banana: 120, 'Milk (2%)': 244 }],
  ['smoothie banana spinach milk', { Banana: 120, Spinach: 30, 'Milk (2%)': 244 }],
  ['smoothie with banana and milk, drank half', { Banana: 60, 'Milk (2%)': 122 }],
])('the drink in "%s" is the sum of its contents', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['smoothie (mango, pineapple)', { 'Fruit smoothie (mango, pineapple)': 340 }],
  ['400 g smoothie with banana and milk', { 'Fruit smoothie (banana, milk)': 400 }],
  ['mango smoothie with kale and milk', { 'Fruit smoothie (mango, kale, milk)': 340 }],
])('"%s" is one drink', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['smoothie with protein powder', { 'Fruit smoothie': 340, 'Protein powder': 30 }],
  ['smoothie with an apple', { 'Fruit smoothie': 340, Apple: 190 }],
  ['smoothie with toast and milk', { 'Fruit smoothie': 340, Toast: 26, 'Milk (2%)': 244 }],
])('"%s" adds to the drink', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});
