import { describe, expect, test } from 'vitest';
import { buildDose, buildPlan } from '../../test/builders';
import {
  getDoseWarnings,
  getPlanChangeWarnings,
  getRegimenWarnings,
  getStrengthWarnings,
} from './doseWarnings';

const listKinds = (warnings) => warnings.map(({ kind }) => kind);

describe('timing, after a dose on 1 January at 13:00 UTC', () => {
  test.each([
    [7, '2027-01-08', '2027-01-05T00:59:00Z', ['repeated']],
    [7, '2027-01-08', '2027-01-05T01:00:00Z', ['early']],
    [7, '2027-01-08', '2027-01-07T23:59:00-05:00', ['early']],
    [7, '2027-01-08', '2027-01-08T00:00:00-05:00', []],
    [7, '2027-01-08', '2026-12-29T01:00:00Z', []],
    [7, '2027-01-08', '2026-12-29T01:01:00Z', ['repeated']],
    [7, null, '2027-01-06T13:00:00Z', []],
    [1, '2027-01-02', '2027-01-02T00:59:00Z', ['repeated']],
    [1, '2027-01-02', '2027-01-02T01:00:00Z', []],
  ])(
    'every %d days, due %s, a dose at %s is %j',
    (intervalDays, nextDoseDate, takenAt, expected) => {
      const context = { otherDoses: [buildDose()], intervalDays, nextDoseDate };

      expect(listKinds(getDoseWarnings(buildDose({ takenAt }), context))).toEqual(expected);
    },
  );
});

describe('strength', () => {
  test.each([
    ['ozempic', 'injection', 2, []],
    ['ozempic', 'injection', 2.1, ['aboveHighestStrength']],
    [null, 'injection', 7.2, []],
    [null, 'injection', 7.3, ['aboveHighestStrength']],
    [null, 'tablet', 25, []],
    [null, 'tablet', 25.1, ['aboveHighestStrength']],
  ])('product %s, %s, %d mg is %j', (productId, form, doseMg, expected) => {
    const dose = buildDose({ productId, form, doseMg });

    expect(listKinds(getStrengthWarnings(dose))).toEqual(expected);
  });

  test.each([
    [0.5, 1, []],
    [0.5, 1.1, ['moreThanDouble']],
    [2.4, 7.2, []],
    [1.7, 7.2, ['moreThanDouble']],
  ])('Wegovy from %d to %d mg is %j', (previousMg, doseMg, expected) => {
    const warnings = getStrengthWarnings(buildDose({ doseMg }), buildDose({ doseMg: previousMg }));

    expect(listKinds(warnings)).toEqual(expected);
  });

  test('a tablet is not compared with an injection', () => {
    const tablet = buildDose({ productId: 'rybelsus', form: 'tablet', doseMg: 14 });

    expect(getStrengthWarnings(tablet, buildDose())).toEqual([]);
  });

  test('a backdated dose is compared with the dose before it', () => {
    const otherDoses = [buildDose({ date: '2026-12-01', doseMg: 0.25 }), buildDose()];
    const context = { otherDoses, intervalDays: 7, nextDoseDate: '2027-01-08' };

    expect(getDoseWarnings(buildDose({ date: '2026-12-08' }), context)).toEqual([
      { kind: 'moreThanDouble', doseMg: 1, previousMg: 0.25 },
    ]);
  });

  test('a plan change is compared with the last dose, not with a plan that was never taken', () => {
    const warnings = getPlanChangeWarnings(
      buildPlan({ doseMg: 1.7 }),
      buildPlan({ doseMg: 1 }),
      buildDose({ doseMg: 0.5 }),
    );

    expect(listKinds(warnings)).toEqual(['moreThanDouble']);
  });
});

test.each([
  ['semaglutide', 'injection', 7, []],
  ['semaglutide', 'injection', 1, ['unlistedRegimen']],
  ['semaglutide', 'tablet', 1, []],
  ['tirzepatide', 'tablet', 1, ['unlistedRegimen']],
  ['liraglutide', 'injection', 7, ['unlistedRegimen']],
])('a %s %s every %d days is %j', (drug, form, intervalDays, expected) => {
  const medication = buildDose({ drug, form, productId: null });

  expect(listKinds(getRegimenWarnings(medication, intervalDays))).toEqual(expected);
});
