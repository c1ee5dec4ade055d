import type { DoseForm, Drug, IntervalDays, Medication } from '../records/medication';

export interface Product {
  id: string;
  name: string;
  drug: Drug;
  form: DoseForm;
  intervalDays: IntervalDays;
  /** Ascending. */
  strengthsMg: number[];
}

const WEEKLY_INJECTION = { form: 'injection', intervalDays: 7 } as const;
const DAILY_INJECTION = { form: 'injection', intervalDays: 1 } as const;
const DAILY_TABLET = { form: 'tablet', intervalDays: 1 } as const;

/** Strengths are from published quotations of the 2026 US labels. */
// prettier-ignore
export const PRODUCTS: Product[] = [
  { id: 'wegovy', name: 'Wegovy', drug: 'semaglutide', ...WEEKLY_INJECTION, strengthsMg: [0.25, 0.5, 1, 1.7, 2.4, 7.2] },
  { id: 'ozempic', name: 'Ozempic', drug: 'semaglutide', ...WEEKLY_INJECTION, strengthsMg: [0.25, 0.5, 1, 2] },
  { id: 'mounjaro', name: 'Mounjaro', drug: 'tirzepatide', ...WEEKLY_INJECTION, strengthsMg: [2.5, 5, 7.5, 10, 12.5, 15] },
  { id: 'zepbound', name: 'Zepbound', drug: 'tirzepatide', ...WEEKLY_INJECTION, strengthsMg: [2.5, 5, 7.5, 10, 12.5, 15] },
  { id: 'trulicity', name: 'Trulicity', drug: 'dulaglutide', ...WEEKLY_INJECTION, strengthsMg: [0.75, 1.5, 3, 4.5] },
  { id: 'saxenda', name: 'Saxenda', drug: 'liraglutide', ...DAILY_INJECTION, strengthsMg: [0.6, 1.2, 1.8, 2.4, 3] },
  { id: 'victoza', name: 'Victoza', drug: 'liraglutide', ...DAILY_INJECTION, strengthsMg: [0.6, 1.2, 1.8] },
  { id: 'wegovy-tablets', name: 'Wegovy tablets', drug: 'semaglutide', ...DAILY_TABLET, strengthsMg: [1.5, 4, 9, 25] },
  { id: 'ozempic-tablets', name: 'Ozempic tablets', drug: 'semaglutide', ...DAILY_TABLET, strengthsMg: [1.5, 4, 9] },
  { id: 'rybelsus', name: 'Rybelsus', drug: 'semaglutide', ...DAILY_TABLET, strengthsMg: [1.5, 3, 4, 7, 9, 14] },
  { id: 'foundayo', name: 'Foundayo', drug: 'orforglipron', ...DAILY_TABLET, strengthsMg: [0.8, 2.5, 5.5, 9, 14.5, 17.2] },
];

/** The drugs that can be chosen as unbranded or compounded. */
export const UNBRANDED_DRUGS: Drug[] = ['semaglutide', 'tirzepatide', 'liraglutide', 'dulaglutide'];

export const DRUG_NAMES: Record<Drug, string> = {
  semaglutide: 'Semaglutide',
  tirzepatide: 'Tirzepatide',
  liraglutide: 'Liraglutide',
  dulaglutide: 'Dulaglutide',
  orforglipron: 'Orforglipron',
};

export function findProduct(productId: string | null): Product | undefined {
  return PRODUCTS.find((product) => product.id === productId);
}

/** Returns the brand name, or the drug's name if `productId` names no product. */
export function getMedicationName({
  productId,
  drug,
}: Pick<Medication, 'productId' | 'drug'>): string {
  return findProduct(productId)?.name ?? DRUG_NAMES[drug];
}

type DrugAndForm = Pick<Medication, 'drug' | 'form'>;

/** Amounts in mg are comparable only between medications for which this is true. */
export function hasSameDrugAndForm(first: DrugAndForm, second: DrugAndForm): boolean {
  return first.drug === second.drug && first.form === second.form;
}

/** Returns, for example, "Weekly injection". */
export function getRegimenName({
  form,
  intervalDays,
}: Pick<Product, 'form' | 'intervalDays'>): string {
  return `${intervalDays === 1 ? 'Daily' : 'Weekly'} ${form}`;
}
