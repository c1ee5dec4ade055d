import type { LibraryItem, MealSlot } from '@weektide/core/records/food';

// prettier-ignore
export const DEMO_FOODS: Record<MealSlot, LibraryItem[]> = {
  breakfast: [
    { name: 'Greek yogurt and berries', kcal: 230, proteinG: 21, carbsG: 26, fatG: 5, fiberG: 4 },
    { name: 'Two eggs on toast', kcal: 320, proteinG: 18, carbsG: 24, fatG: 17, fiberG: 3 },
    { name: 'Overnight oats', kcal: 350, proteinG: 19, carbsG: 48, fatG: 9, fiberG: 8 },
  ],
  lunch: [
    { name: 'Chicken, rice and broccoli', kcal: 450, proteinG: 43, carbsG: 50, fatG: 8, fiberG: 4 },
    { name: 'Tuna salad wrap', kcal: 480, proteinG: 32, carbsG: 41, fatG: 21, fiberG: 6 },
    { name: 'Lentil soup with bread', kcal: 470, proteinG: 24, carbsG: 72, fatG: 9, fiberG: 15 },
  ],
  dinner: [
    { name: 'Salmon and potatoes', kcal: 620, proteinG: 39, carbsG: 48, fatG: 30, fiberG: 6 },
    { name: 'Turkey chili', kcal: 560, proteinG: 44, carbsG: 52, fatG: 19, fiberG: 13 },
    { name: 'Tofu stir-fry', kcal: 590, proteinG: 28, carbsG: 66, fatG: 24, fiberG: 8 },
  ],
  snack: [
    { name: 'Protein shake', kcal: 160, proteinG: 30, carbsG: 4, fatG: 3, fiberG: 1 },
    { name: 'Apple and cheddar', kcal: 280, proteinG: 12, carbsG: 25, fatG: 15, fiberG: 4 },
  ],
};
