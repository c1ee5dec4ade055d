import type { TreatmentHistory } from '@weektide/core/progress/weightChart';
import { useCallback, type ReactElement } from 'react';
import { Screen } from '@/design/components/Screen';
import { useLocale, useToday } from '@/services/calendar/calendarContext';
import { useProfile } from '@/services/records/usePlan';
import { useRecordQuery } from '@/services/records/useRecords';
import { ReportLinkCard } from '../medication/ReportLinkCard';
import { ByDoseCard } from './ByDoseCard';
import { GoalCard } from './GoalCard';
import { IntakeWeekCard } from './IntakeWeekCard';
import { MaintenanceCard } from './MaintenanceCard';
import { StatTiles } from './StatTiles';
import { readTreatmentHistory, TREATMENT_HISTORY_TYPES } from './treatmentHistory';
import { WeighInsCard } from './WeighInsCard';
import { WeightChartCard } from './WeightChartCard';

function useTreatmentHistory(): TreatmentHistory {
  const profile = useProfile();
  const today = useToday();
  const { timeZone } = useLocale();
  return useRecordQuery(
    TREATMENT_HISTORY_TYPES,
    useCallback(
      (records) => readTreatmentHistory(records, profile, today, timeZone),
      [profile, today, timeZone],
    ),
  );
}

export function ProgressScreen(): ReactElement {
  const history = useTreatmentHistory();
  const weightKg = history.latest.kg;
  return (
    <Screen title="Progress" isTab>
      <GoalCard weightKg={weightKg} />
      <MaintenanceCard weightKg={weightKg} />
      <WeightChartCard history={history} />
      <ReportLinkCard />
      <StatTiles weightKg={weightKg} />
      <ByDoseCard history={history} />
      <IntakeWeekCard />
      <WeighInsCard />
    </Screen>
  );
}
