import { describe, expect, test } from 'vitest';
import { buildDose, buildPlan, buildSideEffect } from '../../test/builders';
import { buildTestReport } from '../../test/reportFixtures';
import { formatCells } from './reportLabels';

const TABLET = { form: 'tablet', productId: 'rybelsus', doseMg: 7 };

/** Returns the filled cells of the first grid, by symptom. */
function getGridCells({ grids: [{ axis, rows }] }) {
  return Object.fromEntries(rows.map((row) => [row.name, formatCells(row, axis)]));
}

describe('the grid by day', () => {
  test.each([
    ['2027-01-01', 'Day 0'],
    ['2027-01-07', 'Day 6'],
    ['2027-01-08', 'Day 7+'],
    ['2027-03-01', 'Day 7+'],
  ])('after a dose on 1 January, %s is %s', (date, columnName) => {
    const report = buildTestReport({ sideEffects: [buildSideEffect({ date })] });

    expect(getGridCells(report)).toEqual({ Nausea: [`${columnName}: mild, 1 time`] });
  });

  test('a dose before the range sets the day of a symptom inside it', () => {
    const report = buildTestReport({
      doses: [buildDose({ date: '2026-12-30' })],
      sideEffects: [buildSideEffect({ date: '2027-01-02' })],
    });

    expect(getGridCells(report)).toEqual({ Nausea: ['Day 3: mild, 1 time'] });
  });

  test('a cell has the strongest rating and the count, across spellings', () => {
    const report = buildTestReport({
      doses: [buildDose(), buildDose({ date: '2027-01-08' })],
      sideEffects: [
        buildSideEffect({ date: '2027-01-02', symptom: 'DRY  mouth', severity: 3 }),
        buildSideEffect({ date: '2027-01-09', symptom: 'dry mouth', severity: 1 }),
      ],
    });

    expect(getGridCells(report)).toEqual({ 'Dry mouth': ['Day 1: strong, 1 of 2 times'] });
  });

  test('rows are ordered by rating, then by count', () => {
    const sideEffects = [
      buildSideEffect({ symptom: 'fatigue' }),
      buildSideEffect({ symptom: 'nausea' }),
      buildSideEffect({ symptom: 'vomiting', severity: 3 }),
      buildSideEffect({ symptom: 'nausea', date: '2027-01-09' }),
    ];

    const names = Object.keys(getGridCells(buildTestReport({ sideEffects })));

    expect(names).toEqual(['Vomiting', 'Nausea', 'Fatigue']);
  });

  test('a symptom before the first dose is kept out of the grid', () => {
    const report = buildTestReport({
      doses: [buildDose({ date: '2027-01-09' })],
      sideEffects: [buildSideEffect({ date: '2027-01-08' })],
    });

    expect(report).toMatchObject({ grids: [], entries: [{ timing: null }] });
  });
});

describe('the grid by week', () => {
  test.each([
    ['2027-01-16', 'Week 1'],
    ['2027-01-17', 'Week 2'],
    ['2027-03-31', 'Week 8+'],
  ])('after a change on 10 January, %s is in %s', (date, columnName) => {
    const doses = [
      buildDose({ ...TABLET, doseMg: 3 }),
      buildDose({ ...TABLET, date: '2027-01-10' }),
      buildDose({ ...TABLET, date }),
    ];

    const report = buildTestReport({ doses, sideEffects: [buildSideEffect({ date })] });

    expect(getGridCells(report)).toEqual({ Nausea: [`${columnName}: mild, 1 time`] });
  });

  test.each([
    ['weekly dosing', {}, ['daysAfterDose']],
    [
      'a daily plan',
      { plans: [buildPlan({ intervalDays: 1 })] },
      ['weeksAfterChange', 'daysAfterDose'],
    ],
    [
      'a switch from daily to weekly',
      { doses: [buildDose(TABLET), buildDose({ date: '2027-01-05' })] },
      ['daysAfterDose', 'weeksAfterChange'],
    ],
  ])('the grids for %s', (_name, sources, expected) => {
    const { grids } = buildTestReport({ ...sources, sideEffects: [buildSideEffect()] });

    expect(grids.map(({ axis }) => axis)).toEqual(expected);
  });
});

describe('with two strengths', () => {
  const sources = {
    doses: [
      buildDose({ date: '2026-11-01', doseMg: 0.25 }),
      buildDose({ date: '2026-12-25', doseMg: 0.5 }),
      buildDose({ date: '2027-01-01', doseMg: 0.5 }),
      buildDose({ date: '2027-01-08', doseMg: 1 }),
    ],
    sideEffects: [
      buildSideEffect({ date: '2027-01-07', symptom: 'fatigue' }),
      buildSideEffect({ date: '2027-01-08', severity: 2 }),
    ],
  };

  test('the filter keeps the symptoms that followed one strength', () => {
    const report = buildTestReport(sources, { strengthKey: 'semaglutide-injection-1' });

    expect(getGridCells(report)).toEqual({ Nausea: ['Day 0: medium, 1 time'] });
  });

  test('a filter for a strength outside the range is ignored', () => {
    const report = buildTestReport(sources, { strengthKey: 'semaglutide-injection-0.25' });

    expect(report).toMatchObject({ selectedStrength: undefined, entries: { length: 2 } });
  });

  test('a period keeps its real start, and counts only what is in the range', () => {
    expect(buildTestReport(sources).periods).toMatchObject([
      {
        firstDose: { date: '2026-12-25' },
        dosesInRange: { length: 1 },
        sideEffects: { severity: 1 },
      },
      {
        firstDose: { date: '2027-01-08' },
        dosesInRange: { length: 1 },
        sideEffects: { severity: 2 },
      },
    ]);
  });
});
