import { expect, test } from 'vitest';
import { buildDose } from '../../test/builders';
import { listDosePeriods } from './dosePeriods';

test('a period runs from its first dose to the next strength, whatever the order of doses', () => {
  const doses = [
    buildDose({ date: '2027-01-15', doseMg: 1 }),
    buildDose({ date: '2027-01-01', doseMg: 0.5 }),
    buildDose({ date: '2027-01-08', doseMg: 0.5 }),
  ];

  expect(listDosePeriods(doses, '2027-01-20')).toMatchObject([
    { from: '2027-01-01', to: '2027-01-15', doses: [doses[1], doses[2]] },
    { from: '2027-01-15', to: '2027-01-20', doses: [doses[0]] },
  ]);
});

test('a period lapses 14 days after its last dose', () => {
  const periods = listDosePeriods([buildDose({ date: '2027-01-01' })], '2027-06-01');

  expect(periods).toMatchObject([{ to: '2027-01-15' }]);
});

test('doses after the end date are left out', () => {
  expect(listDosePeriods([buildDose({ date: '2027-01-02' })], '2027-01-01')).toEqual([]);
});

test.each([
  ['brand', { productId: 'ozempic' }, 1],
  ['form', { form: 'tablet' }, 2],
  ['drug', { drug: 'tirzepatide' }, 2],
])('the same amount in another %s: %j gives %i periods', (_name, fields, periodCount) => {
  const doses = [buildDose(), buildDose({ date: '2027-01-08', ...fields })];

  expect(listDosePeriods(doses, '2027-01-08')).toHaveLength(periodCount);
});
