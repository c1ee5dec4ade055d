import type { Preferences } from '@weektide/core/records/profile';
import { usePreferences } from '@/services/records/usePlan';
import { useSaveChanges } from './useSaveChanges';

export function useSetUnits(): (units: Partial<Preferences>) => void {
  const preferences = usePreferences();
  const saveChanges = useSaveChanges();
  return (units) =>
    saveChanges([
      { type: 'preferences', id: 'preferences', payload: { ...preferences, ...units } },
    ]);
}
