import { unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate';
import { FileError } from './importErrors';
import { RECORDS_FILE_NAME } from './recordsFile';

export const MAX_IMPORT_BYTES = 20_000_000;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is larger than 20 MB. Export a shorter date range and try again.';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const TABLE_PATH = /\.(csv|tsv)$/i;
/** macOS metadata, and Withings' sensor streams, which are large and hold no logs. */
const EXCLUDED_PATH = /(^|\/)(\._|raw_)[^/]*$/;

export interface TextFile {
  /** Null unless the file came from a ZIP archive. */
  name: string | null;
  text: string;
}

function decodeFile(name: string | null, bytes: Uint8Array): TextFile {
  try {
    return { name, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch (cause) {
    throw new FileError(
      `${name ?? 'This file'} isn't a table that Weektide can read. If it is a spreadsheet, save it as “CSV UTF-8” and try again.`,
      { cause },
    );
  }
}

function unzipFiles(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(archive, { filter });
  } catch (cause) {
    throw new FileError(
      'This ZIP file is damaged or has a password. Unzip it and choose a CSV file from it.',
      { cause },
    );
  }
}

/** Returns the entries worth reading, without decompressing any. */
function selectEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipFiles(archive, (entry) => {
    entries.push(entry);
    return false;
  });

  const recordsEntry = entries.find(({ name }) => name.endsWith(RECORDS_FILE_NAME));
  if (recordsEntry && recordsEntry.originalSize <= MAX_IMPORT_BYTES) return [recordsEntry];
  return entries.filter(({ name }) => TABLE_PATH.test(name) && !EXCLUDED_PATH.test(name));
}

function unpackArchive(archive: Uint8Array): TextFile[] {
  const entries = selectEntries(archive);
  if (entries.length === 0) {
    throw new FileError(
      'This file has no CSV table in it. If it is an Excel or Numbers workbook, save the sheet as “CSV UTF-8” and try again.',
    );
  }
  if (entries.reduce((total, entry) => total + entry.originalSize, 0) > MAX_IMPORT_BYTES) {
    throw new FileError(
      'The tables in this ZIP file are larger than 20 MB. Unzip it and choose one CSV file at a time.',
    );
  }

  const paths = new Set(entries.map(({ name }) => name));
  const files = unzipFiles(archive, ({ name }) => paths.has(name));
  return Object.entries(files).map(([path, bytes]) =>
    decodeFile(path.slice(path.lastIndexOf('/') + 1), bytes),
  );
}

/** Returns the text of `bytes`, or of each importable file in it if it is a ZIP archive. */
export function unpackFile(bytes: Uint8Array): TextFile[] {
  if (bytes.length > MAX_IMPORT_BYTES) throw new FileError(FILE_TOO_LARGE_MESSAGE);
  if (bytes.length === 0) throw new FileError('This file is empty. Export it again.');

  const isArchive = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return isArchive ? unpackArchive(bytes) : [decodeFile(null, bytes)];
}
