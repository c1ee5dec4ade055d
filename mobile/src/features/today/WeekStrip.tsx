import { listDates, type CalendarDate, type DateRange } from '@weektide/core/calendar/calendarDate';
import { isDueDate } from '@weektide/core/medication/nextDose';
import { sumNutrients } from '@weektide/core/nutrition/nutrients';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '@/design/tokens';
import { useEntitlement } from '@/services/account/useAccount';
import { useToday } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useRecordsInRange } from '@/services/records/useRecords';
import { WeekDay, type DoseMarker } from './WeekDay';

const SWIPE_DISTANCE = 24;

function useDoseMarkers(week: DateRange): (date: CalendarDate) => DoseMarker | null {
  const today = useToday();
  const isExpired = useEntitlement() === 'expired';
  const loggedDoses = useRecordsInRange('dose', week).map(({ payload }) => payload);
  const { plan, recentDoses, nextDoseDate } = useDosing();
  // `recentDoses` adds the onboarding dose, which has no record.
  const doses = [...loggedDoses, ...recentDoses];

  return (date) => {
    if (doses.some((dose) => dose.date === date)) return 'taken';
    if (nextDoseDate === null || isExpired) return null;
    // While a dose is late, the due dates after it are unknown.
    const isDue =
      nextDoseDate < today
        ? date === nextDoseDate
        : isDueDate(date, nextDoseDate, plan.intervalDays);
    return isDue ? 'due' : null;
  };
}

interface WeekStripProps {
  week: DateRange;
  /** Called with -1 for the previous week and 1 for the next. */
  onSwipe: (weekCount: number) => void;
}

export function WeekStrip({ week, onSwipe }: WeekStripProps): ReactElement {
  const meals = useRecordsInRange('meal', week).map(({ payload }) => payload);
  const getDoseMarker = useDoseMarkers(week);
  const swipeGesture = Gesture.Pan()
    .withTestId('weekStrip')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => onSwipe(translationX > 0 ? -1 : 1));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.strip}>
        {listDates(week).map((date) => (
          <WeekDay
            key={date}
            date={date}
            kcal={sumNutrients(meals.filter((meal) => meal.date === date)).kcal}
            doseMarker={getDoseMarker(date)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
