import { screen } from '@testing-library/react-native';
import { buildPlan } from '@weektide/core/test/builders';
import { chooseOption, pressButton, runAndSettle, typeText } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const MILD_NAUSEA = { date: '2027-01-08', symptom: 'nausea', severity: 1, note: null };

async function openLoggedNausea() {
  const phone = await renderApp();
  await pressButton('Nausea');
  await pressButton('Nausea · Mild');
  return phone;
}

async function moveNausea(date) {
  await pressButton('Move Nausea to another day');
  await runAndSettle(() => screen.UNSAFE_getByType('DateTimePicker').props.onConfirm(date));
}

test('nausea takes one tap from Today, and is logged as mild', async () => {
  const phone = await renderApp();

  await pressButton('Nausea');

  expect(phone.listPayloads('sideEffect')).toEqual([MILD_NAUSEA]);
});

test.each([
  ['rated again', () => chooseOption('Medium'), [{ ...MILD_NAUSEA, severity: 2 }]],
  [
    'given a note',
    () => typeText('Note (optional)', 'After lunch'),
    [{ ...MILD_NAUSEA, note: 'After lunch' }],
  ],
  ['backdated', () => moveNausea('2027-01-07'), [{ ...MILD_NAUSEA, date: '2027-01-07' }]],
  ['deleted', () => pressButton('Delete Nausea'), []],
])('an entry can be %s', async (_, changeEntry, expected) => {
  const phone = await openLoggedNausea();

  await changeEntry();

  expect(phone.listPayloads('sideEffect')).toEqual(expected);
});

test.each([
  ['2027-01-02', 1],
  ['2027-01-01', 0],
])(
  'a switch to tablets on %s leaves %i injection-site chips',
  async (activeFrom, expectedCount) => {
    const payload = buildPlan({ form: 'tablet', activeFrom, lastDoseAt: null });
    await renderApp({
      plan: { activeFrom: '2026-12-01' },
      records: [{ type: 'medicationPlan', id: activeFrom, payload }],
    });

    expect(screen.queryAllByText('Injection-site reaction')).toHaveLength(expectedCount);
  },
);

test('a strong rating says when to contact the prescriber', async () => {
  await openLoggedNausea();

  await chooseOption('Strong');

  expect(screen.getByText(/^Contact your prescriber/)).toBeOnTheScreen();
});

test("Done logs the user's own typed symptom, which then has a chip on Today", async () => {
  await renderApp();
  await pressButton('All symptoms');
  await typeText('Something else', ' hair loss ');

  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Hair loss · Mild' })).toBeOnTheScreen();
});

test('typing a rated symptom in another case keeps its rating', async () => {
  const phone = await openLoggedNausea();
  await chooseOption('Strong');

  await typeText('Something else', 'NAUSEA');
  await pressButton('Add');

  expect(phone.listPayloads('sideEffect')).toEqual([{ ...MILD_NAUSEA, severity: 3 }]);
});
