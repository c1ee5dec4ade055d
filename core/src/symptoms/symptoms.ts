import type { Severity, SideEffect } from '../records/dailyLogs';
import type { DoseForm } from '../records/medication';

const INJECTION_SYMPTOM = 'injection-site reaction';

export const COMMON_SYMPTOMS = [
  'nausea',
  'constipation',
  'fatigue',
  'heartburn',
  'headache',
  'vomiting',
  'diarrhea',
  'stomach pain',
  'bloating',
  'burping',
  'dizziness',
  INJECTION_SYMPTOM,
];

export function listCommonSymptoms(forms: DoseForm[]): string[] {
  return COMMON_SYMPTOMS.filter(
    (symptom) => forms.includes('injection') || symptom !== INJECTION_SYMPTOM,
  );
}

export const SEVERITY_NAMES: Record<Severity, string> = { 1: 'Mild', 2: 'Medium', 3: 'Strong' };

/** Returns the same key for spellings of `symptom` that differ only in case or spacing. */
export function getSymptomKey(symptom: string): string {
  return symptom.trim().replace(/\s+/g, ' ').toLowerCase();
}

export function getSymptomName(symptom: string): string {
  return symptom.charAt(0).toUpperCase() + symptom.slice(1);
}

export function getSideEffectId({ date, symptom }: Pick<SideEffect, 'date' | 'symptom'>): string {
  return `${date}:${getSymptomKey(symptom)}`;
}
