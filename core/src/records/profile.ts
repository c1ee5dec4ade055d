import { z } from 'zod';
import { buildRangeSchema, calendarDateSchema, instantSchema } from './fields';
import { HEIGHT_CM_RANGE, NUTRIENT_G_RANGE, WEIGHT_KG_RANGE } from './limits';

export const profileSchema = z
  .object({
    sex: z.enum(['female', 'male']),
    birthYear: z.int().min(1900).max(2200),
    heightCm: buildRangeSchema(HEIGHT_CM_RANGE),
    startDate: calendarDateSchema,
    startWeightKg: buildRangeSchema(WEIGHT_KG_RANGE),
    goalWeightKg: buildRangeSchema(WEIGHT_KG_RANGE),
    activity: z.enum(['low', 'moderate', 'high']),
    /** When true, targets have no calorie deficit. */
    isMaintaining: z.boolean().optional(),
  })
  .refine((profile) => profile.goalWeightKg < profile.startWeightKg, {
    error: 'goalWeightKg must be less than startWeightKg',
  });
export type Profile = z.infer<typeof profileSchema>;
export type Sex = Profile['sex'];
export type Activity = Profile['activity'];

export const preferencesSchema = z.object({
  weightUnit: z.enum(['kg', 'lb', 'st']),
  waterUnit: z.enum(['ml', 'floz', 'cup']),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type WeightUnit = Preferences['weightUnit'];
export type WaterUnit = Preferences['waterUnit'];

const targetGramsSchema = buildRangeSchema(NUTRIENT_G_RANGE).int();

/** The record's id is the date from which the targets apply. */
export const targetsSchema = z.object({
  kcal: z.int().min(1).max(10_000),
  proteinG: targetGramsSchema,
  carbsG: targetGramsSchema,
  fatG: targetGramsSchema,
  fiberG: targetGramsSchema,
  waterMl: z.int().min(1).max(10_000),
  computedAt: instantSchema,
  /** True when the user typed the figures. */
  isCustom: z.boolean().optional(),
});
export type Targets = z.infer<typeof targetsSchema>;
