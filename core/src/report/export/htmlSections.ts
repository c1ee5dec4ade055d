import escapeHtml from 'escape-html';
import { SEVERITY_NAMES } from '../../symptoms/symptoms';
import type { Fact } from '../reportFacts';
import { getColumnName, GRID_TITLES } from '../reportLabels';
import { COLUMN_INDEXES, type RatingSummary, type SymptomGrid } from '../symptomGrid';
import type { Table } from './reportTables';

const GRID_CAPTION = 'Strongest rating, and how many of the entries had it';

/** Escapes `text`, and lets it choose its own direction without reordering its neighbors. */
export function renderElement(tagName: string, text: string): string {
  return `<${tagName} dir="auto">${escapeHtml(text)}</${tagName}>`;
}

function renderHeading(title: string, caption: string): string {
  return `<h2>${escapeHtml(title)} ${renderElement('small', caption)}</h2>`;
}

function renderRows(headers: string[], rowsHtml: string[]): string {
  const head = headers.map((header) => renderElement('th', header)).join('');
  const body = rowsHtml.map((rowHtml) => `<tr>${rowHtml}</tr>`).join('\n');
  return `<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

export function renderFacts(facts: Fact[]): string {
  const items = facts.map(
    ({ label, value, detail = '' }) =>
      `<div>${renderElement('dt', label)}<dd>${renderElement('b', value)}${escapeHtml(detail)}</dd></div>`,
  );
  return `<dl>${items.join('')}</dl>`;
}

/** Renders the first `rowCount` rows, or nothing if that is 0. */
export function renderTable(table: Table, className: string, rowCount = table.rows.length): string {
  if (rowCount === 0) return '';
  const { title, headers, rows } = table;
  const caption = rowCount < rows.length ? `Latest ${rowCount} of ${rows.length}` : '';
  const rowsHtml = rows
    .slice(0, rowCount)
    .map((cells) => cells.map((cell) => renderElement('td', cell || '–')).join(''));
  return `<section class="${className}">${renderHeading(title, caption)}${renderRows(headers, rowsHtml)}</section>`;
}

export function renderChart(title: string, svg: string): string {
  const caption = 'Weigh-ins and their trend. Vertical lines mark dose changes';
  return svg && `<section class="weight">${renderHeading(title, caption)}${svg}</section>`;
}

function renderGridCell(cell: RatingSummary | null): string {
  if (!cell) return '<td></td>';
  const { severity, count, strongestCount } = cell;
  return `<td class="severity-${severity}"><b>${SEVERITY_NAMES[severity]}</b> ${strongestCount} of ${count}</td>`;
}

export function renderGrid({ axis, rows }: SymptomGrid, rowCount = rows.length): string {
  const limit = rowCount < rows.length ? `. Strongest ${rowCount} of ${rows.length} symptoms` : '';
  const headers = ['Symptom', ...COLUMN_INDEXES.map((index) => getColumnName(axis, index))];
  const rowsHtml = rows
    .slice(0, rowCount)
    .map(({ name, cells }) => renderElement('td', name) + cells.map(renderGridCell).join(''));
  return `<section class="grid">${renderHeading(GRID_TITLES[axis], GRID_CAPTION + limit)}${renderRows(headers, rowsHtml)}</section>`;
}
