import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { formatMealSummary } from '@weektide/core/nutrition/mealText';
import { MEAL_SLOTS, type Meal, type MealSlot } from '@weektide/core/records/food';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { IconTile } from '@/design/components/IconTile';
import { ListRow } from '@/design/components/ListRow';
import { Row } from '@/design/components/Row';
import { TextLink } from '@/design/components/TextLink';
import { radius, spacing } from '@/design/tokens';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useLatestRecords, useRecordsOnDate } from '@/services/records/useRecords';
import { LogAgainRow } from '../library/LogAgainRow';
import { StoredPhoto } from '../photos/StoredPhoto';
import { FoodRow } from './FoodRow';
import { ADD_MEAL_PATH, REVIEW_MEAL_PATH } from './mealRoutes';

const SLOT_ICONS: Record<MealSlot, LucideIcon> = {
  breakfast: Sunrise,
  lunch: Sun,
  dinner: Moon,
  snack: Apple,
};

function MealThumbnail({ meal: { slot, photoKey } }: { meal: Meal }): ReactElement {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <IconTile icon={SLOT_ICONS[slot]} />
      {photoKey ? (
        <StoredPhoto
          photoKey={photoKey}
          accessibilityLabel="Meal photo"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function EmptyDayRow(): ReactElement {
  const hasAnyMeal = useLatestRecords('meal', 1).length > 0;
  return (
    <ListRow
      title={hasAnyMeal ? 'Log a meal' : 'Log your first meal'}
      subtitle="Describe it, scan it or take a photo"
      icon={Plus}
      onPress={() => router.navigate(ADD_MEAL_PATH)}
    />
  );
}

export function MealsCard({ date }: { date: CalendarDate }): ReactElement {
  const formatter = useFormatter();
  const records = useRecordsOnDate('meal', date);
  const recordsInSlotOrder = MEAL_SLOTS.flatMap((slot) =>
    records.filter(({ payload }) => payload.slot === slot),
  );

  return (
    <Card>
      <CardHeader title="Meals">
        <Row isWrapping style={styles.links}>
          {records.length > 0 && (
            <TextLink label="Add meal" onPress={() => router.navigate(ADD_MEAL_PATH)} />
          )}
          <TextLink label="Library" onPress={() => router.navigate('/library')} />
        </Row>
      </CardHeader>
      {records.length === 0 && <EmptyDayRow />}
      {recordsInSlotOrder.map(({ id, payload: meal }) => (
        <FoodRow
          key={id}
          title={meal.name}
          subtitle={formatMealSummary(meal, formatter)}
          kcal={meal.kcal}
          leading={<MealThumbnail meal={meal} />}
          onPress={() => router.navigate({ pathname: REVIEW_MEAL_PATH, params: { id } })}
        />
      ))}
      <LogAgainRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radius.banner, overflow: 'hidden' },
  links: { columnGap: spacing.lg },
});
