import { DESCRIPTORS } from './descriptors';
import type { EverydayFood } from './recipe';
import { splitWords } from './tokens';

export interface NameIndex {
  /** Each name and alias, as normalized words joined by spaces. */
  foodsByPhrase: Map<string, EverydayFood>;
  /** Finds the most specific food that `words` name. Descriptors may be in any position. */
  findByWords: (words: string[]) => EverydayFood | undefined;
}

function joinNouns(words: string[]): string {
  return words.filter((word) => !DESCRIPTORS.has(word)).join(' ');
}

function includesAll(words: string[], subset: string[]): boolean {
  return subset.every((word) => words.includes(word));
}

export function buildNameIndex(foods: EverydayFood[]): NameIndex {
  const names = foods
    .flatMap((food) =>
      [food.name, ...food.aliases].map((name) => ({ food, words: splitWords(name) })),
    )
    .toSorted((first, second) => second.words.length - first.words.length);
  const foodsByPhrase = new Map(names.map(({ food, words }) => [words.join(' '), food]));

  const namesByNouns = new Map<string, typeof names>();
  for (const name of names) {
    const nouns = joinNouns(name.words);
    namesByNouns.set(nouns, [...(namesByNouns.get(nouns) ?? []), name]);
  }

  return {
    foodsByPhrase,
    findByWords(words) {
      // The match keeps the words nearest the noun: a baked sweet potato is no "baked potato".
      const phraseIndex = words.findIndex((_, index) =>
        foodsByPhrase.has(words.slice(index).join(' ')),
      );
      const requiredWords =
        phraseIndex < 0 ? [] : words.slice(phraseIndex).filter((word) => word !== 'plain');
      return namesByNouns
        .get(joinNouns(words))
        ?.find((name) => includesAll(words, name.words) && includesAll(name.words, requiredWords))
        ?.food;
    },
  };
}
