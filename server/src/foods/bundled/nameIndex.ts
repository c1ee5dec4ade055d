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
    findByWords: (words) =>
      foodsByPhrase.get(words.join(' ')) ??
      namesByNouns
        .get(joinNouns(words))
        ?.find((name) => name.words.every((word) => words.includes(word)))?.food,
  };
}
