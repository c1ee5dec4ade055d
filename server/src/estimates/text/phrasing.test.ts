import { expect, test } from 'vitest';
import { estimateGrams, estimateText } from '../../../test/textEstimates';

// An egg weighs 50 g.
test.each([
  ['an egg', 50],
  ['eggs', 100],
  ['three eggs', 150],
  ['twenty-one eggs', 1050],
  ['a couple of eggs', 100],
  ['half a dozen eggs', 300],
  ['half an egg', 25],
  ['.5 egg', 25],
  ['1 1/2 eggs', 75],
  ['1½ eggs', 75],
  ['1,5 eggs', 75],
  ['one and a half eggs', 75],
  ['2-3 eggs', 125],
  ['eggs x3', 150],
  ['4 eggs, ate half', 100],
  ['3 eggs at 8', 150],
  ['7:30am 3 eggs', 150],
  ['2. an egg', 50],
  ['2 out of 3 eggs', 100],
  ['a box of 6 eggs', 300],
  ['2 eggs, x2', 200],
])('the count in "%s" weighs %d g', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual({ Egg: expectedGrams });
});

// A cup of rice weighs 158 g, and 100 g holds 130 kcal.
test.each([
  ['150g rice', 150],
  ['rice 150 grams', 150],
  ['rice, 4 oz', 113],
  ['1/2 lb of rice', 227],
  ['1,200 g rice', 1200],
  ['2 x 100g rice', 200],
  ['a large 200 g bowl of rice', 200],
  ['1 cup rice (140 g)', 140],
  ['2 bowls of rice, 90 g each', 180],
  ['a cup and a half of rice', 237],
  ['1/2 c. rice', 79],
  ['4 oz. rice', 113],
  ['4 tbsp rice', 40],
  ['4 T rice', 40],
  ['3 t rice', 10],
  ['2 of the 100 g pots of rice', 200],
  ['260 calories of rice', 200],
  ['rice 1088kj', 200],
])('the measure in "%s" weighs %d g', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual({ 'White rice': expectedGrams });
});

test.each([
  ['10 almonds', { Almonds: 12 }],
  ['half my fries', { 'French fries': 58 }],
  ['large fries', { 'French fries': 155 }],
  ['a small banana', { Banana: 84 }],
  ['slice of pizza', { 'Cheese pizza': 110 }],
  ['half a pizza', { 'Cheese pizza': 320 }],
  ['12 inch pizza', { 'Cheese pizza': 640 }],
  ['half a 6" pizza', { 'Cheese pizza': 80 }],
  ['2 slices of a 12 inch pizza', { 'Cheese pizza': 220 }],
  ['12 inch turkey sub', { 'Turkey sub': 430 }],
  ['1/2 chicken', { 'Half chicken': 330 }],
  ['1/4 rotisserie chicken', { 'Chicken leg quarter': 160 }],
  ['whole chicken', { 'Half chicken': 660 }],
  ['an entire rotisserie chicken', { 'Half chicken': 660 }],
  ['half a whole chicken', { 'Half chicken': 330 }],
  ['whole chicken breast', { 'Chicken breast': 120 }],
  ['half my chicken', { Chicken: 43 }],
  ['1/2 chicken breast', { 'Chicken breast': 60 }],
  ['8 ct nuggets', { 'Chicken nuggets': 128 }],
  ['apple slices', { Apple: 190 }],
  ['3 egg omelette', { Omelet: 174 }],
  ['12 oz coke', { Cola: 370 }],
])('"%s" uses the portions of its food', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['30g protein shake', 30],
  ['two 30g protein shakes', 60],
  ['20g protein bar', 20],
  ['30 g protein bar', 30],
  ['20g protein yogurt', 20],
])('the grams of "%s" are protein, %d g in all', async (text, expectedProteinG) => {
  const estimate = await estimateText(text);

  expect(estimate.proteinG).toBe(expectedProteinG);
});

test.each([
  ['60g protein bar', 60],
  ['20g of protein bar', 20],
  ['150g protein yogurt', 150],
  ['15g protein powder', 15],
  ['30g skyr', 30],
])('the grams of "%s" are its weight', async (text, expectedGrams) => {
  expect(Object.values(await estimateGrams(text))).toEqual([expectedGrams]);
});

