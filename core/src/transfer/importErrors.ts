const MAX_QUOTED_LENGTH = 40;

/** Stops the whole import. `message` is shown to the user. */
export class FileError extends Error {}

/** Skips one entry of a row, or the whole row. `message` is shown to the user. */
export class RowError extends Error {}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}
