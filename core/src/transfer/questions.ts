import { quoteCell } from './importErrors';
import type { ImportQuestion } from './importTypes';

/** Stops the import until the user has answered `question`. */
export class AmbiguityError extends Error {
  constructor(readonly question: ImportQuestion) {
    super(`answers.${question.key} is required to read ${question.example}`);
  }
}

export function formatQuestion({ key, example }: ImportQuestion): string {
  return key === 'weightUnit'
    ? `Which unit is the weight ${quoteCell(example)} in?`
    : `Which comes first in the date ${quoteCell(example)}, the month or the day?`;
}
