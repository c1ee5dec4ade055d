import type { DoseForm } from '@weektide/core/records/medication';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { openDoseFormForToday } from '../doses/doseRoutes';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';

export function EmptyHistory({ form }: { form: DoseForm }): ReactElement {
  return (
    <EmptyState
      icon={DOSE_FORM_ICONS[form]}
      title="No doses yet"
      message={`Each ${form} you log appears here. You can add past ones too.`}
    >
      <Button label="Log a dose" variant="tonal" isCompact onPress={openDoseFormForToday} />
    </EmptyState>
  );
}
