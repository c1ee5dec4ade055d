import { getDefaultMealSlot, MEAL_SLOT_NAMES } from '../../nutrition/mealSlots';
import type { Meal, MealSlot } from '../../records/food';
import { MAX_NAME_LENGTH, MEAL_KCAL_RANGE, NUTRIENT_G_RANGE } from '../../records/limits';
import { KJ_PER_KCAL } from '../../units/energy';
import { foldText, parseSingleLine, toKeyword } from '../cells/text';
import { RowError } from '../importErrors';
import type { LogEntry } from '../importTypes';
import { getCell, getTextCell } from '../table/readTable';
import { formatClockTime } from '../zoneConverter';
import { readQuantity, requireInRange, type QuantityRule } from './readQuantity';
import type { DatedRow, RowContext } from './rowContext';

const TOTAL_WORD = /\b(sub-? ?)?totals?\b/i;
const TOTAL_QUALIFIERS =
  /\b(grand|daily|day|weekly|week|meal|breakfast|lunch|dinner|snacks?|calories|for|the)\b/gi;
const ENERGY: QuantityRule = { label: 'Calories', units: ['kcal', 'kJ'], range: MEAL_KCAL_RANGE };

/** The first match wins: "after-dinner snack" is a snack, and "petit déjeuner" is not lunch. */
const SLOT_PATTERNS: [MealSlot, RegExp][] = [
  ['snack', /snack|collation|merienda|lanche|spuntin|tussendoor/],
  [
    'breakfast',
    /breakfast|fruhstuck|petit.dej|desayuno|cafe da manha|pequeno.almoco|colazione|ontbijt/,
  ],
  ['lunch', /lunch|mittag|dejeuner|almuerzo|comida|almoco|pranzo|middag/],
  ['dinner', /dinner|supper|abend|diner|cena|jantar|avond/],
];

function getSlot(slotName: string, timeMs: number | null): MealSlot {
  const namedSlot = SLOT_PATTERNS.find(([, pattern]) => pattern.test(slotName))?.[0];
  return namedSlot ?? (timeMs === null ? 'snack' : getDefaultMealSlot(formatClockTime(timeMs)));
}

/** True for "Subtotal" and "Lunch total", but not for a food such as "Total 0% yogurt". */
function isTotalLabel(text: string): boolean {
  if (!TOTAL_WORD.test(text)) return false;
  return toKeyword(text.replace(TOTAL_WORD, '').replace(TOTAL_QUALIFIERS, '')) === '';
}

function readKcal(
  row: DatedRow,
  { columns, thousandsMarks, hasKilojouleCells }: RowContext,
): number {
  const { value, unit } = readQuantity(getCell(row, columns.energy), ENERGY, thousandsMarks);
  const statedUnit = unit ?? columns.energy?.unit;
  if (!statedUnit && hasKilojouleCells)
    throw new RowError(`Calories: ${value} has no unit, and other rows are in kJ.`);
  return requireInRange(Math.round(statedUnit === 'kJ' ? value / KJ_PER_KCAL : value), ENERGY);
}

function readGrams(cell: string, label: string): number | null {
  if (cell === '') return null;
  const rule: QuantityRule = { label, units: ['g'], range: NUTRIENT_G_RANGE };
  return requireInRange(readQuantity(cell, rule).value, rule);
}

export function readMeal(row: DatedRow, context: RowContext): LogEntry[] {
  const { columns } = context;
  const slotCell = getCell(row, columns.slot);
  const slotName = foldText(slotCell);
  if (slotName === 'exercise') throw new RowError('This is exercise, not food.');

  // MyFitnessPal exports one row per meal, with no food names.
  const name = parseSingleLine(getTextCell(row, columns.foodName) || slotCell, MAX_NAME_LENGTH);
  const slot = getSlot(slotName, row.timeMs);
  if (context.canHaveTotals && [slotCell, name].some(isTotalLabel)) {
    throw new RowError('This is a total of other rows.');
  }

  const payload: Meal = {
    date: row.date,
    slot,
    name: name || MEAL_SLOT_NAMES[slot],
    kcal: readKcal(row, context),
    proteinG: readGrams(getCell(row, columns.protein), 'Protein'),
    carbsG: readGrams(getCell(row, columns.carbs), 'Carbs'),
    fatG: readGrams(getCell(row, columns.fat), 'Fat'),
    fiberG: readGrams(getCell(row, columns.fiber), 'Fiber'),
    source: 'text',
    photoKey: null,
    libraryItemId: null,
  };
  return [{ type: 'meal', payload }];
}
