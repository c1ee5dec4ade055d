import { z } from 'zod';
import { buildRangeSchema, calendarDateSchema, nameSchema } from './fields';
import { MAX_NOTE_LENGTH, WATER_ML_RANGE, WEIGHT_KG_RANGE } from './limits';

export const waterSchema = z.object({
  date: calendarDateSchema,
  ml: buildRangeSchema(WATER_ML_RANGE).int(),
});

export const weightSchema = z.object({
  date: calendarDateSchema,
  kg: buildRangeSchema(WEIGHT_KG_RANGE),
});
export type Weight = z.infer<typeof weightSchema>;

export const SEVERITIES = [1, 2, 3] as const;
export type Severity = (typeof SEVERITIES)[number];

export const sideEffectSchema = z.object({
  date: calendarDateSchema,
  symptom: nameSchema,
  severity: z.literal(SEVERITIES),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
});
export type SideEffect = z.infer<typeof sideEffectSchema>;
