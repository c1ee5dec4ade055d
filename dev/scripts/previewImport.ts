import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import {
  DATE_ORDERS,
  WEIGHT_NOTATIONS,
  type ImportAnswers,
} from '@weektide/core/transfer/importTypes';
import { formatQuestion } from '@weektide/core/transfer/questions';
import { readImport } from '@weektide/core/transfer/readImport';
import { MAX_IMPORT_BYTES } from '@weektide/core/transfer/unpackFile';

interface AnswerOption<Choice extends string = string> {
  flag: string;
  choices: readonly Choice[];
}

const ANSWER_OPTIONS = {
  weightUnit: { flag: '--weight-unit', choices: WEIGHT_NOTATIONS },
  dateOrder: { flag: '--date-order', choices: DATE_ORDERS },
};

function formatOption({ flag, choices }: AnswerOption): string {
  return `${flag} ${choices.join('|')}`;
}

function parseChoice<Choice extends string>(
  value: string | undefined,
  { flag, choices }: AnswerOption<Choice>,
): Choice | undefined {
  const choice = choices.find((candidate) => candidate === value);
  if (choice === value) return choice;
  throw new Error(`${flag} must be one of ${choices.join(', ')}; received ${value}`);
}

function parseArguments(): { filePath: string; answers: ImportAnswers } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'weight-unit': { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    const options = Object.values(ANSWER_OPTIONS).map((option) => `[${formatOption(option)}]`);
    throw new Error(`Usage: npm run import:preview -- FILE ${options.join(' ')}`);
  }
  return {
    // npm runs scripts in the repository root, and puts the caller's directory in INIT_CWD.
    filePath: path.resolve(process.env.INIT_CWD ?? '', filePath),
    answers: {
      weightUnit: parseChoice(values['weight-unit'], ANSWER_OPTIONS.weightUnit),
      dateOrder: parseChoice(values['date-order'], ANSWER_OPTIONS.dateOrder),
    },
  };
}

async function previewImport(): Promise<void> {
  const { filePath, answers } = parseArguments();
  // `end` is inclusive, so this reads one byte past the limit: enough to refuse a larger file.
  const bytes = await buffer(createReadStream(filePath, { end: MAX_IMPORT_BYTES }));
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: process.env.TZ || undefined,
  }).resolvedOptions();
  const result = await readImport(bytes, { now: new Date(), timeZone, answers });

  if (result.status === 'refused') throw new Error(result.message);
  if (result.status === 'question') {
    const option = formatOption(ANSWER_OPTIONS[result.question.key]);
    throw new Error(`${formatQuestion(result.question)} Answer with ${option}.`);
  }

  const { records, skippedRows } = result;
  const lines = records.map(({ type, payload }) => JSON.stringify({ type, payload }));
  if (lines.length > 0) console.log(lines.join('\n'));
  for (const { location, reason } of skippedRows) console.error(`${location} skipped: ${reason}`);
  console.error(`Records: ${records.length}. Skipped: ${skippedRows.length}.`);
}

previewImport().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
