import { DISCLAIMER } from '../../disclaimer';
import { GRID_TITLES, REPORT_TITLE } from '../reportLabels';
import { countFirstPageRows, type FirstPageRowCounts } from './firstPage';
import { renderChart, renderElement, renderFacts, renderGrid, renderTable } from './htmlSections';
import { SOURCE_NOTE, type ReportDocument } from './reportDocument';
import { REPORT_STYLES } from './reportStyles';

interface Section {
  title: string;
  html: string;
}

/** Returns, in full, each grid and table that the first page omits or shortens. */
function listDetailSections(document: ReportDocument, rowCounts: FirstPageRowCounts): Section[] {
  const { grids, beforeFirstDose, periods, notes, doses } = document;
  const gridSections = grids
    .filter(({ rows }, index) => index > 0 || rows.length > rowCounts.grid)
    .map((grid) => ({ title: GRID_TITLES[grid.axis], html: renderGrid(grid) }));
  const tableSections = [
    { table: beforeFirstDose, className: 'entries', shownRowCount: 0 },
    { table: periods, className: 'periods', shownRowCount: rowCounts.periods },
    { table: notes, className: 'notes', shownRowCount: rowCounts.notes },
    { table: doses, className: 'doses', shownRowCount: 0 },
  ]
    .filter(({ table, shownRowCount }) => table.rows.length > shownRowCount)
    .map(({ table, className }) => ({ title: table.title, html: renderTable(table, className) }));
  return [...gridSections, ...tableSections];
}

function renderFooter(followingSections: Section[]): string {
  const titles = followingSections.map(({ title }) => title).join(' · ');
  return `<footer>
    ${titles && renderElement('p', `In full on the following pages: ${titles}`)}
    ${renderElement('p', `${SOURCE_NOTE}. ${DISCLAIMER}`)}
  </footer>`;
}

/** Returns a self-contained page for printing. `weightChartSvg` is trusted markup, or empty. */
export function renderReportHtml(document: ReportDocument, weightChartSvg: string): string {
  const { rangeText, filterText, facts, grids, weightTitle, periods, intake, notes } = document;
  const rowCounts = countFirstPageRows(document);
  const details = listDetailSections(document, rowCounts);
  const detailsHtml = details.map(({ html }) => html).join('\n');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>${REPORT_TITLE}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
<main>
  <header><h1>${REPORT_TITLE}</h1>${renderElement('p', rangeText)}</header>
  ${filterText && renderElement('strong', filterText)}
  ${renderFacts(facts)}
  ${document.lateLoggingNote && renderElement('aside', document.lateLoggingNote)}
  ${grids[0] ? renderGrid(grids[0], rowCounts.grid) : ''}
  ${renderTable(periods, 'periods', rowCounts.periods)}
  <div class="columns">
    ${renderChart(weightTitle, weightChartSvg)}
    ${renderTable(intake, 'intake')}
  </div>
  ${renderTable(notes, 'notes', rowCounts.notes)}
  ${renderFooter(details)}
</main>
${detailsHtml && `<div class="details">${detailsHtml}${renderFooter([])}</div>`}
</body>
</html>`;
}
