import { expect, test } from 'vitest';
import { findReplacedRecord, rankLibrary, searchLibrary } from './library';

const LIBRARY = [
  { id: 'latte', payload: { name: 'Café latte' } },
  { id: 'soup', payload: { name: "Mom's chicken soup" } },
  { id: 'yogurt', payload: { name: 'Yogurt', barcode: '00041196133066' } },
];

const listIds = (records) => records.map(({ id }) => id);

test.each([
  [
    ['soup', 'latte', null, 'latte'],
    ['latte', 'soup', 'yogurt'],
  ],
  [['deleted'], ['yogurt', 'soup', 'latte']],
])('meals of %j rank the library as %j', (libraryItemIds, expected) => {
  const meals = libraryItemIds.map((libraryItemId) => ({ payload: { libraryItemId } }));

  expect(listIds(rankLibrary(LIBRARY, meals))).toEqual(expected);
});

test.each([
  ['CAFE', ['latte']],
  ['soup  chick ', ['soup']],
  ['mom’s', ['soup']],
  ['.*', []],
  [' ', ['latte', 'soup', 'yogurt']],
])('a search for "%s" finds %j', (query, expected) => {
  expect(listIds(searchLibrary(LIBRARY, query))).toEqual(expected);
});

test.each([
  [{ name: ' yogurt ' }, 'yogurt'],
  [{ name: 'Skyr', barcode: '00041196133066' }, 'yogurt'],
  [{ name: 'Cafe latte', barcode: '00012345000065' }, 'latte'],
  [{ name: 'Yogurt', barcode: '00012345000065' }, undefined],
  [{ name: 'Soup' }, undefined],
])('saving %j replaces %s', (food, expected) => {
  expect(findReplacedRecord(LIBRARY, food)?.id).toBe(expected);
});
