import {
  rankLibrary,
  USE_COUNT_MEAL_LIMIT,
  type LibraryRecord,
} from '@weektide/core/nutrition/library';
import { useMemo, useState } from 'react';
import { useAllRecords } from '@/services/records/useRecords';
import { useSession } from '@/services/session/sessionContext';

/** Most used first. Uses are counted on mount, so that logging a food moves no row. */
export function useRankedLibrary(): LibraryRecord[] {
  const { records } = useSession().database;
  const [meals] = useState(() => records.listLatest('meal', USE_COUNT_MEAL_LIMIT));
  const library = useAllRecords('libraryItem');
  return useMemo(() => rankLibrary(library, meals), [library, meals]);
}
