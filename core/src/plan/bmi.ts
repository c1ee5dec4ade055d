/** The World Health Organization classifies a BMI below this value as underweight. */
export const MINIMUM_GOAL_BMI = 18.5;

export function calculateBmi(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}
