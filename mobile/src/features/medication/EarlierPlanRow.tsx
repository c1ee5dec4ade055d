import { listDoseEntries } from '@weektide/core/medication/doseEntries';
import { buildPlanDeletion } from '@weektide/core/medication/planChanges';
import type { MedicationPlan } from '@weektide/core/records/medication';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '@/design/components/IconButton';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useUngatedSave } from '../common/useSaveChanges';
import { formatMedication } from '../doses/doseText';

export function EarlierPlanRow({ plan }: { plan: MedicationPlan }): ReactElement {
  const { requestConfirmation } = useServices();
  const { records } = useSession().database;
  const { timeZone } = useLocale();
  const formatter = useFormatter();
  const saveChanges = useUngatedSave();
  const medicationText = formatMedication(plan, formatter);
  const dateText = formatter.formatDate(plan.activeFrom, 'shortWithYear');

  async function deletePlan(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this plan?',
      message: `${medicationText} from ${dateText} leaves this list. Your doses stay.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const entries = listDoseEntries(records.listAll('dose'), [plan], timeZone);
    saveChanges(buildPlanDeletion(plan, entries), 'Plan deleted');
  }

  return (
    <ListRow
      title={medicationText}
      subtitle={`From ${dateText}`}
      trailing={
        <IconButton
          icon={Trash}
          label={`Delete ${medicationText} from ${dateText}`}
          color="textSecondary"
          onPress={() => void deletePlan()}
        />
      }
    />
  );
}
