import type { Formatter } from '../../format/formatter';
import { formatMedicationWithForm } from '../../progress/progressText';
import type { Preferences } from '../../records/profile';
import type { Report } from '../report';
import { formatLateLoggingNote, listFacts, type Fact } from '../reportFacts';
import type { SymptomGrid } from '../symptomGrid';
import {
  buildBeforeFirstDoseTable,
  buildDoseTable,
  buildIntakeTable,
  buildNoteTable,
  buildPeriodTable,
  type Table,
} from './reportTables';

export const SOURCE_NOTE = 'All entries were logged by the patient';

/** A report in the user's locale and units, from which both the PDF and the text are laid out. */
export interface ReportDocument {
  rangeText: string;
  /** Says that the side effects are limited to one strength. Empty if they are not. */
  filterText: string;
  /** Empty if doses were logged from the start. */
  lateLoggingNote: string;
  facts: Fact[];
  grids: SymptomGrid[];
  weightTitle: string;
  periods: Table;
  intake: Table;
  beforeFirstDose: Table;
  notes: Table;
  doses: Table;
}

export function buildReportDocument(
  report: Report,
  { weightUnit, waterUnit }: Preferences,
  formatter: Formatter,
): ReportDocument {
  const { range, selectedStrength, grids } = report;
  return {
    rangeText: formatter.formatDateRange(range),
    filterText: selectedStrength
      ? `Side effects and notes are limited to ${formatMedicationWithForm(selectedStrength, formatter)}.`
      : '',
    lateLoggingNote: formatLateLoggingNote(report, formatter),
    facts: listFacts(report, weightUnit, formatter),
    grids,
    weightTitle: `Weight (${weightUnit})`,
    periods: buildPeriodTable(report, weightUnit, formatter),
    intake: buildIntakeTable(report, waterUnit, formatter),
    beforeFirstDose: buildBeforeFirstDoseTable(report, formatter),
    notes: buildNoteTable(report, formatter),
    doses: buildDoseTable(report, formatter),
  };
}
