import { expect, test } from 'vitest';
import { buildDose } from '../../test/builders';
import { formatter } from '../../test/reportFixtures';
import { formatStrength, formatWeightChange } from './progressText';

test.each([
  [-0.7, 'kg', '−0.7 kg'],
  [1, 'lb', '+2.2 lb'],
  [-0.04, 'kg', '0 kg'],
  [-7.257, 'st', '−1 st 2 lb'],
])('a change of %d kg in %s reads %s', (changeKg, unit, expected) => {
  expect(formatWeightChange(changeKg, unit, formatter)).toBe(expected);
});

test.each([
  [{ doseMg: 0.25 }, '0.25 mg'],
  [{ drug: 'tirzepatide', productId: 'zepbound', doseMg: 5 }, 'Zepbound 5 mg'],
  [{ form: 'tablet', productId: null, doseMg: 7 }, 'Semaglutide tablet 7 mg'],
])('beside a Wegovy injection, %j reads %s', (fields, expected) => {
  expect(formatStrength(buildDose(fields), [buildDose()], formatter)).toBe(expected);
});
