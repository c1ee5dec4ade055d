import type { Formatter } from '@weektide/core/format/formatter';
import { formatDuration } from '@weektide/core/format/phrases';
import type { DoseWarning } from '@weektide/core/medication/doseWarnings';
import { getRegimenName } from '@weektide/core/medication/products';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useFormatter } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';

/** A dose this recent is being logged as it is taken, not backdated. */
const MAX_CURRENT_DOSE_AGE_MINUTES = 5;

function describeRepeatedDose(
  { takenAt, minutesAfterOtherDose }: Extract<DoseWarning, { kind: 'repeated' }>,
  now: Date,
): string {
  const duration = formatDuration(Math.abs(minutesAfterOtherDose));
  if (minutesAfterOtherDose < 0) return `Another dose is logged ${duration} after this one.`;
  return differenceInMinutes(now, takenAt) <= MAX_CURRENT_DOSE_AGE_MINUTES
    ? `Your last dose was logged ${duration} ago.`
    : `Another dose is logged ${duration} before this one.`;
}

/** States the fact. No message advises. */
function describeWarning(
  warning: DoseWarning,
  { formatDate, formatDose }: Formatter,
  now: Date,
): string {
  switch (warning.kind) {
    case 'early':
      return `Your next dose is due on ${formatDate(warning.dueDate, 'long')}.`;
    case 'repeated':
      return describeRepeatedDose(warning, now);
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
  const { requestConfirmation, getNow } = useServices();
  const formatter = useFormatter();

  return (warnings, onConfirmed) => {
    if (warnings.length === 0) return onConfirmed();
    const isRepeated = warnings.some(({ kind }) => kind === 'repeated');
    void requestConfirmation({
      title: isRepeated ? 'Did you take another dose?' : 'Is this right?',
      message: warnings
        .map((warning) => describeWarning(warning, formatter, getNow()))
        .join('\n\n'),
      confirmLabel: isRepeated ? 'Yes, log it' : "Yes, it's right",
      isDestructive: isRepeated,
    }).then((isConfirmed) => {
      if (isConfirmed) onConfirmed();
    });
  };
}
