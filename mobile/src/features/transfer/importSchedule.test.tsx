import { screen } from '@testing-library/react-native';
import { openImportWithFile } from '../../../test/importFlow';
import {
  answerConfirmation,
  chooseOption,
  openRoute,
  pressButton,
} from '../../../test/interactions';

const MOVED_TO_TODAY = {
  isPaused: false,
  nextDoseDate: '2027-01-08',
  nextDoseDateSetAt: '2027-01-08T14:00:00.000Z',
};

async function importYesterdaysDose() {
  const phone = await openImportWithFile('Date,Shot,Time\n2027-01-07,Wegovy 1 mg,08:00', {
    records: [{ type: 'doseSchedule', id: 'doseSchedule', payload: MOVED_TO_TODAY }],
  });
  await pressButton('Import 1 entry');
  await screen.findByText('Import complete');
  return phone;
}

async function undoImport(phone) {
  await pressButton('Undo import');
  await answerConfirmation(phone, true);
  await screen.findByText(/ removed$/);
}

test("importing yesterday's dose cancels a move to today", async () => {
  await importYesterdaysDose();

  await pressButton('Back');

  expect(screen.getByText('Due in 6 days')).toBeOnTheScreen();
});

test('undoing that import restores the move', async () => {
  const phone = await importYesterdaysDose();

  await undoImport(phone);

  expect(phone.listPayloads('doseSchedule')).toEqual([MOVED_TO_TODAY]);
});

test('undoing that import leaves the move cancelled if the edited dose stays', async () => {
  const phone = await importYesterdaysDose();
  await openRoute('/medication/history');
  await pressButton(/^Yesterday/);
  await chooseOption(/Left thigh/);
  await pressButton('Save dose');
  await pressButton('Back');

  await undoImport(phone);

  expect(phone.listPayloads('doseSchedule')).toEqual([]);
});
