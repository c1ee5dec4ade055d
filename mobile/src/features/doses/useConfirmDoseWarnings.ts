import type { Formatter } from '@weektide/core/format/formatter';
import { formatDuration } from '@weektide/core/format/phrases';
import type { DoseWarning } from '@weektide/core/medication/doseWarnings';
import { getRegimenName } from '@weektide/core/medication/products';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';

/** States the fact. No message advises. */
function describeWarning(warning: DoseWarning, { formatDate, formatDose }: Formatter): string {
  switch (warning.kind) {
    case 'early':
      return `Your next dose is due on ${formatDate(warning.dueDate, 'long')}.`;
    case 'repeated': {
      const duration = formatDuration(Math.abs(warning.minutesAfterOtherDose));
      return warning.minutesAfterOtherDose >= 0
        ? `Your last dose was logged ${duration} before this one.`
        : `Another dose is logged ${duration} after this one.`;
    }
    case 'aboveHighestStrength':
      return `${formatDose(warning.doseMg)} is above the highest listed strength, ${formatDose(warning.highestMg)}. Syringe units are not mg.`;
    case 'moreThanDouble':
      return `${formatDose(warning.doseMg)} is more than double your previous dose of ${formatDose(warning.previousMg)}.`;
    case 'unlistedRegimen':
      return `No ${warning.drug} product that we list is a ${getRegimenName(warning).toLowerCase()}.`;
  }
}

/** The returned function calls `onConfirmed` at once if `warnings` is empty, else after the user confirms. */
export function useConfirmDoseWarnings(): (
  warnings: DoseWarning[],
  onConfirmed: () => void,
) => void {
  const { requestConfirmation } = useServices();
  const formatter = useFormatter();

  return (warnings, onConfirmed) => {
    if (warnings.length === 0) return onConfirmed();
    const isRepeated = warnings.some(({ kind }) => kind === 'repeated');
    void requestConfirmation({
      title: isRepeated ? 'Did you take another dose?' : 'Is this right?',
      message: warnings.map((warning) => describeWarning(warning, formatter)).join('\n\n'),
      confirmLabel: isRepeated ? 'Yes, log it' : "Yes, it's right",
      isDestructive: isRepeated,
    }).then((isConfirmed) => {
      if (isConfirmed) onConfirmed();
    });
  };
}
