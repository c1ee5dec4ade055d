import { minBy, sortBy } from 'es-toolkit';
import { parseEnergy } from './quantities';
import type { Cell } from './rows';
import { getHorizontalGap, type Span, type Term } from './tokens';
import { MACRONUTRIENTS } from './vocabulary';

/** The values for one amount of food. */
export interface ValueColumn {
  /** From top to bottom. */
  cells: Cell[];
  /** The highest macronutrient cell, which stands for the position of the column. */
  topCell: Cell;
  energyCells: Cell[];
}

/** In line heights. */
const MAX_COLUMN_GAP = 2.5;
const MAX_ENERGY_DISTANCE = 6;
/** The daily diets in the footnote of a Nutrition Facts panel. */
const REFERENCE_KCALS = [2000, 2500];

function isMacronutrient(cell: Cell): boolean {
  return MACRONUTRIENTS.some((kind) => kind === cell.kind);
}

function isEnergy({ kind, unit }: Cell): boolean {
  if (unit === null) return kind === 'energy';
  return (unit === 'kcal' || unit === 'kj') && kind !== 'otherNutrient';
}

/** Returns the column that `span` is above or below, if any. */
export function findColumnAt(columns: ValueColumn[], span: Span): ValueColumn | undefined {
  return minBy(
    columns.filter(({ topCell }) => getHorizontalGap(topCell, span) < MAX_COLUMN_GAP),
    ({ topCell }) => getHorizontalGap(topCell, span),
  );
}

/** "1603 kJ / 387 kcal" is wider than its column, so each half takes the position of the whole. */
function getEnergySpan(cell: Cell, energyCells: Cell[]): Span {
  const [first, second, third] = energyCells.filter(({ box }) => box === cell.box);
  if (!first || !second || third || first.unit === second.unit) return cell;
  return {
    ...cell,
    left: Math.min(first.left, second.left),
    right: Math.max(first.right, second.right),
  };
}

/** Calories can be printed over the % Daily Value, nearer to the next column, so order comes first. */
function findEnergyColumn(
  columns: ValueColumn[],
  cell: Cell,
  energyCells: Cell[],
): ValueColumn | undefined {
  const row = energyCells.filter(
    ({ box, digits, centerY }) =>
      box.text === digits && Math.abs(centerY - cell.centerY) < box.height / 2,
  );
  return row.length > 1 && row.length === columns.length && row.includes(cell)
    ? columns[sortBy(row, ['centerX']).indexOf(cell)]
    : findColumnAt(columns, getEnergySpan(cell, energyCells));
}

/** Returns the columns that hold at least two macronutrients, from left to right. */
export function findTableColumns(cellColumns: Cell[][]): ValueColumn[] {
  const columns = cellColumns.flatMap((cells): ValueColumn[] => {
    const [topCell, ...lowerCells] = cells.filter(isMacronutrient);
    const hasTwoKinds = topCell && lowerCells.some(({ kind }) => kind !== topCell.kind);
    return hasTwoKinds ? [{ cells, topCell, energyCells: [] }] : [];
  });
  const energyCells = cellColumns.flat().filter(isEnergy);
  return columns.map((column) => ({
    ...column,
    energyCells: energyCells.filter(
      (cell) =>
        findEnergyColumn(columns, cell, energyCells) === column &&
        Math.abs(cell.centerY - column.topCell.centerY) < MAX_ENERGY_DISTANCE * cell.box.height,
    ),
  }));
}

/** Text above the panel's title is advertising, such as "5g protein 6g sugar". */
function omitCellsAboveTitle(cells: Cell[], terms: Term[]): Cell[] {
  const title = minBy(
    terms.filter(({ kind }) => kind === 'title'),
    ({ centerY }) => centerY,
  );
  if (!title) return cells;
  return cells.filter(({ centerX, centerY }) => {
    const titleY = title.centerY + (centerX - title.centerX) * Math.sin(title.box.angle);
    return centerY > titleY - title.box.height;
  });
}

/** Returns the values of a label that prints each one right after its name, or null. */
export function findInlineColumn(allCells: Cell[], terms: Term[]): ValueColumn | null {
  const sortedCells = sortBy(omitCellsAboveTitle(allCells, terms), ['centerY']);
  // Requiring "g", or a digit misread for it, skips the footnote "Fat 9 • Carbohydrate 4 • Protein 4".
  const cells = sortedCells.filter(
    ({ isInline, unit, digits }) => isInline && (unit === 'g' || /\d[89]$/.test(digits)),
  );
  const topCell = cells.find(isMacronutrient);
  const topEnergyCell = sortedCells.find(
    (cell) =>
      cell.kind === 'energy' && isEnergy(cell) && !REFERENCE_KCALS.includes(parseEnergy(cell)),
  );
  const isComplete = MACRONUTRIENTS.every((kind) => cells.some((cell) => cell.kind === kind));
  if (!topCell || !topEnergyCell || !isComplete) return null;

  const energyRow = sortedCells.filter(
    (cell) =>
      isEnergy(cell) && Math.abs(cell.centerY - topEnergyCell.centerY) < 1.5 * cell.box.height,
  );
  // A further number without a unit is another column, or calories from fat.
  const firstCell = minBy(energyRow, ({ left }) => left);
  return {
    cells,
    topCell,
    energyCells: energyRow.filter((cell) => cell.unit || cell === firstCell),
  };
}

/** Returns the values of a one-column table that is printed as two halves side by side, or null. */
export function findSplitColumn(cellColumns: Cell[][]): ValueColumn | null {
  const halves = cellColumns.filter((column) => column.some(isMacronutrient));
  const cells = sortBy(halves.flat(), ['centerY']);
  const macronutrientCells = cells.filter(isMacronutrient);
  const [topCell] = macronutrientCells;
  const isSplit = halves.length === 2 && macronutrientCells.length === MACRONUTRIENTS.length;
  if (!topCell || !isSplit) return null;
  return { cells, topCell, energyCells: cells.filter(isEnergy) };
}
