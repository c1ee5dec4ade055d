import { DISCLAIMER } from '../../disclaimer';
import type { Fact } from '../reportFacts';
import { formatCells, GRID_TITLES, REPORT_TITLE } from '../reportLabels';
import type { SymptomGrid } from '../symptomGrid';
import { SOURCE_NOTE, type ReportDocument } from './reportDocument';
import type { Table } from './reportTables';

function renderFact({ label, value, detail }: Fact): string {
  return detail ? `${label}: ${value}. ${detail}` : `${label}: ${value}`;
}

function renderGrid({ axis, rows }: SymptomGrid): string[] {
  const lines = rows.flatMap((row) => [
    row.name,
    ...formatCells(row, axis).map((cellText) => `- ${cellText}`),
  ]);
  return [GRID_TITLES[axis].toUpperCase(), ...lines];
}

/** Each value after a row's first carries its header, because messages do not keep columns aligned. */
function renderTable({ title, headers, rows }: Table): string[] {
  if (rows.length === 0) return [];
  const lines = rows.map(([firstCell, ...cells]) => {
    const fields = cells.flatMap((cell, index) => (cell ? `${headers[index + 1]}: ${cell}` : []));
    return `- ${[firstCell, ...fields].join(' · ')}`;
  });
  return [title.toUpperCase(), ...lines];
}

export function renderReportText(document: ReportDocument): string {
  const { rangeText, filterText, facts, grids, periods, intake, beforeFirstDose, notes, doses } =
    document;
  const sections = [
    [REPORT_TITLE.toUpperCase(), rangeText, SOURCE_NOTE],
    [filterText],
    facts.map(renderFact),
    [document.lateLoggingNote],
    ...grids.map(renderGrid),
    ...[beforeFirstDose, periods, intake, notes, doses].map(renderTable),
    [DISCLAIMER],
  ];
  const paragraphs = sections.map((lines) => lines.join('\n')).filter((text) => text !== '');
  return `${paragraphs.join('\n\n')}\n`;
}
