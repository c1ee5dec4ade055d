import { expect, test } from 'vitest';
import { loadBundledFoods } from './bundledFoods';

const { search, findConfidentMatch } = loadBundledFoods();

test.each([
  ['ban', 'Banana'],
  ['chick', 'Chicken'],
  ['chicken brea', 'Chicken breast'],
  ['strawberri', 'Strawberries'],
  ['rice', 'White rice'],
  ['2 EGGS', 'Egg'],
  ['courg', 'Zucchini'],
  ['greek yoghu', 'Greek yogurt'],
  ['jalapeno', 'Jalapeño'],
  ['chiken', 'Chicken'],
  ['brocolli', 'Broccoli'],
])('searching for "%s" ranks %s first', (query, expectedName) => {
  expect(search(query)[0].name).toBe(expectedName);
});

test('a search returns no baby food', () => {
  const names = search('banana').map(({ name }) => name);

  expect(names).not.toContainEqual(expect.stringMatching(/^Babyfood/));
});

test('a search finds SR28 foods that the everyday table lacks', () => {
  expect(search('quinc').map(({ name }) => name)).toEqual(['Quinces, raw']);
});

test('a search returns at most 20 distinct foods', () => {
  const ids = search('c').map(({ id }) => id);

  expect(ids).toHaveLength(20);
  expect(new Set(ids).size).toBe(20);
});

test.each(['', ' ', '%', 'zzqqxx'])('searching for "%s" finds nothing', (query) => {
  expect(search(query)).toEqual([]);
});

test.each([
  ['Steamed broccoli florets', 'Broccoli'],
  ['egg, fried', 'Fried egg'],
  ['baked sweet potato', 'Sweet potato'],
  ['plain nonfat Greek yogurt', 'Fat-free Greek yogurt'],
  ['sliced quince', 'Quinces, raw'],
  ['cooked monkfish', 'Fish, monkfish, cooked, dry heat'],
])('the confident match of "%s" is %s', (name, expectedName) => {
  expect(findConfidentMatch(name).name).toBe(expectedName);
});

test.each(['', 'grilled', 'table', 'vitamin d', 'chicken xacuti'])(
  '"%s" has no confident match',
  (name) => {
    expect(findConfidentMatch(name)).toBeUndefined();
  },
);
