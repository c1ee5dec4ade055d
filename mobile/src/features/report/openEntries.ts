import { getStrengthKey } from '@weektide/core/progress/dosePeriods';
import type { EntrySelection } from '@weektide/core/report/entrySelection';
import type { Report } from '@weektide/core/report/report';
import { router } from 'expo-router';

export function openEntries({ range, selectedStrength }: Report, selection: EntrySelection): void {
  const strengthKey = selectedStrength ? getStrengthKey(selectedStrength) : '';
  router.navigate({ pathname: '/report/entries', params: { ...range, ...selection, strengthKey } });
}
