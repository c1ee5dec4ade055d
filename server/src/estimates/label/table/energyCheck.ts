export interface Composition {
  proteinG: number;
  carbsG: number;
  fatG: number;
  fiberG?: number;
  polyolsG?: number;
}

function calculateAtwaterKcal({ proteinG, carbsG, fatG }: Composition): number {
  return 4 * proteinG + 4 * carbsG + 9 * fatG;
}

/** Covers the rounding that labelling rules allow. */
function getToleranceKcal(kcal: number): number {
  return Math.max(10, 0.12 * kcal);
}

/**
 * Returns how far `kcal` lies outside the energy that `composition` can hold. The Americas count
 * fiber inside carbohydrate and may give it 0 kcal/g; Europe lists it apart, at 2 kcal/g.
 */
function calculateEnergyErrorKcal(kcal: number, composition: Composition): number {
  const { carbsG, fiberG = 0, polyolsG = 0 } = composition;
  const atwaterKcal = calculateAtwaterKcal(composition);
  const minKcal = atwaterKcal - 4 * Math.min(carbsG, fiberG + polyolsG);
  const maxKcal = atwaterKcal + 2 * fiberG;
  return Math.max(0, minKcal - kcal, kcal - maxKcal);
}

export function matchesEnergy(kcal: number, composition: Composition): boolean {
  return calculateEnergyErrorKcal(kcal, composition) <= getToleranceKcal(kcal);
}

/** The stricter check for a reading that differs from the recognized text. */
export function matchesEnergyClosely(kcal: number, composition: Composition): boolean {
  return calculateEnergyErrorKcal(kcal, composition) <= Math.max(2, 0.03 * kcal);
}

/** Returns the most fiber that `kcal` leaves room for, if carbohydrate excludes fiber. */
export function calculateMaxFiberG(kcal: number, composition: Composition): number {
  return (kcal + getToleranceKcal(kcal) - calculateAtwaterKcal(composition)) / 2;
}
