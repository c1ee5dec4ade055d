import { KJ_PER_KCAL } from '@weektide/core/units/energy';
import { minBy } from 'es-toolkit';
import {
  calculateMaxFiberG,
  matchesEnergy,
  matchesEnergyClosely,
  type Composition,
} from './energyCheck';
import type { LabelFormat } from './labelFormat';
import { getGramDigits, parseEnergy } from './quantities';
import type { Cell } from './rows';
import type { ValueColumn } from './valueColumns';
import type { TermKind } from './vocabulary';

export type ColumnValues = Composition & { kcal: number };

/** Excludes the reference intake of 2,000 kcal, whose column also passes the energy check. */
const MAX_KCAL = 1900;
const ALIGNED_ROW_DISTANCE = 0.35;
const FIELD_KINDS = [
  ['proteinG', 'protein'],
  ['carbsG', 'carbs'],
  ['fatG', 'fat'],
] as const;

/** A total precedes its parts, so the highest well-aligned cell of a kind wins. */
function findCell(cells: Cell[], kind: TermKind): Cell | undefined {
  const rowCells = cells.filter((cell) => cell.kind === kind);
  return minBy(rowCells, (cell) => Math.max(cell.rowDistance, ALIGNED_ROW_DISTANCE));
}

function hasGramUnits(cells: Cell[]): boolean {
  return cells.some(({ unit, kind }) => unit === 'g' && kind !== null && kind !== 'servingSize');
}

function readGrams(cells: Cell[], kind: TermKind): number | undefined {
  const cell = findCell(cells, kind);
  const digits = cell && getGramDigits(cell, hasGramUnits(cells));
  return digits ? Number(digits) : undefined;
}

/** A cell that lost its unit does not qualify, since its last digit may be the misread "g". */
function mayLackDecimalPoint(cells: Cell[], kind: TermKind): boolean {
  const cell = findCell(cells, kind);
  if (!cell || (cell.unit === null && hasGramUnits(cells))) return false;
  return /^[1-9]\d{1,2}$/.test(cell.digits);
}

function readComposition(cells: Cell[]): Composition | null {
  const [proteinG, carbsG, fatG] = FIELD_KINDS.map(([, kind]) => readGrams(cells, kind));
  if (proteinG === undefined || carbsG === undefined || fatG === undefined) return null;
  return {
    proteinG,
    carbsG,
    fatG,
    fiberG: readGrams(cells, 'fiber'),
    polyolsG: readGrams(cells, 'polyols'),
  };
}

/** A column that prints tenths even from 10 g up rarely holds a whole number. */
function hasTenths(cells: Cell[]): boolean {
  return FIELD_KINDS.some(([, kind]) => /^\d\d\.\d/.test(findCell(cells, kind)?.digits ?? ''));
}

/** Returns each composition with one decimal point restored and, in a column of tenths, with all. */
function listDecimalRepairs(cells: Cell[], composition: Composition): Composition[] {
  const repairs = FIELD_KINDS.filter(([, kind]) => mayLackDecimalPoint(cells, kind)).map(
    ([field]) => [field, composition[field] / 10] as const,
  );
  const repairSets = repairs.map((repair) => [repair]);
  if (repairs.length > 1 && hasTenths(cells)) repairSets.push(repairs);
  return repairSets.map((repairSet) => ({ ...composition, ...Object.fromEntries(repairSet) }));
}

function listKcalCandidates(energyCells: Cell[], format: LabelFormat): number[] {
  const energyUnit = format.hasKj && !format.hasKcal ? 'kj' : 'kcal';
  const values = energyCells
    .filter(({ unit }) => unit === energyUnit || unit === null)
    .map((cell) => parseEnergy(cell) / (energyUnit === 'kj' ? KJ_PER_KCAL : 1));
  return [...new Set(values)].filter((kcal) => kcal <= MAX_KCAL);
}

/** A misread fiber value would widen the energy check, besides being wrong itself. */
function omitImpossibleFiber(values: ColumnValues, format: LabelFormat): ColumnValues {
  const maxFiberG = format.isNutritionFacts
    ? values.carbsG
    : calculateMaxFiberG(values.kcal, values);
  return (values.fiberG ?? 0) <= maxFiberG ? values : { ...values, fiberG: undefined };
}

/** Whether a printed kJ value fits the macronutrients too, but is not `values.kcal`. */
function isContradictedByKj(values: ColumnValues, energyCells: Cell[]): boolean {
  return energyCells
    .filter(({ unit }) => unit === 'kj')
    .map((cell) => parseEnergy(cell) / KJ_PER_KCAL)
    .some((kcal) => matchesEnergy(kcal, values) && Math.abs(kcal - values.kcal) > 2 + 0.04 * kcal);
}

/** Returns null unless exactly one reading of the column passes the energy check. */
export function readColumn(
  { cells, energyCells }: ValueColumn,
  format: LabelFormat,
): ColumnValues | null {
  const composition = readComposition(cells);
  if (!composition) return null;

  const kcalCandidates = listKcalCandidates(energyCells, format);
  const listReadings = (candidate: Composition): ColumnValues[] =>
    kcalCandidates.map((kcal) => omitImpossibleFiber({ ...candidate, kcal }, format));
  const literalReadings = listReadings(composition).filter((values) =>
    matchesEnergy(values.kcal, values),
  );
  const repairedReadings = listDecimalRepairs(cells, composition)
    .flatMap(listReadings)
    .filter((values) => matchesEnergyClosely(values.kcal, values));
  // 1.3 g read as 13 g can pass the ordinary energy check.
  const isLiteralCertain = literalReadings.some(
    (values) => !hasTenths(cells) || matchesEnergyClosely(values.kcal, values),
  );
  const [reading, otherReading] = isLiteralCertain
    ? literalReadings
    : [...literalReadings, ...repairedReadings];
  return reading && !otherReading && !isContradictedByKj(reading, energyCells) ? reading : null;
}
