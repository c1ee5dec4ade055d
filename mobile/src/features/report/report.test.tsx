import { fireEvent, screen } from '@testing-library/react-native';
import { buildDose } from '@weektide/core/test/builders';
import { buildSideEffectRecord } from '@weektide/core/test/reportFixtures';
import {
  chooseOption,
  openRoute,
  pickValue,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { openReport } from '../../../test/reportFlow';

const NOTE = `<script>alert("x")</script> it's 🤢 غثيان`;
/** Nausea on day 1 after 0.5 mg, and on day 2 after the 1 mg reported in onboarding. */
const TWO_STRENGTHS = [
  { type: 'dose', payload: buildDose({ date: '2026-12-01', doseMg: 0.5 }) },
  buildSideEffectRecord({ date: '2026-12-02', severity: 2, note: 'Earlier note' }),
  buildSideEffectRecord({ date: '2027-01-03', note: NOTE }),
];

const getNauseaRow = () => screen.getByRole('button', { name: /^Nausea\. Day/ });

async function openReportWith(records, options) {
  await renderApp({ records, ...options });
  await openReport();
}

test('acceptance 10: nausea rated strong on dose day and mild two days later fills days 0 and 2', async () => {
  const phone = await renderApp();
  await pressButton('Log dose');
  await pressButton('Nausea');
  await pressButton('Nausea · Mild');
  await chooseOption('Strong');
  await pressButton('Done');
  phone.now = new Date('2027-01-10T15:00:00Z');
  await runAndSettle(phone.enterForeground);
  await pressButton('Nausea');

  await openReport();

  expect(getNauseaRow()).toHaveAccessibleName('Nausea. Day 0: strong, 1 time. Day 2: mild, 1 time');
  expect(getNauseaRow()).toHaveTextContent('NauseaStr1×Mild1×');
});

test('the report is two taps from Today', async () => {
  await openReportWith([]);

  expect(screen.getByRole('heading', { name: 'Side-effect report' })).toBeOnTheScreen();
  expect(screen.getByText('No side effects logged')).toBeOnTheScreen();
});

test.each([
  ['4 weeks', 'Nausea. Day 2: mild, 1 time'],
  ['All', 'Nausea. Day 1: medium, 1 time. Day 2: mild, 1 time'],
  ['0.5 mg', 'Nausea. Day 1: medium, 1 time'],
])('choosing %s shows "%s"', async (option, expected) => {
  await openReportWith(TWO_STRENGTHS);

  await chooseOption(option);

  expect(getNauseaRow()).toHaveAccessibleName(expected);
});

test('a custom range counts days from a dose before it', async () => {
  await openReportWith(TWO_STRENGTHS);

  await chooseOption('Custom');
  await pickValue('From', '2026-12-02');
  await pickValue('To', '2026-12-02');

  expect(getNauseaRow()).toHaveAccessibleName('Nausea. Day 1: medium, 1 time');
});

test('daily dosing adds the grid by week', async () => {
  const plan = { drug: 'liraglutide', productId: 'saxenda', doseMg: 0.6, intervalDays: 1 };

  await openReportWith([buildSideEffectRecord({ date: '2027-01-08' })], { plan });

  expect(screen.getByRole('button', { name: 'Nausea. Week 2: mild, 1 time' })).toBeOnTheScreen();
});

describe('entries', () => {
  test('a row opens its notes, as they were typed', async () => {
    await openReportWith(TWO_STRENGTHS);

    await pressButton(/^Nausea\. Day/);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(screen.getByText('Earlier note')).toBeOnTheScreen();
  });

  test('on a wide phone, a cell opens only its own', async () => {
    await openReportWith(TWO_STRENGTHS);
    fireEvent(getNauseaRow(), 'layout', { nativeEvent: { layout: { width: 8 * 44 } } });

    await pressButton('Nausea. Day 1: medium, 1 time');

    expect(screen.getByText('Day 1 after Wegovy 0.5 mg')).toBeOnTheScreen();
    expect(screen.queryByText(NOTE)).toBeNull();
  });

  test('they follow the strength filter', async () => {
    await openReportWith(TWO_STRENGTHS);
    await chooseOption('1 mg');

    await pressButton(/^Nausea\. Day/);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
    expect(screen.queryByText('Earlier note')).toBeNull();
  });

  test('a symptom with URL punctuation in its name opens', async () => {
    await openReportWith([buildSideEffectRecord({ symptom: '50% tired/weak? & #1+', note: NOTE })]);

    await pressButton(/^50% tired.*Day 7\+/);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('a symptom before the first dose is listed apart, and opens', async () => {
    await openReportWith([buildSideEffectRecord({ date: '2026-12-30', note: NOTE })]);

    await pressButton(/Rated mild, 1 time/);

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test.each(['', '?from=x&from=y&to=2027-13-45&axis=__proto__&columnIndex=-1'])(
    'a link with the query "%s" shows none',
    async (query) => {
      await renderApp({ records: TWO_STRENGTHS });

      await openRoute(`/report/entries${query}`);

      expect(screen.getByText('No entries here')).toBeOnTheScreen();
    },
  );
});
