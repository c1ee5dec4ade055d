import { expect, test } from 'vitest';
import { buildDose } from '../../test/builders';
import { getSuggestedSite } from './sites';

const buildDoses = (sites) =>
  sites.map((site, index) => buildDose({ site, date: `2027-01-1${index}` }));

test.each([
  [[], 'armL'],
  [[null], 'armL'],
  [['armL'], 'armR'],
  [['armL', 'armR', 'abdR'], 'thighL'],
  [['thighR', 'armL', 'armR', 'thighL', 'abdL', 'abdR'], 'thighR'],
  [['armL', 'armR', 'thighL', 'thighR', 'abdL', 'abdR', 'armL'], 'armR'],
])('after %j suggests %s', (sites, expected) => {
  expect(getSuggestedSite(buildDoses(sites))).toBe(expected);
});

test('goes by when doses were taken, not by when they were logged', () => {
  const doses = buildDoses(['abdL', 'armL', 'armR', 'thighL', 'thighR', 'abdR']).reverse();

  expect(getSuggestedSite(doses)).toBe('abdL');
});
