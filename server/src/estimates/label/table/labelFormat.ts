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
  /daily ?value|% ?dv|amount ?(?:per|\/) ?serv|per ?contain|calories ?from|valeur ?quotid/;

export function detectFormat(boxes: TextBox[], amounts: Amount[]): LabelFormat {
  const text = normalizeText(boxes.map((box) => box.text).join('\n'));
  // Tables per 100 g use the title too, but they name the first row "Energy", not "Calories".
  const hasPanelTitle =
    text.includes('facts') && (text.includes('alories') || !text.includes('energ'));
  return {
    isNutritionFacts: hasPanelTitle || NUTRITION_FACTS_PATTERN.test(text),
    hasKj: text.includes('kj'),
    hasKcal: /kca|calories/.test(text) || amounts.some(({ unit }) => unit === 'kcal'),
  };
}
