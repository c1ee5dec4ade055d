import { MAX_NAME_LENGTH } from '@weektide/core/records/limits';
import { splitWords } from '../searchTerms';

export const DEFAULT_SERVING_LABEL = '1 serving';

/** Matches "30 g" or "240 ml". The first group is the number. */
export const METRIC_AMOUNT_PATTERN = /(\d*[.,]?\d+) ?(?:g|gr|grm|grams?|ml|mlt)\b/i;

/** Fits `text` to a name field, without the NUL and lone surrogates that PostgreSQL rejects. */
export function cleanText(text: string): string {
  return text
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim();
}

/** Converts text written wholly in capitals to title case, and leaves other text as it is. */
function convertCapitals(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text
    .toLowerCase()
    .replace(/(?<![\p{L}\p{M}\d'’])\p{L}/gu, (letter) => letter.toUpperCase());
}

function containsWords(text: string, phrase: string): boolean {
  const words = splitWords(text);
  return splitWords(phrase).every((word) => words.includes(word));
}

/** Drops USDA's repeated flavor ("MINT BARS, MINT") and appends `brand` if the name lacks it. */
export function formatProductName(description: string, brand: string): string {
  const [, leadingText = '', lastPart = ''] = /^(.+), (.+)$/.exec(description) ?? [];
  const isRepeated = lastPart !== '' && containsWords(leadingText, lastPart);
  const name = convertCapitals(isRepeated ? leadingText : description);
  if (containsWords(name, brand)) return name;
  return name ? `${name} (${convertCapitals(brand)})` : convertCapitals(brand);
}

/** Returns the household measure in text such as "1 BAR (50 g)", "14 g (1 Tbsp)" or "8 OZA". */
export function formatServingLabel(servingText: string): string {
  const measure = servingText
    .toLowerCase()
    .split(/[()|]/)
    .map((part) => part.trim())
    .find((part) => /^\d.*\p{L}/u.test(part) && !METRIC_AMOUNT_PATTERN.test(part));
  return measure?.replace(/\bonz\b/, 'oz').replace(/\boza\b/, 'fl oz') ?? DEFAULT_SERVING_LABEL;
}
