import { z } from 'zod';
import { MAX_NAME_LENGTH, type NumberRange } from './limits';

export const calendarDateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);

export function buildRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}
