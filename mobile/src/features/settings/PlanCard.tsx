import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import {
  useMedicationPlan,
  usePreferences,
  useProfile,
  useTargets,
} from '@/services/records/usePlan';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';

export function PlanCard(): ReactElement {
  const { formatNumber, formatWeight } = useFormatter();
  const { weightUnit } = usePreferences();
  const { goalWeightKg, isMaintaining } = useProfile();
  const today = useToday();
  const { kcal, proteinG, isCustom } = useTargets(today);
  const { form } = useMedicationPlan(today);

  return (
    <Card>
      <CardHeader title="Your plan" />
      <ListRow
        icon={Flag}
        title="Edit plan"
        subtitle={`${isMaintaining ? 'Maintaining' : 'Goal'} ${formatWeight(goalWeightKg, weightUnit)}`}
        onPress={() => router.navigate('/settings/plan')}
      />
      <ListRow
        icon={Target}
        title="Daily targets"
        subtitle={`${isCustom ? 'Custom · ' : ''}${formatNumber(kcal)} kcal · ${formatNumber(proteinG)} g protein`}
        onPress={() => router.navigate('/settings/targets')}
      />
      <ListRow
        icon={DOSE_FORM_ICONS[form]}
        title="Dose and medicine"
        subtitle="Record a new prescription"
        onPress={() => router.navigate('/medication/change')}
      />
      <ListRow
        icon={Bell}
        title="Reminders"
        subtitle="Doses, meals and more"
        onPress={() => router.navigate('/reminders')}
      />
    </Card>
  );
}
