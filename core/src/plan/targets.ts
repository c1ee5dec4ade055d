import { getYear, type CalendarDate } from '../calendar/calendarDate';
import type { Activity, Profile, Sex, Targets } from '../records/profile';

export const MINIMUM_AGE_YEARS = 18;
export const KCAL_FLOORS: Record<Sex, number> = { female: 1200, male: 1500 };
/** Weight above this value adds no protein or water: uncapped, 250 kg would mean 8,750 ml a day. */
export const WEIGHT_CAP_KG = 120;

const ACTIVITY_FACTORS: Record<Activity, number> = { low: 1.3, moderate: 1.5, high: 1.7 };
const FIBER_TARGETS_G: Record<Sex, number> = { female: 25, male: 30 };
const DEFICIT_KCAL = 500;
const PROTEIN_G_PER_KG = 1.2;
const WATER_ML_PER_KG = 35;
const FAT_ENERGY_FRACTION = 0.3;
const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

export type DailyTargets = Omit<Targets, 'computedAt' | 'isCustom'>;

export interface TargetCalculation {
  targets: DailyTargets;
  isKcalFloorApplied: boolean;
  isWeightCapApplied: boolean;
}

/** Mifflin–St Jeor equation: Mifflin et al., Am J Clin Nutr 1990;51(2):241–247. */
function calculateRestingKcal(profile: Profile, weightKg: number, today: CalendarDate): number {
  const ageYears = getYear(today) - profile.birthYear;
  const sexOffsetKcal = profile.sex === 'male' ? 5 : -161;
  return 10 * weightKg + 6.25 * profile.heightCm - 5 * ageYears + sexOffsetKcal;
}

export function calculateTargets(
  profile: Profile,
  currentWeightKg: number,
  today: CalendarDate,
): TargetCalculation {
  const maintenanceKcal =
    calculateRestingKcal(profile, currentWeightKg, today) * ACTIVITY_FACTORS[profile.activity];
  const formulaKcal = Math.round(maintenanceKcal - (profile.isMaintaining ? 0 : DEFICIT_KCAL));
  const kcal = Math.max(formulaKcal, KCAL_FLOORS[profile.sex]);
  const cappedWeightKg = Math.min(currentWeightKg, WEIGHT_CAP_KG);
  const proteinG = Math.round(cappedWeightKg * PROTEIN_G_PER_KG);
  const fatKcal = kcal * FAT_ENERGY_FRACTION;
  const carbsKcal = kcal - fatKcal - proteinG * KCAL_PER_GRAM.protein;

  return {
    targets: {
      kcal,
      proteinG,
      carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbs),
      fatG: Math.round(fatKcal / KCAL_PER_GRAM.fat),
      fiberG: FIBER_TARGETS_G[profile.sex],
      waterMl: Math.round(cappedWeightKg * WATER_ML_PER_KG),
    },
    isKcalFloorApplied: formulaKcal < kcal,
    isWeightCapApplied: currentWeightKg > WEIGHT_CAP_KG,
  };
}
