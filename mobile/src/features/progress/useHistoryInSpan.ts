import {
  getSpanStart,
  type ChartSpan,
  type TreatmentHistory,
} from '@weektide/core/progress/weightChart';
import { useCallback, useState } from 'react';
import { useLocale, useToday } from '@/services/calendar/calendarContext';
import { useProfile } from '@/services/records/usePlan';
import { useRecordQuery } from '@/services/records/useRecords';
import { useSession } from '@/services/session/sessionContext';
import { readTreatmentHistory, TREATMENT_HISTORY_TYPES } from './treatmentHistory';

interface HistoryInSpan {
  history: TreatmentHistory;
  span: ChartSpan;
  setSpan: (span: ChartSpan) => void;
}

/** Starts with the whole history, or with its last year if the weigh-ins go back further. */
export function useHistoryInSpan(): HistoryInSpan {
  const { database } = useSession();
  const profile = useProfile();
  const today = useToday();
  const { timeZone } = useLocale();
  const [span, setSpan] = useState((): ChartSpan => {
    const firstDate = database.records.getFirstDate('weight') ?? today;
    return firstDate < getSpanStart('year', today) ? 'year' : 'all';
  });
  const from = getSpanStart(span, today);
  const history = useRecordQuery(
    TREATMENT_HISTORY_TYPES,
    useCallback(
      (records) => readTreatmentHistory(records, profile, { from, to: today }, timeZone),
      [profile, from, today, timeZone],
    ),
  );
  return { history, span, setSpan };
}
