import { PRODUCTS } from '../../medication/products';
import { DOSE_MG_RANGE } from '../../records/limits';
import type { DoseForm, InjectionSite, Medication } from '../../records/medication';
import { foldText } from '../cells/text';
import { quoteCell, RowError } from '../importErrors';
import { readQuantity, requireInRange, type QuantityRule } from './readQuantity';

const DOSE: QuantityRule = { label: 'Dose', units: ['mg'], range: DOSE_MG_RANGE };
/** Matches "2.5 mg" and a pen's "2.5 mg/0.5 mL", but not a vial's concentration, "10 mg/mL". */
const DOSE_AMOUNT = /[\d.,]{1,20} ?(?:mg|milligrams?)\b(?! ?\/ ?[1-9]? ?ml)/g;
const TABLET_WORD = /\b(tablet|pill|oral)/;
const INJECTION_WORD = /\b(inject|arm|thigh|leg|stomach|abdom|belly)/;

const BODY_AREAS = [
  { pattern: /\barm/, left: 'armL', right: 'armR' },
  { pattern: /\b(thigh|leg)/, left: 'thighL', right: 'thighR' },
  { pattern: /\b(stomach|abdom|belly)/, left: 'abdL', right: 'abdR' },
] as const;

/** Returns null for a site that is none of our six, such as "Stomach - Upper Mid". */
export function parseSite(cell: string): InjectionSite | null {
  const text = foldText(cell).replaceAll('_', ' ');
  const area = BODY_AREAS.find(({ pattern }) => pattern.test(text));
  const isLeft = /\b(left|l)\b/.test(text);
  const isRight = /\b(right|r)\b/.test(text);
  if (!area || isLeft === isRight) return null;
  return isLeft ? area.left : area.right;
}

function findStatedForm(text: string): DoseForm | undefined {
  if (TABLET_WORD.test(text)) return 'tablet';
  return INJECTION_WORD.test(text) ? 'injection' : undefined;
}

function readDoseMg(description: string): number {
  const amounts = foldText(description).match(DOSE_AMOUNT) ?? [];
  const [doseMg, ...otherDosesMg] = new Set(
    amounts.map((amount) => readQuantity(amount, DOSE).value),
  );
  if (doseMg === undefined) throw new RowError(`${quoteCell(description)} has no dose in mg.`);
  if (otherDosesMg.length > 0) {
    throw new RowError(`${quoteCell(description)} has more than one amount in mg.`);
  }
  return requireInRange(doseMg, DOSE);
}

/**
 * Reads text such as "Zepbound® 5.0 mg", in `name`, in `amount` or split between them. `formHint` is
 * other text of the row that can tell a tablet from an injection, since some brands are sold as both.
 */
export function readMedication(name: string, amount: string, formHint: string): Medication {
  const description = `${name} ${amount}`.trim();
  const text = foldText(description);
  const brandProducts = PRODUCTS.filter(({ id }) => text.includes(id.replace('-tablets', '')));
  const drugProduct = brandProducts[0] ?? PRODUCTS.find(({ drug }) => text.includes(drug));
  if (!drugProduct) {
    throw new RowError(
      name === ''
        ? 'This row names no medicine that Weektide tracks. Add the name in a “Medication” column.'
        : `${quoteCell(description)} isn't a medicine that Weektide tracks.`,
    );
  }

  const doseMg = readDoseMg(description);
  const statedForm = findStatedForm(`${text} ${foldText(formHint)}`);
  const product =
    brandProducts.find(({ form }) => form === statedForm) ??
    brandProducts.find(({ strengthsMg }) => strengthsMg.includes(doseMg)) ??
    brandProducts[0];
  const form = statedForm ?? (product ?? drugProduct).form;
  return { drug: drugProduct.drug, form, productId: product?.id ?? null, doseMg };
}
