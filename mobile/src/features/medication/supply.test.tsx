import { screen } from '@testing-library/react-native';
import { chooseOption, openTab, pressButton, typeText } from '../../../test/interactions';
import { openMedicationTab, pickRowDate } from '../../../test/medicationFlows';
import { renderApp } from '../../../test/renderApp';

const TWO_DOSES = {
  type: 'supply',
  id: 'supply',
  payload: { doseCount: 2, countedAt: '2027-01-05T15:00:00Z', discardDate: null },
};

async function typeDoseCount(text) {
  await openMedicationTab();
  await pressButton(/^Supply/);
  await typeText('Doses on hand', text);
}

test('the tab shows when the last dose on hand is due', async () => {
  await typeDoseCount('4');

  await pressButton('Save supply');

  expect(screen.getByText('4 doses left · Last one: Jan 29')).toBeOnTheScreen();
});

test.each(['', '2.5', '1001'])('a count of "%s" is refused', async (text) => {
  await typeDoseCount(text);

  await pressButton('Save supply');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 1000.');
});

test('the dose card warns once a logged dose leaves under two weeks', async () => {
  await renderApp({ records: [TWO_DOSES] });
  const earlierWarning = screen.queryByText(/doses? left/);

  await pressButton('Log dose');

  expect(earlierWarning).toBeNull();
  expect(screen.getByText('You have 1 dose left.')).toBeOnTheScreen();
});

test('the dose card warns of a near discard date', async () => {
  await typeDoseCount('4');
  await pickRowDate('Discard date', '2027-01-12');

  await pressButton('Save supply');
  await openTab('Today');

  expect(screen.getByText('Your discard date is Tuesday, January 12.')).toBeOnTheScreen();
});

test('the dose card asks for a new count after a change of dose', async () => {
  await openMedicationTab({ records: [TWO_DOSES] });
  await pressButton('Change dose or medicine');
  await chooseOption('1.7 mg');

  await pressButton('Save plan');
  await openTab('Today');

  expect(
    screen.getByText('Your dose has changed since you counted your supply.'),
  ).toBeOnTheScreen();
});

test('tracking can be stopped', async () => {
  const phone = await openMedicationTab({ records: [TWO_DOSES] });
  await pressButton(/^Supply/);

  await pressButton('Stop tracking supply');

  expect(phone.listPayloads('supply')).toEqual([]);
});
