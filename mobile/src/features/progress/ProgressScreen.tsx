import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import { ByDoseCard } from './ByDoseCard';
import { GoalCard } from './GoalCard';
import { IntakeWeekCard } from './IntakeWeekCard';
import { MaintenanceCard } from './MaintenanceCard';
import { StatTiles } from './StatTiles';
import { useHistoryInSpan } from './useHistoryInSpan';
import { WeighInsCard } from './WeighInsCard';
import { WeightChartCard } from './WeightChartCard';

export function ProgressScreen(): ReactElement {
  const { history, span, setSpan } = useHistoryInSpan();
  const weightKg = history.latest.kg;
  return (
    <Screen
      title="Progress"
      isTab
      headerAction={
        <Button
          label="Report"
          accessibilityLabel="Report for your appointment"
          icon={FileText}
          variant="tonal"
          isCompact
          onPress={() => router.navigate('/report')}
        />
      }
    >
      <GoalCard weightKg={weightKg} />
      <MaintenanceCard weightKg={weightKg} />
      <WeightChartCard history={history} span={span} onChangeSpan={setSpan} />
      <ByDoseCard history={history} span={span} />
      <StatTiles weightKg={weightKg} />
      <IntakeWeekCard />
      <WeighInsCard />
    </Screen>
  );
}
