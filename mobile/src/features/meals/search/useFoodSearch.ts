import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Food } from '@weektide/core/api/food';
import { useEffect, useState } from 'react';
import { searchFoods } from '@/services/api/foodApi';
import { useSession } from '@/services/session/sessionContext';

const DEBOUNCE_DELAY_MS = 200;

/** Searches once typing pauses, and keeps the previous results until the new ones arrive. */
export function useFoodSearch(query: string): UseQueryResult<Food[]> {
  const { http } = useSession();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useQuery({
    queryKey: ['foodSearch', debouncedQuery],
    queryFn: ({ signal }) => searchFoods(http, debouncedQuery, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
