const MAX_QUOTED_LENGTH = 40;

/** Stops the whole import. `message` is shown to the user. */
export class FileError extends Error {}

/** Skips one entry of a row, or the whole row. `message` is shown to the user. */
export class RowError extends Error {}

/** Returns the result of `read`. If it throws a RowError, appends to `skipReasons` and returns null. */
export function catchRowError<Result>(skipReasons: string[], read: () => Result): Result | null {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    skipReasons.push(error.message);
    return null;
  }
}

export function quoteCell(cell: string): string {
  return cell.length > MAX_QUOTED_LENGTH ? `“${cell.slice(0, MAX_QUOTED_LENGTH)}…”` : `“${cell}”`;
}
