import { isBlendable, isBlendedDrink } from './blendedDrinks';
import { isContainerDish } from './dishWords';
import type { Term } from './terms';

/** A list in brackets, or after a colon up to the end of its line or sentence. */
const LIST_PATTERN = /^ *(?:\([^)]*|:.*?(?=[;\n]|\. \p{Lu}|$))/u;

/** Returns the offset at which "with banana, milk and toast" stops listing a drink's contents. */
function findBlendEnd(laterTerms: Term[]): number {
  const [first] = laterTerms;
  if (first?.phrase !== 'with' && first?.kind !== 'food') return 0;
  let end = 0;
  for (const term of laterTerms) {
    if (term.kind === 'food' && !isBlendable(term.phrase)) return end;
    if (term.kind === 'verb') return term.start;
    if (term.kind !== 'link') continue;
    // A second "with" makes the food before it another dish: "… and yogurt with honey".
    if (term.link === 'with' && end > 0) return end;
    if (term.link === 'then' || /[;.\n]/.test(term.phrase)) return term.start;
    end = term.start;
  }
  return Infinity;
}

/** Returns the offset at which the list of the contents of `dish` ends, or 0 if none follows it. */
function findListEnd(text: string, dish: Term, laterTerms: Term[]): number {
  if (dish.kind !== 'food') return 0;
  const isBlended = isBlendedDrink(dish);
  if (dish.food.ingredients.length === 0 && !isContainerDish(dish.phrase) && !isBlended) return 0;
  const listEnd = dish.end + (LIST_PATTERN.exec(text.slice(dish.end))?.[0].length ?? 0);
  if (isBlended && listEnd === dish.end) return findBlendEnd(laterTerms);
  // "Chili: 200 g, rice: 100 g" states the dish's weight, not its contents.
  const first = laterTerms.find(({ kind }) => ['food', 'link', 'verb'].includes(kind));
  return first?.kind === 'food' && first.end <= listEnd ? listEnd : 0;
}

/** Puts a `contents` link before each food listed in "omelet (3 eggs, ham)" or "wrap: tuna, corn". */
export function linkContents(text: string, terms: Term[]): Term[] {
  const linkedTerms: Term[] = [];
  let listEnd = 0;
  for (const [index, term] of terms.entries()) {
    if (term.kind === 'link' && term.link === 'then') listEnd = 0;
    if (term.start < listEnd) {
      linkedTerms.push(term.kind === 'link' ? { ...term, link: 'contents' } : term);
      continue;
    }
    linkedTerms.push(term);
    listEnd = findListEnd(text, term, terms.slice(index + 1));
    if (listEnd > 0) linkedTerms.push({ ...term, phrase: '', kind: 'link', link: 'contents' });
  }
  return linkedTerms;
}
