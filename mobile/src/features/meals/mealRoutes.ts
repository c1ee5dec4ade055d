import { useQueryClient } from '@tanstack/react-query';
import type { Estimate } from '@weektide/core/api/food';
import type { Meal } from '@weektide/core/records/food';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useServices } from '@/services/services';

export const ADD_MEAL_PATH = '/log/meal';
export const REVIEW_MEAL_PATH = '/log/meal/review';
const PREFILL_KEY = 'mealPrefill';

/** What Add meal knows about a new meal. */
export interface MealPrefill {
  source: Meal['source'];
  estimate?: Estimate;
  /** Names a meal that has no `estimate`. */
  description?: string;
  hasEstimateFailed?: boolean;
  /** A temporary file. */
  photoUri?: string;
  /** A 14-digit GTIN. */
  barcode?: string;
  libraryItemId?: string;
}

/**
 * The returned function opens Review meal. The prefill travels in the session's query cache, because
 * any link can set route params, and `photoUri` names a file to upload.
 */
export function useOpenReview(): (prefill: MealPrefill) => void {
  const { createId } = useServices();
  const queryClient = useQueryClient();
  return (prefill) => {
    const prefillId = createId();
    queryClient.setQueryData([PREFILL_KEY, prefillId], prefill);
    router.navigate({ pathname: REVIEW_MEAL_PATH, params: { prefillId } });
  };
}

/** Returns the prefill that opened this route, or an empty one. */
export function useMealPrefill(): MealPrefill {
  const { prefillId } = useLocalSearchParams<{ prefillId?: string }>();
  const queryClient = useQueryClient();
  const [prefill] = useState(() => queryClient.getQueryData<MealPrefill>([PREFILL_KEY, prefillId]));
  return prefill ?? { source: 'text' };
}
