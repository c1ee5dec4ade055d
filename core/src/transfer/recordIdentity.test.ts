import { expect, test } from 'vitest';
import { buildDose, buildMeal } from '../../test/builders';
import { importFile, readSample } from '../../test/importFiles';
import { assignIds, omitExistingRecords } from './recordIdentity';

const EGG = { type: 'meal', payload: buildMeal({ name: 'Egg' }) };
const TOAST = { type: 'meal', payload: buildMeal({ name: 'Toast' }) };

test('gives identical rows different ids', () => {
  const [first, second] = assignIds([EGG, EGG]);

  expect(first.id).not.toBe(second.id);
});

test('keeps the id of a row when a later export has more rows before it', () => {
  expect(assignIds([TOAST, EGG])[1].id).toBe(assignIds([EGG])[0].id);
});

test.each(['shotsy-lbs.csv', 'loseit-food-logs.csv'])(
  'adds nothing when %s is imported again in another time zone',
  async (fileName) => {
    const first = await importFile(readSample(fileName));
    const second = await importFile(readSample(fileName), { timeZone: 'Asia/Tokyo' });

    expect(omitExistingRecords(second.records, first.records)).toEqual([]);
  },
);

test('keeps an imported meal that the user has edited', () => {
  const imported = assignIds([EGG]);
  const edited = { ...imported[0], payload: buildMeal({ name: 'Omelette', date: '2027-01-02' }) };

  expect(omitExistingRecords(imported, [edited])).toEqual([]);
});

test('keeps the weight that the user has for a date', () => {
  const imported = assignIds([{ type: 'weight', payload: { date: '2026-03-02', kg: 90 } }]);
  const existing = { type: 'weight', id: '2026-03-02', payload: { date: '2026-03-02', kg: 91 } };

  expect(omitExistingRecords(imported, [existing])).toEqual([]);
});

test('omits a dose that the user logged here too, at another time of that day', () => {
  const imported = assignIds([
    { type: 'dose', payload: buildDose({ takenAt: '2027-01-01T13:00:00Z' }) },
  ]);
  const existing = {
    type: 'dose',
    id: 'typed',
    payload: buildDose({ takenAt: '2027-01-01T13:04:00Z' }),
  };

  expect(omitExistingRecords(imported, [existing])).toEqual([]);
});

test('adds the second of two identical meals when the user has one', () => {
  const newRecords = omitExistingRecords(assignIds([EGG, EGG]), [{ ...EGG, id: 'typed' }]);

  expect(newRecords).toMatchObject([EGG]);
});
