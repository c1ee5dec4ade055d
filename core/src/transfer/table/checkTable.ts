import { isDate } from '../cells/dateTime';
import { toKeyword } from '../cells/text';
import { FileError, quoteCell } from '../importErrors';
import { isHeader, mapColumns } from './columns';
import { getCell, type Table } from './readTable';

/** Bounds the time that a very wide header can take. */
const MAX_SPLIT_COUNT = 10;
const SINGLE_TABLE_ADVICE = 'Export or save one table at a time.';

/** Reading on past a second header would take its columns, such as steps, for those of the first. */
function checkNoTableBelow({ headerRow, columns, rows }: Table): void {
  const dateIndex = columns.date?.index ?? 0;
  const otherHeader = rows.find(
    ({ cells }) =>
      cells[dateIndex] === headerRow[dateIndex] && cells.join('') !== headerRow.join(''),
  );
  if (otherHeader) {
    throw new FileError(
      `A second table starts on line ${otherHeader.line}. ${SINGLE_TABLE_ADVICE}`,
    );
  }
}

/** True if both sides of `splitIndex` have a full header, and the right has dates of its own. */
function startsSecondTable({ header, rows }: Table, splitIndex: number): boolean {
  const leftHeader = header.slice(0, splitIndex);
  const rightHeader = header.map((name, index) => (index < splitIndex ? '' : name));
  if (!isHeader(leftHeader) || !isHeader(rightHeader)) return false;

  const leftDate = mapColumns(leftHeader).date;
  const rightDate = mapColumns(rightHeader).date;
  return rows.some((row) => {
    const cell = getCell(row, rightDate);
    return cell !== getCell(row, leftDate) && isDate(cell);
  });
}

/** A second table can start after an unnamed column, or where the date's header repeats. */
function checkNoTableBeside(table: Table): void {
  const keywords = table.header.map(toKeyword);
  const dateKeyword = keywords[table.columns.date?.index ?? 0];
  const splitIndex = keywords
    .flatMap((keyword, index) => {
      const followsGap = keyword !== '' && keywords[index - 1] === '';
      return followsGap || keyword === dateKeyword ? index : [];
    })
    .slice(0, MAX_SPLIT_COUNT)
    .find((index) => startsSecondTable(table, index));
  if (splitIndex !== undefined) {
    throw new FileError(
      `A second table starts in column ${splitIndex + 1}. ${SINGLE_TABLE_ADVICE}`,
    );
  }
}

/** A shared scale exports everyone's weights, and nothing tells which are the user's. */
function checkSinglePerson({ columns, logTypes, rows }: Table): void {
  // Beside nothing but weights, "Name" is not that of a food or a medicine.
  const hasOnlyWeights = logTypes.every((logType) => logType === 'weight');
  const column = columns.person ?? (hasOnlyWeights ? columns.name : undefined);
  if (!column) return;

  const namesByKeyword = new Map<string, string>();
  for (const row of rows) {
    const name = getCell(row, column);
    const keyword = toKeyword(name);
    const isNewName = keyword !== '' && !namesByKeyword.has(keyword);
    if (isNewName && isDate(getCell(row, columns.date))) namesByKeyword.set(keyword, name);
  }
  const [first, second] = namesByKeyword.values();
  if (first && second) {
    throw new FileError(
      `This file has rows for more than one person, such as ${quoteCell(first)} and ${quoteCell(second)}. Export or keep only your own rows and try again.`,
    );
  }
}

/** Throws a FileError unless `table` is a single table about a single person. */
export function checkTable(table: Table): void {
  checkNoTableBelow(table);
  checkNoTableBeside(table);
  checkSinglePerson(table);
}
