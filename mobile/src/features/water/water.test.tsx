import { screen } from '@testing-library/react-native';
import {
  chooseOption,
  doubleTapButton,
  dragRuler,
  pickValue,
  pressButton,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const EXISTING_ENTRY = { type: 'water', payload: { date: '2027-01-08', ml: 330 } };

async function openWaterSheet(records = []) {
  const phone = await renderApp({ records });
  await pressButton('Log something');
  await pressButton(/^Water$/);
  return phone;
}

test('a glass takes one tap from Today', async () => {
  await renderApp();

  await pressButton('Add 250 ml of water');

  expect(screen.getByLabelText('Water: 250 ml of 3,150 ml')).toBeOnTheScreen();
});

test('Undo removes the glass', async () => {
  const phone = await renderApp();
  await pressButton('Add 250 ml of water');

  await pressButton('Undo');

  expect(phone.listPayloads('water')).toEqual([]);
});

test('water at 19:37 in New York is filed under the local date', async () => {
  const phone = await renderApp({ now: '2027-01-15T00:37:00Z' });

  await pressButton('Add 250 ml of water');

  expect(phone.listPayloads('water')).toEqual([{ date: '2027-01-14', ml: 250 }]);
});

test('a second drag corrects the entry of the first', async () => {
  const phone = await openWaterSheet();

  await dragRuler(15);
  await dragRuler(10);

  expect(phone.listPayloads('water')).toEqual([{ date: '2027-01-08', ml: 500 }]);
});

test.each([
  ['Milliliters', 2000],
  ['Fluid ounces', 1981],
  ['Cups', 1980],
])('the ruler in %s ends within the limit, at %i ml', async (unit, ml) => {
  const phone = await openWaterSheet();
  await chooseOption(unit);

  await dragRuler(1000);

  expect(phone.listPayloads('water')).toMatchObject([{ ml }]);
});

test('a double tap on Add makes one entry', async () => {
  const phone = await openWaterSheet();

  await doubleTapButton('Add 250 ml');

  expect(phone.listPayloads('water')).toHaveLength(1);
});

test.each([
  ['edited', () => dragRuler(2), [{ date: '2027-01-08', ml: 350 }]],
  ['backdated', () => pickValue('Date', '2027-01-07'), [{ date: '2027-01-07', ml: 330 }]],
  ['deleted', () => pressButton('Delete entry'), []],
])('an earlier entry can be %s', async (_, changeEntry, expected) => {
  const phone = await openWaterSheet([EXISTING_ENTRY]);
  await chooseOption('330 ml');

  await changeEntry();

  expect(phone.listPayloads('water')).toEqual(expected);
});
