import Papa, { type Parser, type ParseResult } from 'papaparse';
import type { ProgressListener } from '../importTypes';

const CHUNK_LENGTH = 128 * 1024;

export interface CsvRow {
  cells: string[];
  /** The first line of the row, from 1. A quoted cell can span several. */
  line: number;
  lastLine: number;
  /** True if an unbalanced quotation mark has merged several lines into this row. */
  hasUnclosedQuote: boolean;
}

/** Returns the rows of `text` that are not blank. Its line endings must be line feeds. */
export function parseCsvRows(
  text: string,
  delimiter: string,
  onProgress?: ProgressListener,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let line = 1;

  async function appendChunk({ data, errors, meta }: ParseResult<string[]>): Promise<void> {
    const malformedIndexes = new Set(errors.map((error) => error.row));
    data.forEach((cells, index) => {
      const content = cells.join('');
      const lastLine = line + content.split('\n').length - 1;
      const hasUnclosedQuote = lastLine > line && malformedIndexes.has(index);
      if (content.trim() !== '') rows.push({ cells, line, lastLine, hasUnclosedQuote });
      line = lastLine + 1;
    });
    await onProgress?.(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk: (result: ParseResult<string[]>, parser: Parser) => {
        parser.pause();
        appendChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}
