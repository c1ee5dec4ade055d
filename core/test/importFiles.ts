import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { readImport } from '../src/transfer/readImport';

export const NOW = new Date('2027-01-08T17:00:00Z');

/** The samples hold invented values in the layouts of other apps' exports. */
export function readSample(fileName) {
  return readFileSync(new URL(`imports/${fileName}`, import.meta.url), 'utf8');
}

export function buildZip(textsByPath) {
  const files = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(files));
}

/** `content` is text or bytes. `weightUnit` and `dateOrder` in `options` are the user's answers. */
export function importFile(
  content,
  { timeZone = 'America/New_York', onProgress, ...answers } = {},
) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return readImport(bytes, { now: NOW, timeZone, answers, onProgress });
}

export async function importPayloads(content, options) {
  const result = await importFile(content, options);
  if (result.status !== 'ready')
    throw new Error(`Expected records, received ${JSON.stringify(result)}`);
  return result.records.map((record) => record.payload);
}
