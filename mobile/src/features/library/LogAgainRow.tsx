import { rankLibrary, USE_COUNT_MEAL_LIMIT } from '@weektide/core/nutrition/library';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Divider } from '@/design/components/Divider';
import { ScrollRow } from '@/design/components/ScrollRow';
import { useAllRecords, useLatestRecords } from '@/services/records/useRecords';
import { useGetCurrentMealSlot } from '../mealSlots/useGetCurrentMealSlot';
import { useLogLibraryFood } from './useLogLibraryFood';

const MAX_FOOD_COUNT = 6;

/** The library's most used foods, each logged in one tap. */
export function LogAgainRow(): ReactElement | null {
  const library = useAllRecords('libraryItem');
  const meals = useLatestRecords('meal', USE_COUNT_MEAL_LIMIT);
  const topRecords = useMemo(
    () => rankLibrary(library, meals).slice(0, MAX_FOOD_COUNT),
    [library, meals],
  );
  const logFood = useLogLibraryFood();
  const getCurrentSlot = useGetCurrentMealSlot();
  if (topRecords.length === 0) return null;

  return (
    <>
      <Divider />
      <Caption>Log again</Caption>
      <ScrollRow>
        {topRecords.map((record) => (
          <Button
            key={record.id}
            label={record.payload.name}
            accessibilityLabel={`Log ${record.payload.name} again`}
            icon={Plus}
            variant="tonal"
            isCompact
            onPress={() => logFood(record, getCurrentSlot())}
            style={styles.button}
          />
        ))}
      </ScrollRow>
    </>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: 256 } });