test.each([
  ['5 bean chilli', { 'Vegetarian chili': 255 }],
  ['3 bean salad', { 'Bean salad': 180 }],
  ['three cheese omelette', { 'Cheese omelet': 145 }],
  ['a slice of 4 cheese pizza', { 'Cheese pizza': 110 }],
  ['7 layer dip', { 'Seven-layer dip': 70 }],
  ['2 minute noodles', { 'Instant noodles': 450 }],
  ['5 guys cheeseburger', { Cheeseburger: 180 }],
])('the number in "%s" is part of a name', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['2 cheese omelettes', { 'Cheese omelet': 290 }],
  ['3 cheese pizza slices', { 'Cheese pizza': 330 }],
  ['2 cheese sandwich', { 'Cheese sandwich': 210 }],
])('the number in "%s" is a count', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['egg, 2 rashers, toast', { Egg: 50, 'Back bacon': 46, Toast: 26 }],
  ['2 rashers 1 egg', { 'Back bacon': 46, Egg: 50 }],
  ['bacon, 4 rashers', { Bacon: 34 }],
])('the rashers in "%s" count once', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['bacon 2 rashers 2 eggs', { Bacon: 17, Egg: 100 }],
  ['bacon four rashers two large eggs', { Bacon: 34, Egg: 100 }],
  ['chicken 150g 1 egg', { Chicken: 150, Egg: 50 }],
  ['toast 1 cup (200 g) rice', { Toast: 26, 'White rice': 200 }],
])('each quantity in "%s" measures its own food', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['muller light yoghurt', 'Light yogurt'],
  ['yopro strawberry yoghurt', 'Fat-free Greek yogurt'],
  ['huel shake', 'Nutrition shake'],
  ['ensure protein shake', 'Nutrition shake'],
  ['special k cereal', 'Special K'],
])('the brand and noun of "%s" are one item', async (text, expectedName) => {
  expect(Object.keys(await estimateGrams(text))).toEqual([expectedName]);
});

test.each([
  ['zero sugar coke', 'Diet cola'],
  ['no sugar dr pepper', 'Diet cola'],
  ['gatorade zero sugar', 'Sugar-free sports drink'],
  ['no added sugar squash', 'Sugar-free squash (diluted)'],
])('"%s" is the sugar-free drink', async (text, expectedName) => {
  expect(Object.keys(await estimateGrams(text))).toEqual([expectedName]);
});

test.each([
  '100g rice, 50g peas',
  '100g rice & 50g peas',
  '100g rice + 50g peas',
  '100g rice w/ 50g peas',
  '- 100g rice\r\n- 50g peas',
  '100g rice 50g peas',
  'rice 100g peas 50g',
  '100 g. rice, 50 g. peas',
  'Rice: 100 G. Peas: 50 G.',
])('%j is two items', async (text) => {
  expect(await estimateGrams(text)).toEqual({ 'White rice': 100, Peas: 50 });
});

test.each([
  ['mac n cheese', ['Macaroni and cheese']],
  ['spaghetti with meat sauce', ['Spaghetti bolognese']],
  ['coffee with half and half', ['Coffee', 'Half and half']],
  ['cheese and crackers', ['Cheddar', 'Crackers']],
  ['chicken and avocado wrap', ['Wrap (chicken, avocado)']],
  ['salmon and avocado sushi', ['Sushi (salmon, avocado)']],
  ['mango yogurt', ['Plain yogurt (mango)']],
  ['toast yogurt', ['Toast', 'Plain yogurt']],
  ['eggs, scrambled', ['Scrambled eggs']],
  ['rotisserie chicken thigh', ['Chicken thigh']],
])('the dishes of "%s" are %j', async (text, expectedNames) => {
  expect(Object.keys(await estimateGrams(text))).toEqual(expectedNames);
});

test.each([
  ['chikcen ceasar salad', 'Chicken Caesar salad'],
  ['bananna', 'Banana'],
  ['peanutbutter', 'Peanut butter'],
  ['oat meal', 'Oatmeal'],
])('the misspelling "%s" is %s', async (text, expectedName) => {
  expect(Object.keys(await estimateGrams(text))).toEqual([expectedName]);
});

test.each([
  ['steak and chips', 'French fries'],
  ['sandwich and chips', 'Potato chips'],
  ['chips and salsa', 'Tortilla chips'],
  ['beans on toast', 'Baked beans'],
  ['pint of squash', 'Fruit squash (diluted)'],
  ['orange squash', 'Fruit squash (diluted)'],
  ['roast squash and a glass of wine', 'Summer squash'],
])('the regional name in "%s" is %s', async (text, expectedName) => {
  expect(await estimateGrams(text)).toHaveProperty(expectedName);
});

// A cheeseburger weighs 180 g, with 55 g of bun and 20 g of cheese.
test.each([
  ['cheeseburger no bun', { 'Cheeseburger (no bun)': 125 }],
  ['bunless cheeseburger', { 'Cheeseburger (no bun)': 125 }],
  ['cheeseburger, without the bun or cheese', { 'Cheeseburger (no bun, no cheese)': 105 }],
  ['toast no butter and a banana', { Toast: 26, Banana: 120 }],
])('"%s" leaves out the negated food', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['turkey sandwich on rye', { 'Turkey sandwich (rye bread)': 135 }],
  ['latte with whole milk', { 'Latte (whole milk)': 360 }],
  ['cheeseburger on a bun', { Cheeseburger: 180 }],
])('"%s" counts the named ingredient once', async (text, expectedGrams) => {
  expect(await estimateGrams(text)).toEqual(expectedGrams);
});

test.each([
  ['tea with milk', 30],
  ['scrambled eggs with milk', 30],
  ['omelet with toast and milk', 244],
  ['tea with sugar and cereal with milk', 244],
])('the milk in "%s" weighs %d g', async (text, expectedGrams) => {
  expect((await estimateGrams(text))['Milk (2%)']).toBe(expectedGrams);
});
