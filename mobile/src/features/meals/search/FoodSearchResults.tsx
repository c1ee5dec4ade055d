import { convertFoodToItem, type EditableItem } from '@weektide/core/nutrition/mealItems';
import { formatItemAmount } from '@weektide/core/nutrition/mealText';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { useTheme } from '@/design/theme';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { useFormatter } from '@/services/calendar/calendarContext';
import { FoodRow } from '../FoodRow';
import { useFoodSearch } from './useFoodSearch';

export function isSearchable(query: string): boolean {
  return query.trim().length >= 2;
}

interface FoodSearchResultsProps {
  query: string;
  /** Shown if no food matches. */
  emptyState?: ReactElement;
  /** Receives the usual portion of the food. */
  onSelect: (item: EditableItem) => void;
}

export function FoodSearchResults({
  query,
  emptyState,
  onSelect,
}: FoodSearchResultsProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { data: foods, error, refetch } = useFoodSearch(query.trim());

  if (error) {
    const action = { label: 'Search again', onPress: () => void refetch() };
    return <Banner tone="warning" message={getRequestErrorMessage(error)} action={action} />;
  }
  if (!foods)
    return <ActivityIndicator accessible accessibilityLabel="Searching" color={colors.primary} />;
  if (foods.length === 0) return emptyState;
  return (
    <Card>
      <CardHeader title="Matching foods" />
      {foods.map((food) => {
        const item = convertFoodToItem(food);
        return (
          <FoodRow
            key={food.id}
            title={item.name}
            subtitle={formatItemAmount(item, formatter)}
            kcal={item.kcal}
            onPress={() => onSelect(item)}
          />
        );
      })}
    </Card>
  );
}
