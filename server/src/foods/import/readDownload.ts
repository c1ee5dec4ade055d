import { createReadStream } from 'node:fs';
import path from 'node:path';
import { pipeline, type Readable, type Transform } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { JSONParser, type ParsedElementInfo } from '@streamparser/json-node';
import splitLines from 'split2';
import yauzl from 'yauzl';
import { parseOpenFoodFactsRecord } from './openFoodFactsRecords';
import type { SourceFood } from './sourceFood';
import { parseBrandedRecord, parseSurveyRecord } from './usdaRecords';

/** Bounds memory if the input is not line-delimited. A product's line is about 30 kB. */
const MAX_LINE_LENGTH = 20_000_000;

/** Yields null for a malformed record. */
type SourceFoods = AsyncGenerator<SourceFood | null>;

/** Errors of both streams reach the reader. `Readable.compose` can leave a gunzip error uncaught. */
function pipeThrough(input: Readable, transform: Transform): Readable {
  return pipeline(input, transform, (error) => {
    if (error) transform.destroy(error);
  });
}

async function* readUsdaJson(input: Readable): SourceFoods {
  const elements: AsyncIterable<ParsedElementInfo> = pipeThrough(
    input,
    new JSONParser({ paths: ['$.SurveyFoods.*', '$.BrandedFoods.*'], keepStack: false }),
  );
  for await (const { value, stack } of elements) {
    yield stack.at(-1)?.key === 'SurveyFoods'
      ? parseSurveyRecord(value)
      : parseBrandedRecord(value);
  }
}

async function* readUsdaArchive(filePath: string): SourceFoods {
  const archive = await yauzl.openPromise(filePath);
  for await (const entry of archive.eachEntry()) {
    if (/\.json$/i.test(entry.fileName) && !entry.fileName.startsWith('__MACOSX/')) {
      yield* readUsdaJson(await archive.openReadStreamPromise(entry));
    }
  }
}

function parseOpenFoodFactsLine(line: string): SourceFood | null {
  try {
    return parseOpenFoodFactsRecord(JSON.parse(line));
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

async function* readOpenFoodFactsLines(input: Readable): SourceFoods {
  const lines: AsyncIterable<string> = pipeThrough(
    input,
    splitLines({ maxLength: MAX_LINE_LENGTH }),
  );
  for await (const line of lines) {
    const trimmedLine = line.trim();
    if (trimmedLine) yield parseOpenFoodFactsLine(trimmedLine);
  }
}

/** Streams the records of a USDA or Open Food Facts download, compressed or extracted. */
export function readDownload(filePath: string): SourceFoods {
  switch (path.extname(filePath).toLowerCase()) {
    case '.zip':
      return readUsdaArchive(filePath);
    case '.json':
      return readUsdaJson(createReadStream(filePath));
    case '.gz':
      return readOpenFoodFactsLines(pipeThrough(createReadStream(filePath), createGunzip()));
    case '.jsonl':
      return readOpenFoodFactsLines(createReadStream(filePath));
    default:
      throw new Error(
        'the file name must end in .zip or .json (USDA), or .jsonl.gz or .jsonl (Open Food Facts)',
      );
  }
}
