import { expect, test } from 'vitest';
import { buildDose, buildSideEffect } from '../../../test/builders';
import { buildTestDocument } from '../../../test/reportFixtures';
import { addCalendarDays } from '../../calendar/calendarDate';
import { DISCLAIMER } from '../../disclaimer';
import { COMMON_SYMPTOMS } from '../../symptoms/symptoms';
import { countFirstPageRows } from './firstPage';
import { renderReportHtml } from './reportHtml';

const listSideEffects = (symptoms) => symptoms.map((symptom) => buildSideEffect({ symptom }));

function renderPages(sources, filter) {
  const html = renderReportHtml(buildTestDocument(sources, filter), '');
  const [firstPage, laterPages] = html.split('</main>');
  return { html, firstPage, laterPages };
}

test.each(['note', 'symptom'])('markup in a %s is escaped', (field) => {
  const sideEffect = buildSideEffect({ [field]: `<script>"a" & 'b'</script> 🤢 שלום` });

  const { html } = renderPages({ sideEffects: [sideEffect] });

  expect(html).toContain('&lt;script&gt;&quot;a&quot; &amp; &#39;b&#39;&lt;/script&gt; 🤢 שלום');
  expect(html).not.toContain('<script');
});

test('the first page has the disclaimer', () => {
  expect(renderPages().firstPage).toContain(DISCLAIMER);
});

test('the first page names the strength filter', () => {
  const { firstPage } = renderPages({}, { strengthKey: 'semaglutide-injection-1' });

  expect(firstPage).toContain('Side effects and notes are limited to Wegovy 1 mg.');
});

test('the first page says that dose logging began long after the start', () => {
  const { firstPage } = renderPages({ doses: [buildDose({ date: '2027-03-01' })] });

  expect(firstPage).toContain('Start date: Jan 1, 2027. Doses were first logged on Mar 1, 2027');
});

test('a list of tablets has no site column', () => {
  const { html } = renderPages({ doses: [buildDose({ form: 'tablet', site: null })] });

  expect(html).not.toContain('Site');
});

test('the first page holds every listed symptom and the latest 3 of 20 dose changes', () => {
  const doses = Array.from({ length: 20 }, (_, index) =>
    buildDose({ date: addCalendarDays('2027-01-01', index), doseMg: index + 1 }),
  );
  const document = buildTestDocument({ doses, sideEffects: listSideEffects(COMMON_SYMPTOMS) });

  expect(countFirstPageRows(document)).toEqual({ grid: 12, periods: 3, notes: 0 });
});

test('a grid that is too long for the first page follows in full', () => {
  const symptoms = Array.from({ length: 20 }, (_, index) => `symptom ${index + 1}`);

  const { firstPage, laterPages } = renderPages({ sideEffects: listSideEffects(symptoms) });

  expect(firstPage).toContain('14 of 20 symptoms');
  expect(laterPages).toContain('Symptom 20');
});

test.each([
  ['a short note', 'After dinner', 'firstPage'],
  ['a long note', 'word '.repeat(200), 'laterPages'],
  ['a note of many lines', 'line\n'.repeat(30), 'laterPages'],
])('%s is printed once', (_name, note, pageName) => {
  const pages = renderPages({ sideEffects: [buildSideEffect({ note })] });

  expect(pages[pageName]).toContain(note);
  expect(pages.html.split(note)).toHaveLength(2);
});
