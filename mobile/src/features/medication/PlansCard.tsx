import { getRegimenName } from '@weektide/core/medication/products';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Divider } from '@/design/components/Divider';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter } from '@/services/calendar/calendarContext';
import type { Dosing } from '@/services/records/useDosing';
import { formatMedication } from '../doses/doseText';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import { EarlierPlanRow } from './EarlierPlanRow';

/** The current plan, and the earlier ones, newest first. */
export function PlansCard({ dosing: { plan, plans } }: { dosing: Dosing }): ReactElement {
  const formatter = useFormatter();
  const earlierPlans = plans.slice(0, -1).reverse();
  return (
    <Card>
      <CardHeader title="Your medicine" />
      <ListRow
        icon={DOSE_FORM_ICONS[plan.form]}
        title={formatMedication(plan, formatter)}
        subtitle={`${getRegimenName(plan)} · Since ${formatter.formatDate(plan.activeFrom, 'shortWithYear')}`}
      />
      {earlierPlans.length > 0 && <Divider />}
      {earlierPlans.map((earlierPlan) => (
        <EarlierPlanRow key={earlierPlan.activeFrom} plan={earlierPlan} />
      ))}
      <Button
        label="Change dose or medicine"
        variant="tonal"
        isCompact
        onPress={() => router.navigate('/medication/change')}
      />
    </Card>
  );
}
