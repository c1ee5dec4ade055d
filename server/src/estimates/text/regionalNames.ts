import type { EverydayFood } from '../../foods/bundled/recipe';
import type { Term } from './terms';

/** Names whose meaning differs by country. The first rule whose `context` occurs applies. */
const RULES = [
  {
    phrase: 'chip',
    context: /salsa|guacamole|queso|taco|burrito|enchilada/,
    meaning: 'tortilla chip',
  },
  { phrase: 'chip', context: /sandwich|sub|wrap|bag|packet|handful|dip/, meaning: 'potato chip' },
  {
    phrase: 'chip',
    context:
      /steak|fish|cod|chicken|schnitzel|burger|sausage|egg|pie|gammon|scampi|bean|\bpea\b|gravy|curry|kebab/,
    meaning: 'french fry',
  },
  {
    phrase: 'biscuit',
    context: /gravy|egg|sausage|bacon|chicken|butter|jelly|honey|grit/,
    meaning: 'buttermilk biscuit',
  },
  {
    phrase: 'bean',
    context: /toast|jacket|sausage|bacon|chip|fish finger|mash/,
    meaning: 'baked bean',
  },
  {
    phrase: 'tomato sauce',
    context: /snag|sausage roll|pie|chip|burger|hot dog/,
    meaning: 'ketchup',
  },
  {
    phrase: 'squash',
    context: /(glass|pint|ml|bottle|drank|diet|sugar free|(added|no|zero) sugar) squash/,
    meaning: 'fruit squash',
  },
];

/** Reads "chips" as fries beside steak and as tortilla chips beside salsa. */
export function resolveRegionalNames(
  terms: Term[],
  foodsByPhrase: Map<string, EverydayFood>,
): Term[] {
  const description = terms.map(({ phrase }) => phrase).join(' ');
  return terms.map((term) => {
    const rule = RULES.find(
      ({ phrase, context }) => phrase === term.phrase && context.test(description),
    );
    const food = rule && foodsByPhrase.get(rule.meaning);
    return food && term.kind === 'food' ? { ...term, phrase: rule.meaning, food } : term;
  });
}
