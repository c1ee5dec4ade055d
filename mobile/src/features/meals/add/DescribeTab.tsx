import { MAX_DESCRIPTION_LENGTH } from '@weektide/core/api/food';
import { searchLibrary } from '@weektide/core/nutrition/library';
import { formatNutrientSummary } from '@weektide/core/nutrition/mealText';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { TextField } from '@/design/components/TextField';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useIsOnline } from '@/services/sync/useSyncStatus';
import { useRankedLibrary } from '../../library/useRankedLibrary';
import { PhotoCard } from '../../photos/PhotoCard';
import { FoodSearchResults, isSearchable } from '../search/FoodSearchResults';
import type { AddMealFlow } from './useAddMealFlow';

const MAX_LIBRARY_MATCH_COUNT = 4;

/** Unlike the library's own rows, these open Review meal, where the portion can be changed. */
function LibraryMatches({ flow }: { flow: AddMealFlow }): ReactElement | null {
  const formatter = useFormatter();
  const matches = searchLibrary(useRankedLibrary(), flow.text).slice(0, MAX_LIBRARY_MATCH_COUNT);
  if (matches.length === 0) return null;
  return (
    <Card>
      <CardHeader title="From your library" />
      {matches.map(({ id, payload: food }) => (
        <ListRow
          key={id}
          title={food.name}
          subtitle={formatNutrientSummary(food, formatter)}
          onPress={() => flow.openReview({ source: 'library', estimate: food, libraryItemId: id })}
        />
      ))}
    </Card>
  );
}

export function DescribeTab({ flow }: { flow: AddMealFlow }): ReactElement {
  const { text, photo, onChange, openReview } = flow;
  const isOnline = useIsOnline();

  return (
    <>
      {!isOnline && (
        <Banner
          icon={WifiOff}
          message="You're offline, so estimates and food search are off. Manual entry and your library still work."
        />
      )}
      {photo && (
        <View>
          <PhotoCard photo={photo} onRemove={() => onChange({ photo: null })} />
        </View>
      )}
      <Card>
        <TextField
          label="What did you eat?"
          placeholder="2 eggs and a slice of toast"
          value={text}
          onChangeText={(newText) => onChange({ text: newText })}
          maxLength={MAX_DESCRIPTION_LENGTH}
          multiline
        />
        {text === '' && <Caption>Describe a whole meal, or type one food to search.</Caption>}
      </Card>
      <LibraryMatches flow={flow} />
      {isOnline && isSearchable(text) && (
        <FoodSearchResults
          query={text}
          onSelect={(item) => openReview({ source: 'text', estimate: { ...item, items: [item] } })}
        />
      )}
    </>
  );
}
