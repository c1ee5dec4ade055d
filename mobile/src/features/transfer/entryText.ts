import type { Formatter } from '@weektide/core/format/formatter';
import { getMedicationName } from '@weektide/core/medication/products';
import type { Preferences } from '@weektide/core/records/profile';
import { getSymptomName, SEVERITY_NAMES } from '@weektide/core/symptoms/symptoms';
import type { LogRecord } from '@weektide/core/transfer/importTypes';

export function formatEntryCount(count: number, formatter: Formatter): string {
  return `${formatter.formatNumber(count)} ${count === 1 ? 'entry' : 'entries'}`;
}

export function formatEntry(
  { type, payload }: LogRecord,
  formatter: Formatter,
  units: Preferences,
): string {
  switch (type) {
    case 'dose':
      return `${getMedicationName(payload)} ${formatter.formatDose(payload.doseMg)}`;
    case 'meal':
      return `${payload.name} · ${formatter.formatNumber(payload.kcal)} kcal`;
    case 'sideEffect':
      return `${getSymptomName(payload.symptom)} · ${SEVERITY_NAMES[payload.severity]}`;
    case 'water':
      return formatter.formatWater(payload.ml, units.waterUnit);
    case 'weight':
      return formatter.formatWeight(payload.kg, units.weightUnit);
  }
}
