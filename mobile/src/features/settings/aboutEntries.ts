export interface AboutEntry {
  name: string;
  text: string;
  source?: { label: string; url: string };
}

export const FORMULAS: AboutEntry[] = [
  {
    name: 'Calories',
    text: 'The Mifflin–St Jeor equation estimates your resting energy. We multiply it by 1.3, 1.5 or 1.7 for activity, and subtract 500 kcal unless you are maintaining. The result is never under 1,200 kcal for women or 1,500 for men.',
    source: {
      label: 'Mifflin et al., Am J Clin Nutr, 1990',
      url: 'https://doi.org/10.1093/ajcn/51.2.241',
    },
  },
  {
    name: 'Protein',
    text: '1.2 g for each kg of your current weight. Counting weight only up to 120 kg is our own limit.',
    source: {
      label: 'Mozaffarian et al., Am J Clin Nutr, 2025',
      url: 'https://doi.org/10.1016/j.ajcnut.2025.04.023',
    },
  },
  {
    name: 'Fat, carbs and fiber',
    text: 'Fat is 30% of calories, within the adult range of 20 to 35%. Carbs are the calories left over. For fiber we use round figures: 25 g for women and 30 g for men.',
    source: { label: 'Dietary Reference Intakes, 2005', url: 'https://doi.org/10.17226/10490' },
  },
  {
    name: 'Water',
    text: 'A rule of thumb: 35 ml for each kg of your current weight, up to 120 kg. If your clinician gave you other figures, enter them under Daily targets.',
  },
  {
    name: 'Path to your goal',
    text: 'Our own illustration of losing 0.75% of your weight each week. It is not a prediction or a pace to keep.',
  },
  {
    name: 'Weight trend',
    text: 'A line fitted to your weigh-ins within 14 days of each date, in which nearer days count for more.',
  },
  {
    name: 'BMI',
    text: 'Weight in kg divided by the square of height in meters. The World Health Organization counts under 18.5 as underweight, so we accept no goal below that.',
  },
  {
    name: 'Medication level',
    text: 'An illustration, not a blood level. Each dose halves with the medicine’s approximate half-life: 165 hours for semaglutide, 120 for tirzepatide, 113 for dulaglutide, 39 for orforglipron and 13 for liraglutide.',
    source: { label: 'US medicine labels on DailyMed', url: 'https://dailymed.nlm.nih.gov' },
  },
  {
    name: 'Meals',
    text: 'Figures from a photo, label, barcode or description can be wrong, so you review each one before it is saved.',
  },
];

export const CREDITS: AboutEntry[] = [
  {
    name: 'USDA FoodData Central',
    text: 'Food data from the U.S. Department of Agriculture, including Standard Reference 28. Public domain.',
    source: { label: 'fdc.nal.usda.gov', url: 'https://fdc.nal.usda.gov' },
  },
  {
    name: 'Open Food Facts',
    text: 'Some packaged foods are © Open Food Facts contributors, under the Open Database License 1.0.',
    source: { label: 'openfoodfacts.org', url: 'https://world.openfoodfacts.org' },
  },
  {
    name: 'Type, icons and label reading',
    text: 'Manrope (SIL Open Font License), Lucide (ISC License) and PaddleOCR (Apache License 2.0).',
  },
  {
    name: 'Trademarks',
    text: 'Medicine names belong to their makers, who have no connection with Weektide.',
  },
];
