import { expect, test } from 'vitest';
import { estimateMeal } from '../../../test/textEstimates';

// A beef taco weighs 95 g, a chicken taco 105 g, a fish taco 115 g and a salmon roll 190 g.
test.each([
  ['3 tacos with beef', { 'Beef taco': 285 }],
  ['2 soft tacos with grilled chicken', { 'Chicken taco': 210 }],
  ['2 tacos with fish and a coke', { 'Fish taco': 230, Cola: 370 }],
  ['2 sushi rolls salmon avocado', { 'Salmon roll': 380 }],
  ['2 salmon avocado sushi rolls', { 'Salmon roll (salmon, avocado)': 380 }],
])('the filling in "%s" selects the variety', async (text, expectedGrams) => {
  expect(await estimateMeal(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});

test.each([
  ['2 tacos, 1 chicken 1 beef', { 'Chicken taco': 105, 'Beef taco': 95 }],
  ['3 tacos (two fish and one beef), coke', { 'Fish taco': 230, 'Beef taco': 95, Cola: 370 }],
  ['2 slices of pizza, 1 pepperoni 1 cheese', { 'Pepperoni pizza': 113, 'Cheese pizza': 110 }],
])('the breakdown in "%s" replaces the count', async (text, expectedGrams) => {
  expect(await estimateMeal(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});

test.each([
  ['3 tacos, 1 chicken 1 fish', { 'Beef taco': 285 }],
  ['3 burgers, 1 chicken 1 fish', { Hamburger: 495 }],
  ['2 tacos, 1 chicken 1 fish, ate 1 taco', { 'Beef taco': 95 }],
])('the breakdown in "%s" differs from the count and is unmatched', async (text, expectedGrams) => {
  expect(await estimateMeal(text)).toEqual({
    grams: expectedGrams,
    unmatched: ['1 chicken', '1 fish'],
  });
});

test.each([
  ['2 tacos with rice', { 'Beef taco': 190, 'White rice': 120 }],
  ['2 tacos with extra beef', { 'Beef taco': 190, Beef: 85 }],
  ['2 tacos, 1 egg, 1 avocado', { 'Beef taco': 190, Egg: 50, Avocado: 150 }],
  ['2 tacos, 3 chicken', { 'Beef taco': 190, Chicken: 255 }],
  ['2 tacos, 2 oz chicken', { 'Beef taco': 190, Chicken: 57 }],
])('"%s" lists further foods', async (text, expectedGrams) => {
  expect(await estimateMeal(text)).toEqual({ grams: expectedGrams, unmatched: [] });
});
