import { WATER_UNIT_NAMES } from '@weektide/core/format/quantityFormatter';
import type { DailyTargets } from '@weektide/core/plan/targets';
import { isInRange, NUTRIENT_G_RANGE, type NumberRange } from '@weektide/core/records/limits';
import type { WaterUnit } from '@weektide/core/records/profile';
import {
  formatFieldNumber,
  parseDecimal,
  parseWholeNumber,
  roundToDecimals,
} from '@weektide/core/units/decimal';
import { convertFromMl, convertToMl } from '@weektide/core/units/water';
import type { ColorName } from '@/design/theme';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';
import { usePreferences, useTargets } from '@/services/records/usePlan';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useDraft } from '../common/useDraft';

type TargetName = keyof DailyTargets;

interface FieldDefinition {
  name: TargetName;
  label: string;
  labelColor: ColorName;
  unit: string;
  /** In `unit`. */
  range: NumberRange;
  isFractional?: boolean;
}

interface TargetField extends FieldDefinition {
  text: string;
  /** In the unit of the record. Meaningless if there is an `error`. */
  value: number;
  error?: string;
}

interface TargetsForm {
  fields: TargetField[];
  /** Null while a field has an error. */
  targets: DailyTargets | null;
  isDirty: boolean;
  onChange: (edits: Partial<Record<TargetName, string>>) => void;
}

/** A ring needs a target above 0. */
const GRAMS = { unit: 'g', range: { ...NUTRIENT_G_RANGE, min: 1 } };

/** From one glass to about the record's limit of 10 liters, in round figures of each unit. */
const WATER_RANGES: Record<WaterUnit, NumberRange> = {
  ml: { min: 250, max: 10_000 },
  floz: { min: 8, max: 330 },
  cup: { min: 1, max: 40 },
};

function listFieldDefinitions(waterUnit: WaterUnit): FieldDefinition[] {
  const energy = { unit: 'kcal', range: { min: 500, max: 10_000 } };
  const volume = {
    unit: WATER_UNIT_NAMES[waterUnit],
    range: WATER_RANGES[waterUnit],
    isFractional: waterUnit === 'cup',
  };
  return [
    { name: 'kcal', label: 'Calories', labelColor: 'primary', ...energy },
    { name: 'proteinG', label: 'Protein', labelColor: 'protein', ...GRAMS },
    { name: 'carbsG', label: 'Carbs', labelColor: 'carbs', ...GRAMS },
    { name: 'fatG', label: 'Fat', labelColor: 'fat', ...GRAMS },
    { name: 'fiberG', label: 'Fiber', labelColor: 'textSecondary', ...GRAMS },
    { name: 'waterMl', label: 'Water', labelColor: 'primary', ...volume },
  ];
}

/** An untouched field keeps its stored value, so water does not drift through its unit. */
export function useTargetsForm(): TargetsForm {
  const { formatNumber } = useFormatter();
  const { decimalSeparator } = useLocale();
  const { waterUnit } = usePreferences();
  const storedTargets = useTargets(useToday());
  const [edits, onChange] = useDraft<Partial<Record<TargetName, string>>>(() => ({}));
  const isDirty = Object.keys(edits).length > 0;
  useDiscardGuard(isDirty, edits, 'targets');

  function buildStoredField(definition: FieldDefinition): TargetField {
    const value = storedTargets[definition.name];
    const amount = definition.name === 'waterMl' ? convertFromMl(value, waterUnit) : value;
    const roundedAmount = roundToDecimals(amount, definition.isFractional ? 2 : 0);
    return { ...definition, value, text: formatFieldNumber(roundedAmount, decimalSeparator) };
  }

  function buildEditedField(definition: FieldDefinition, text: string): TargetField {
    const { name, range, isFractional } = definition;
    const amount = (isFractional ? parseDecimal(text) : parseWholeNumber(text)) ?? NaN;
    const value = name === 'waterMl' ? convertToMl(amount, waterUnit) : amount;
    const error = isInRange(amount, range)
      ? undefined
      : `Enter ${formatNumber(range.min)} to ${formatNumber(range.max)}.`;
    return { ...definition, text, value, error };
  }

  const fields = listFieldDefinitions(waterUnit).map((definition) => {
    const text = edits[definition.name];
    return text === undefined ? buildStoredField(definition) : buildEditedField(definition, text);
  });
  const values = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
  const targets = fields.some(({ error }) => error) ? null : { ...storedTargets, ...values };
  return { fields, targets, isDirty, onChange };
}
