import { expect, test } from 'vitest';
import { estimateText } from '../../../test/textEstimates';

/** Returns the rounded grams of each item, in order, and the unmatched text. */
async function estimateOrderedGrams(text) {
  const { items, unmatched } = await estimateText(text);
  return { grams: items.map(({ grams }) => Math.round(grams)), unmatched };
}

// A nugget weighs 16 g.
test.each([
  '10 nuggets, ate 6',
  'ordered 10 nuggets but only ate 6 of them',
  '10 nuggets (had 6)',
  '10 nuggets, could only manage 6',
  '10 nuggets, ate 6 nuggets',
  'ate 6 of 10 nuggets',
  'nuggets, ate 6 out of 10',
  '10 nuggets, left 4',
  '10 nuggets, 4 left',
  '10 nuggets, ate all but 4',
  '12 nuggets for lunch, ate half',
  '8 nuggets, left a quarter',
])('"%s" is 6 nuggets', async (text) => {
  expect(await estimateOrderedGrams(text)).toEqual({ grams: [96], unmatched: [] });
});

test.each([
  ['3 slices of pizza but only ate 2', [220]],
  ['10 nuggets and fries, ate 6', [96, 115]],
  ['pizza and salad, ate 1 slice', [110, 90]],
  ['200 g steak and fries, left 50 g', [150, 115]],
])('the amount in "%s" revises the one food that it fits', async (text, expectedGrams) => {
  expect(await estimateOrderedGrams(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});

test.each([
  ['steak, baked potato and broccoli, ate half', [85, 125, 45]],
  ['Breakfast: 2 eggs. Lunch: 150 g steak and broccoli, ate half', [100, 75, 45]],
  ['steak and a coke, ate half', [85, 370]],
  ['steak and a coke, drank half', [170, 185]],
])('the fraction in "%s" covers its course and verb', async (text, expectedGrams) => {
  expect(await estimateOrderedGrams(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});

// A cheeseburger weighs 180 g, with 55 g of bun, and fries weigh 115 g.
test.each([
  ['2 eggs and toast, only ate 1 egg', [50, 26]],
  ['cheeseburger and fries, left the fries', [180]],
  ["cheeseburger and fries, didn't eat the fries", [180]],
  ['cheeseburger and fries, no fries', [180]],
  ['cheeseburger and fries hold the fries', [180]],
  ['cheeseburger, fries and a coke, left the fries and the coke', [180]],
  ['cheeseburger and fries, ate half the burger', [90, 115]],
  ['cheeseburger and fries, ate the burger and half the fries', [180, 58]],
  ['cheeseburger and fries, skipped the bun', [125, 115]],
  ['cheeseburger on a bun, left the bun', [125]],
  ['left a third of my cheeseburger', [120]],
])('"%s" revises the food that it names', async (text, expectedGrams) => {
  expect(await estimateOrderedGrams(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});

test.each([
  '2 eggs, ate another egg',
  '2 eggs for breakfast, ate 1 egg for lunch',
  '2 eggs this morning, had an egg at night',
  '2 eggs at 8, had an egg at 11',
  'I had 2 eggs and I had an egg',
])('"%s" adds a further food', async (text) => {
  expect(await estimateOrderedGrams(text)).toEqual({ grams: [100, 50], unmatched: [] });
});

test.each([
  ['6 wings and 4 nuggets', 'ate 3'],
  ['2 eggs', 'ate 3'],
  ['200 g steak', 'ate 1'],
  ['6 inch sub', 'ate 3 inches'],
  ['10 nuggets', '6'],
  ['burger and fries', 'ate a few bites'],
  ['burger and fries', "didn't finish the fries"],
  ['burger and fries', 'only ate the burger'],
  ['burger and fries', 'ate half the bun'],
  ['burger and fries', 'left the salad'],
  ['cheese, crackers and a salad', 'no cheese'],
])('after "%s", the ambiguous "%s" is unmatched', async (meal, remark) => {
  const { grams } = await estimateOrderedGrams(meal);

  expect(await estimateOrderedGrams(`${meal}, ${remark}`)).toEqual({ grams, unmatched: [remark] });
});

// A burrito bowl weighs 340 g, with 93 g of rice.
test.each([
  ['coffee with milk, tea no milk', [355, 30, 296]],
  ['coffee with milk, no milk in my tea', [355, 30, 296]],
  ['coffee, no sugar, tea, no sugar', [355, 296]],
  ['100 g rice and a burrito bowl, no rice', [100, 247]],
  ['fries, then a cheeseburger, no fries', [115, 180]],
])('the negation in "%s" spares the earlier foods', async (text, expectedGrams) => {
  expect(await estimateOrderedGrams(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});
