import { searchLibrary, type LibraryRecord } from '@weektide/core/nutrition/library';
import { MAX_NAME_LENGTH } from '@weektide/core/records/limits';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardList } from '@/design/components/CardList';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { useSelectDate, useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { MealSlotControl } from '../mealSlots/MealSlotControl';
import { useGetCurrentMealSlot } from '../mealSlots/useGetCurrentMealSlot';
import { DateChip } from '../common/DateChip';
import { useSaveChanges } from '../common/useSaveChanges';
import { LibraryRow } from './LibraryRow';
import { useLogLibraryFood } from './useLogLibraryFood';
import { useRankedLibrary } from './useRankedLibrary';

const TITLE = 'Food library';

function EmptyLibraryScreen(): ReactElement {
  return (
    <Screen
      title={TITLE}
      footer={<Button label="Add a meal" onPress={() => router.dismissTo('/log/meal')} />}
    >
      <Card>
        <EmptyState
          icon={Bookmark}
          title="No saved foods yet"
          message="Turn on “Save to library” when you add a meal. Next time it takes one tap."
        />
      </Card>
    </Screen>
  );
}

export function LibraryScreen(): ReactElement {
  const today = useToday();
  const date = useSelectedDate();
  const selectDate = useSelectDate();
  const library = useRankedLibrary();
  const logFood = useLogLibraryFood();
  const saveChanges = useSaveChanges();
  const getCurrentSlot = useGetCurrentMealSlot();
  const [slot, setSlot] = useState(getCurrentSlot);
  const [query, setQuery] = useState('');

  function deleteFood({ id, payload }: LibraryRecord): void {
    saveChanges([{ type: 'libraryItem', id, payload: null }], `${payload.name} deleted`);
  }

  if (library.length === 0) return <EmptyLibraryScreen />;
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      headerAction={<DateChip label="Date" value={date} maxDate={today} onChange={selectDate} />}
    >
      <TextField
        label="Search your foods"
        placeholder="Search your foods"
        isLabelHidden
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
      />
      <MealSlotControl value={slot} onChange={setSlot} />
      <CardList
        items={searchLibrary(library, query)}
        getKey={({ id }) => id}
        renderItem={(record) => (
          <LibraryRow
            record={record}
            onLog={() => logFood(record, slot)}
            onDelete={() => deleteFood(record)}
          />
        )}
        emptyState={
          <EmptyState icon={Search} title="No saved food matches" message="Try a shorter word." />
        }
      />
    </Screen>
  );
}
