import { parseDecimal } from '@weektide/core/units/decimal';
import { z } from 'zod';
import { cleanText } from './productText';

/** A number, also one written as text. Any other value is treated as absent. */
export const optionalNumberSchema = z
  .unknown()
  .transform((value) => {
    if (typeof value === 'string') return parseDecimal(value) ?? undefined;
    return typeof value === 'number' ? value : undefined;
  })
  .optional();

/** Cleaned text, also from a number. Any other value is treated as empty. */
export const textSchema = z
  .union([z.string().transform(cleanText), z.number().transform(String)])
  .default('')
  .catch('');
