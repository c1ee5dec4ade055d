import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Divider } from '@/design/components/Divider';
import { ScrollRow } from '@/design/components/ScrollRow';
import { useRecordQuery } from '@/services/records/useRecords';
import { useGetCurrentMealSlot } from '../mealSlots/useGetCurrentMealSlot';
import { readTopFoods } from './readTopFoods';
import { useLogLibraryFood } from './useLogLibraryFood';

/** The library's most used foods, each logged in one tap. */
export function LogAgainRow(): ReactElement | null {
  const topRecords = useRecordQuery(['meal', 'libraryItem'], readTopFoods);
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
