import { screen } from '@testing-library/react-native';
import { addCalendarDays } from '@weektide/core/calendar/calendarDate';
import { buildDose } from '@weektide/core/test/builders';
import { openMedicationTab, pickRowDate } from '../../../test/medicationFlows';
import { chooseOption, openTab, pickValue, pressButton } from '../../../test/interactions';

const getChartSummary = () =>
  screen.getByRole('img', { name: /^Estimated level/ }).props['aria-label'];

describe('the level chart', () => {
  test('acceptance 4: a dose logged today is a peak that declines', async () => {
    await openMedicationTab();

    await pressButton('Log dose');

    // 0.5 ^ (168 / 165) is 0.494.
    expect(getChartSummary()).toMatch(
      'peaked today. It is at 100% of that peak now, and 49% in 7 days.',
    );
    expect(screen.getByText('Illustrative estimate')).toBeOnTheScreen();
  });

  test('counts the onboarding dose', async () => {
    await openMedicationTab();

    expect(getChartSummary()).toMatch('peaked 7 days ago. It is at 49% of that peak now');
  });
});

describe('the countdown', () => {
  test('shows the days late', async () => {
    await openMedicationTab({ now: '2027-01-10T15:00:00Z' });

    expect(screen.getByRole('button', { name: /Was due/ })).toHaveTextContent(/^2\s?days late/);
  });

  test('shows an expired user no days late', async () => {
    await openMedicationTab({ now: '2027-01-10T15:00:00Z', account: { entitlement: 'expired' } });

    expect(screen.getByText('Friday, January 1')).toBeOnTheScreen();
    expect(screen.queryByText(/days late/)).toBeNull();
  });

  test('follows a moved dose', async () => {
    await openMedicationTab();
    await pressButton(/^Dose schedule/);

    await pickRowDate('Move next dose', '2027-01-11');
    await pressButton('Back');
    await openTab('Today');

    expect(screen.getByRole('heading', { name: 'Due in 3 days' })).toBeOnTheScreen();
  });

  test('stops while doses are paused', async () => {
    await openMedicationTab();
    await pressButton(/Next dose/);

    await pressButton(/^Pause doses/);
    await pressButton('Back');

    expect(screen.getByText('Doses paused')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log dose' })).toBeNull();
  });

  test('offers to resume one interval after a recent dose, not today', async () => {
    await openMedicationTab({ now: '2027-01-02T15:00:00Z' });
    await pressButton(/Next dose/);
    await pressButton(/^Pause doses/);

    await pressButton(/^Resume doses/);

    expect(screen.UNSAFE_getByType('DateTimePicker').props.value).toBe('2027-01-08');
  });

  test('resumes from the chosen date, not as weeks late', async () => {
    const payload = { isPaused: true, nextDoseDate: null };
    const records = [{ type: 'doseSchedule', id: 'doseSchedule', payload }];
    await openMedicationTab({ now: '2027-03-01T15:00:00Z', records });
    await pressButton(/Next dose/);

    await pickRowDate('Resume doses', '2027-03-01');

    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('is empty before the first dose', async () => {
    await openMedicationTab({ plan: { lastDoseAt: null } });

    expect(screen.getByText('No doses yet')).toBeOnTheScreen();
  });

  test('shows a dose at 07:00 on its date after a move 5 hours east', async () => {
    const records = [{ type: 'dose', payload: buildDose({ takenAt: '2027-01-01T12:00:00Z' }) }];

    await openMedicationTab({ records, locale: { timeZone: 'Europe/London' } });

    expect(screen.getByText(/^Jan 1, 7:00\sAM$/)).toBeOnTheScreen();
  });

  test('points out two doses on one date', async () => {
    const record = { type: 'dose', payload: buildDose() };

    await openMedicationTab({ records: [record, record] });

    expect(screen.getAllByText('2 doses that day')).toHaveLength(2);
  });
});

describe('four months of backfilled doses', () => {
  const records = Array.from({ length: 17 }, (_, weekIndex) => ({
    type: 'dose',
    payload: buildDose({ date: addCalendarDays('2026-09-04', 7 * weekIndex) }),
  }));

  test('are all listed, with the onboarding dose', async () => {
    await openMedicationTab({ records });

    await pressButton('See all');

    expect(screen.getAllByRole('button', { name: /^Wegovy/ })).toHaveLength(18);
  });

  test('can be edited, back to the oldest', async () => {
    const phone = await openMedicationTab({ records });
    await pressButton('See all');

    await pressButton(/^Sep 4, 2026/);
    await chooseOption('0.25 mg');
    await pressButton('Save dose');

    expect(phone.listPayloads('dose')[0]).toMatchObject({ date: '2026-09-04', doseMg: 0.25 });
  });

  test('leave the due date unchanged, as does one more', async () => {
    const phone = await openMedicationTab({ records });
    await pressButton('See all');

    await pressButton('Add a dose');
    await pickValue('Date', '2026-08-28');
    await pressButton('Save dose');
    await pressButton('Back');

    expect(phone.listPayloads('dose')).toHaveLength(18);
    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });
});

describe('the onboarding dose', () => {
  test('can be corrected, which moves the due date', async () => {
    await openMedicationTab();
    await pressButton(/From your setup/);

    await pickValue('Date', '2026-12-31');
    await pressButton('Save dose');

    expect(screen.getByText('Thursday, January 7')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openMedicationTab();
    await pressButton(/From your setup/);

    await pressButton('Delete dose');

    expect(screen.getByText('No doses yet')).toBeOnTheScreen();
    expect(screen.getByText('No dose scheduled')).toBeOnTheScreen();
  });

  test('returns when its removal is undone', async () => {
    await openMedicationTab();
    await pressButton(/From your setup/);
    await pressButton('Delete dose');

    await pressButton('Undo');

    expect(screen.getByText('Wegovy · From your setup')).toBeOnTheScreen();
  });
});
