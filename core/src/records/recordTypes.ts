import type { z } from 'zod';
import { sideEffectSchema, waterSchema, weightSchema } from './dailyLogs';
import { libraryItemSchema, mealSchema } from './food';
import { doseScheduleSchema, doseSchema, medicationPlanSchema, supplySchema } from './medication';
import { preferencesSchema, profileSchema, targetsSchema } from './profile';
import { reminderSchema } from './reminder';

/**
 * Callers validate with these schemas and then store the original payload, not the parsed one, so
 * that fields added by a newer app survive.
 */
export const PAYLOAD_SCHEMAS = {
  dose: doseSchema,
  doseSchedule: doseScheduleSchema,
  libraryItem: libraryItemSchema,
  meal: mealSchema,
  medicationPlan: medicationPlanSchema,
  preferences: preferencesSchema,
  profile: profileSchema,
  reminder: reminderSchema,
  sideEffect: sideEffectSchema,
  supply: supplySchema,
  targets: targetsSchema,
  water: waterSchema,
  weight: weightSchema,
};

export type RecordType = keyof typeof PAYLOAD_SCHEMAS;
export type Payload<Type extends RecordType> = z.infer<(typeof PAYLOAD_SCHEMAS)[Type]>;

/** Types with one record per user, whose id is the name of the type. */
export type SingletonType = 'profile' | 'preferences' | 'doseSchedule' | 'supply';

/** The types that count toward the streak and need an entitlement to write. */
export const LOG_TYPES = ['water', 'meal', 'weight', 'sideEffect', 'dose'] as const;
export type LogType = (typeof LOG_TYPES)[number];

export interface StoredRecord<Type extends RecordType> {
  id: string;
  payload: Payload<Type>;
}

/** A null payload deletes the record. */
export type RecordChange = {
  [Type in RecordType]: { type: Type; id: string; payload: Payload<Type> | null };
}[RecordType];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(PAYLOAD_SCHEMAS, type);
}

export function isLogType(type: string): type is LogType {
  return LOG_TYPES.some((logType) => logType === type);
}
