import { screen } from '@testing-library/react-native';
import { buildScheduleChange } from '@weektide/core/medication/planChanges';
import { buildDose } from '@weektide/core/test/builders';
import { chooseOption, openRoute, pickValue, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const MOVE_TIME = new Date('2027-01-08T14:00:00Z');

test('redating a dose to before a moved due date does not make it due again', async () => {
  await renderApp({ records: [buildScheduleChange('2027-01-08', MOVE_TIME)] });
  await pressButton('Log dose');
  await pressButton(/^Taken today/);
  await pickValue('Date', '2027-01-07');

  await pressButton('Save dose');

  expect(screen.getByText('Due in 6 days')).toBeOnTheScreen();
});

test("changing the last dose's site keeps a moved due date", async () => {
  const doseRecord = { type: 'dose', id: 'last', payload: buildDose({ date: '2027-01-05' }) };
  await renderApp({ records: [doseRecord, buildScheduleChange('2027-01-10', MOVE_TIME)] });
  await openRoute('/log/dose?id=last');
  await chooseOption(/Left thigh/);

  await pressButton('Save dose');

  expect(screen.getByText('Due in 2 days')).toBeOnTheScreen();
});
