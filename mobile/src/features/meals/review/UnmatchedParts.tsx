import type { EditableItem } from '@weektide/core/nutrition/mealItems';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { FoodPicker } from '../search/FoodPicker';
import { addItem, canAddItem } from './draftItems';
import type { MealDraftProps } from './mealDraft';

/** Names each part of the description that the totals leave out. */
export function UnmatchedParts({ draft, onChange }: MealDraftProps): ReactElement {
  const [searchedPart, setSearchedPart] = useState<string | null>(null);

  function matchPart(item: EditableItem): void {
    setSearchedPart(null);
    onChange({
      ...addItem(draft, item),
      unmatchedParts: draft.unmatchedParts.filter((part) => part !== searchedPart),
    });
  }

  return (
    <>
      {draft.unmatchedParts.map((part, index) => {
        const action = { label: 'Search for it', onPress: () => setSearchedPart(part) };
        return (
          <Banner
            key={index}
            tone="warning"
            message={`We couldn't match “${part}”, so it isn't in the totals.`}
            action={canAddItem(draft) ? action : undefined}
          />
        );
      })}
      {searchedPart !== null && (
        <FoodPicker
          title="Add a food"
          initialQuery={searchedPart}
          onSelect={matchPart}
          onClose={() => setSearchedPart(null)}
        />
      )}
    </>
  );
}
