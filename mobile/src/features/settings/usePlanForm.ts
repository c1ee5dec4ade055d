import { useState } from 'react';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';
import { buildHeightText, buildWeightText } from '../plan/measurementText';
import { parseProfileDraft, type ParsedProfile, type ProfileDraft } from '../plan/profileDraft';
import { useDiscardGuard } from '../common/useDiscardGuard';
import type { DraftProps } from '../common/useDraft';
import { useStoredPlan } from './useStoredPlan';

/** The fields that the user changed. The others show, and save, their stored values. */
type Edits = Partial<ProfileDraft>;

interface PlanForm extends DraftProps<ProfileDraft> {
  /** Null while there is an error. */
  editedPlan: ParsedProfile | null;
}

function isUnitField(name: string): boolean {
  return name === 'weightUnit' || name === 'heightUnit';
}

/** A unit change converts the text of every measurement, which does not count as editing it. */
function mergeEdits(edits: Edits, fields: Edits): Edits {
  if (!Object.keys(fields).some(isUnitField)) return { ...edits, ...fields };
  const entries = Object.entries(fields).filter(([name]) => isUnitField(name) || name in edits);
  return { ...edits, ...Object.fromEntries(entries) };
}

/** A field shows a rounded value, so parsing an untouched one would move the stored measurement. */
function restoreUneditedMeasurements(
  parsed: ParsedProfile,
  stored: ParsedProfile,
  edits: Edits,
): ParsedProfile {
  const getSource = (name: keyof Edits): ParsedProfile => (name in edits ? parsed : stored);
  return {
    currentWeightKg: getSource('currentWeight').currentWeightKg,
    profile: {
      ...parsed.profile,
      heightCm: getSource('height').profile.heightCm,
      startWeightKg: getSource('startWeight').profile.startWeightKg,
      goalWeightKg: getSource('goalWeight').profile.goalWeightKg,
    },
  };
}

export function usePlanForm(): PlanForm {
  const { decimalSeparator } = useLocale();
  const formatter = useFormatter();
  const today = useToday();
  const preferences = usePreferences();
  const storedPlan = useStoredPlan();
  const [edits, setEdits] = useState<Edits>({});
  useDiscardGuard(!Object.keys(edits).every(isUnitField), edits, 'profile');

  const { profile, currentWeightKg } = storedPlan;
  const weightUnit = edits.weightUnit ?? preferences.weightUnit;
  const heightUnit = edits.heightUnit ?? (preferences.weightUnit === 'kg' ? 'cm' : 'ft');
  const draft: ProfileDraft = {
    sex: profile.sex,
    birthYear: String(profile.birthYear),
    heightUnit,
    height: buildHeightText(profile.heightCm, heightUnit, decimalSeparator),
    weightUnit,
    currentWeight: buildWeightText(currentWeightKg, weightUnit, decimalSeparator),
    goalWeight: buildWeightText(profile.goalWeightKg, weightUnit, decimalSeparator),
    hasEarlierStart: true,
    startDate: profile.startDate,
    startWeight: buildWeightText(profile.startWeightKg, weightUnit, decimalSeparator),
    activity: profile.activity,
    ...edits,
  };
  const { errors, result } = parseProfileDraft(draft, today, formatter);

  return {
    draft,
    errors,
    editedPlan: result && restoreUneditedMeasurements(result, storedPlan, edits),
    onChange: (fields) => setEdits((previous) => mergeEdits(previous, fields)),
  };
}
