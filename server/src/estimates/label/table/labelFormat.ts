import type { TextBox } from '../ocr/ocrEngine';
import type { Amount } from './tokens';
import { normalizeText } from './vocabulary';

export interface LabelFormat {
  /** A US or Canadian panel: its first column is one serving, and carbohydrate includes fiber. */
  isNutritionFacts: boolean;
  hasKj: boolean;
  hasKcal: boolean;
}

const NUTRITION_FACTS_PATTERN =
  /facts|daily ?value|% ?dv|amount ?(?:per|\/) ?serv|per ?contain|calories ?from|valeur ?quotid/;

export function detectFormat(boxes: TextBox[], amounts: Amount[]): LabelFormat {
  const text = normalizeText(boxes.map((box) => box.text).join('\n'));
  return {
    isNutritionFacts: NUTRITION_FACTS_PATTERN.test(text),
    hasKj: text.includes('kj'),
    hasKcal: /kca|calories/.test(text) || amounts.some(({ unit }) => unit === 'kcal'),
  };
}
