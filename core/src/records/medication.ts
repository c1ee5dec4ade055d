import { z } from 'zod';
import { buildRangeSchema, calendarDateSchema, instantSchema, nameSchema } from './fields';
import { DOSE_MG_RANGE, type NumberRange } from './limits';

const DRUGS = ['semaglutide', 'tirzepatide', 'liraglutide', 'dulaglutide', 'orforglipron'] as const;
export type Drug = (typeof DRUGS)[number];

const DOSE_FORMS = ['injection', 'tablet'] as const;
export type DoseForm = (typeof DOSE_FORMS)[number];

/** In rotation order. */
export const INJECTION_SITES = ['armL', 'armR', 'thighL', 'thighR', 'abdL', 'abdR'] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

const medicationSchema = z.object({
  drug: z.enum(DRUGS),
  form: z.enum(DOSE_FORMS),
  /** Null for an unbranded or compounded medicine. */
  productId: nameSchema.nullable(),
  doseMg: buildRangeSchema(DOSE_MG_RANGE),
});
export type Medication = z.infer<typeof medicationSchema>;

export const medicationPlanSchema = medicationSchema.extend({
  intervalDays: z.literal([1, 7]),
  /** The dose reported in onboarding, which has no dose record. Null on every other plan. */
  lastDoseAt: instantSchema.nullable(),
  /** The time zone in which `lastDoseAt` was entered, so that travel does not change its date. */
  lastDoseTimeZone: nameSchema.optional(),
  activeFrom: calendarDateSchema,
});
export type MedicationPlan = z.infer<typeof medicationPlanSchema>;
export type IntervalDays = MedicationPlan['intervalDays'];

export const doseSchema = medicationSchema.extend({
  takenAt: instantSchema,
  date: calendarDateSchema,
  timeZone: nameSchema,
  site: z.enum(INJECTION_SITES).nullable(),
});
export type Dose = z.infer<typeof doseSchema>;

export const doseScheduleSchema = z.object({
  isPaused: z.boolean(),
  nextDoseDate: calendarDateSchema.nullable(),
  nextDoseDateSetAt: instantSchema.nullish(),
});
export type DoseSchedule = z.infer<typeof doseScheduleSchema>;

export const SUPPLY_DOSE_COUNT_RANGE: NumberRange = { min: 0, max: 1000 };

export const supplySchema = z.object({
  doseCount: buildRangeSchema(SUPPLY_DOSE_COUNT_RANGE).int(),
  countedAt: instantSchema,
  discardDate: calendarDateSchema.nullable(),
});
export type Supply = z.infer<typeof supplySchema>;
