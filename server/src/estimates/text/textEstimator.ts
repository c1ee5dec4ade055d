import type { MealItem } from '@weektide/core/records/food';
import { MAX_MEAL_ITEM_COUNT } from '@weektide/core/records/limits';
import type { BundledFoods } from '../../foods/bundled/bundledFoods';
import { buildNameQuery, findClosestName } from '../../foods/bundled/closestName';
import type { FoodEntry } from '../../foods/foodEntry';
import { buildEstimate } from '../buildEstimate';
import type { TextEstimator } from '../estimator';
import { resolveBreakdowns } from './breakdowns';
import { capitalizeText } from './capitalizeText';
import { joinFillings } from './compounds';
import { linkContents } from './contentLists';
import { dropFalseCounts } from './counts';
import { buildLexicon } from './lexicon';
import { matchMention, type FoodSources, type MatchedMention } from './matchMention';
import { buildMealItems } from './mealItems';
import { splitMentions } from './mentions';
import { resolveNegations } from './negations';
import { readTerms } from './readTerms';
import { resolveRegionalNames } from './regionalNames';
import { resolveRemarks } from './remarks';

type ImportedFoodSearch = (query: string) => Promise<FoodEntry[]>;

const MAX_TYPED_NAME_LENGTH = 60;
/** Per description. Further unknown foods are reported as unmatched. */
const MAX_CATALOG_SEARCH_COUNT = 8;

function createFoodSources(
  bundledFoods: BundledFoods,
  searchImportedFoods: ImportedFoodSearch,
): FoodSources {
  let searchCount = 0;
  return {
    everydayNames: bundledFoods.everydayNames,
    async findCatalogFood(name) {
      if (searchCount === MAX_CATALOG_SEARCH_COUNT) return undefined;
      searchCount++;
      return (
        bundledFoods.findConfidentMatch(name) ??
        findClosestName(name, await searchImportedFoods(buildNameQuery(name)))
      );
    },
  };
}

/** The user's own words name the meal, unless they are long or include food that was not counted. */
function getMealName(text: string, items: MealItem[], unmatched: string[]): string {
  const typedName = text
    .replace(/\s*\n\s*/g, ', ')
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim();
  if (typedName.length <= MAX_TYPED_NAME_LENGTH && unmatched.length === 0)
    return capitalizeText(typedName);
  return items.map(({ name }) => name).join(', ');
}

export function createTextEstimator(
  bundledFoods: BundledFoods,
  searchImportedFoods: ImportedFoodSearch,
): TextEstimator {
  const lexicon = buildLexicon(bundledFoods);
  const { everydayNames } = bundledFoods;
  const { foodsByPhrase } = everydayNames;

  return {
    async estimate(input, signal) {
      const text = input.text.trim();
      const terms = resolveNegations(resolveRegionalNames(readTerms(text, lexicon), foodsByPhrase));
      const linkedTerms = linkContents(text, dropFalseCounts(joinFillings(terms)));
      const mentions = splitMentions(linkedTerms, foodsByPhrase);
      if (mentions.length > MAX_MEAL_ITEM_COUNT) return null;

      const sources = createFoodSources(bundledFoods, searchImportedFoods);
      const matchedMentions: MatchedMention[] = [];
      // In sequence, so that one description holds at most one database connection.
      for (const mention of mentions) {
        signal.throwIfAborted();
        const result = await matchMention(text, mention.terms, sources);
        matchedMentions.push({ ...mention, ...result });
      }

      const resolvedMentions = resolveBreakdowns(
        text,
        resolveRemarks(text, matchedMentions),
        everydayNames,
      );
      const unmatched = resolvedMentions.flatMap((mention) => mention.unmatched);
      const items = buildMealItems(resolvedMentions, everydayNames).filter(
        ({ grams }) => grams !== 0,
      );
      return buildEstimate(getMealName(text, items, unmatched), items, unmatched);
    },
  };
}
