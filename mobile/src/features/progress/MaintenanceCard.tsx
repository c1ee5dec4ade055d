import { calculateGoalProgress } from '@weektide/core/progress/goalProgress';
import Equal from 'lucide-react-native/icons/equal';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { ListRow } from '@/design/components/ListRow';
import { useProfile } from '@/services/records/usePlan';
import { useSetMaintenance } from './useSetMaintenance';

/** Marks the goal and offers maintenance. Above the goal, it offers the way back. */
export function MaintenanceCard({ weightKg }: { weightKg: number }): ReactElement | null {
  const profile = useProfile();
  const setMaintenance = useSetMaintenance(weightKg);
  const isAtGoal = calculateGoalProgress(profile, weightKg).remainingKg === 0;

  if (profile.isMaintaining) {
    return (
      <Card>
        <ListRow icon={Equal} title="Maintaining" subtitle="Your plan is to hold your weight." />
        {!isAtGoal && (
          <Button
            label="Return to weight-loss targets"
            variant="tonal"
            isCompact
            onPress={() => void setMaintenance(false)}
          />
        )}
      </Card>
    );
  }

  if (!isAtGoal) return null;
  return (
    <Card>
      <ListRow
        icon={PartyPopper}
        title="You reached your goal"
        subtitle="Maintenance targets drop the calorie deficit, to help you hold this weight."
      />
      <Button label="Switch to maintenance" onPress={() => void setMaintenance(true)} />
    </Card>
  );
}
