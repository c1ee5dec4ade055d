import { listDoseEntries } from '@weektide/core/medication/doseEntries';
import { buildPlanDeletion } from '@weektide/core/medication/planChanges';
import type { MedicationPlan } from '@weektide/core/records/medication';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '@/design/components/IconButton';
import { ListRow } from '@/design/components/ListRow';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useSession } from '@/services/session/sessionContext';
import { useSaveChanges } from '../common/useSaveChanges';
import { formatMedication } from '../doses/doseText';

export function EarlierPlanRow({ plan }: { plan: MedicationPlan }): ReactElement {
  const { records } = useSession().database;
  const { timeZone } = useLocale();
  const formatter = useFormatter();
  const saveChanges = useSaveChanges();
  const medicationText = formatMedication(plan, formatter);
  const dateText = formatter.formatDate(plan.activeFrom, 'shortWithYear');

  function deletePlan(): void {
    const entries = listDoseEntries(records.listAll('dose'), [plan], timeZone);
    saveChanges(buildPlanDeletion(plan, entries), 'Plan deleted. Your doses are kept.');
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
          onPress={deletePlan}
        />
      }
    />
  );
}
