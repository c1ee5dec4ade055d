import { MEAL_SLOT_NAMES } from '@weektide/core/nutrition/mealSlots';
import { MEAL_SLOTS, type MealSlot } from '@weektide/core/records/food';
import type { ReactElement } from 'react';
import { SegmentedControl } from '@/design/components/SegmentedControl';

const OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: MEAL_SLOT_NAMES[slot] }));

interface MealSlotControlProps {
  value: MealSlot;
  onChange: (slot: MealSlot) => void;
}

export function MealSlotControl(props: MealSlotControlProps): ReactElement {
  return <SegmentedControl label="Meal" options={OPTIONS} {...props} />;
}
