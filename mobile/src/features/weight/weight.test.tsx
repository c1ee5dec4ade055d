import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseOption,
  dragRuler,
  openRoute,
  pickValue,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const buildWeighIn = (date, kg) => ({ type: 'weight', id: date, payload: { date, kg } });

async function openWeightSheet(records) {
  const phone = await renderApp({ records });
  await pressButton('Weigh in');
  return phone;
}

test('a weigh-in takes one tap and a drag', async () => {
  const phone = await openWeightSheet([]);

  await dragRuler(-4);

  expect(phone.listPayloads('weight')).toEqual([{ date: '2027-01-08', kg: 89.6 }]);
});

test('acceptance 7: dragging the ruler to 14 st stores 88.9 kg', async () => {
  // 90.718 kg is 14 st 4 lb, and a tick is 0.1 lb.
  const phone = await openWeightSheet([buildWeighIn('2027-01-07', 90.718)]);
  await chooseOption('Stone');

  await dragRuler(-40);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '14 st 0 lb' });
  expect(phone.listPayloads('weight')[1].kg).toBeCloseTo(88.9, 2);
});

test("acceptance 8: a second weigh-in replaces today's first", async () => {
  const phone = await openWeightSheet([]);
  await dragRuler(-4);
  await pressButton('Done');

  await pressButton('Weigh in');
  await dragRuler(-2);

  expect(phone.listPayloads('weight')).toEqual([{ date: '2027-01-08', kg: 89.4 }]);
});

test('an unchanged weight can be saved without a drag', async () => {
  const phone = await openWeightSheet([]);

  await pressButton('Save 90 kg');

  expect(phone.listPayloads('weight')).toEqual([{ date: '2027-01-08', kg: 90 }]);
});

test('the ruler stops at the lowest valid weight', async () => {
  const phone = await openWeightSheet([]);

  await dragRuler(-5000);

  expect(phone.listPayloads('weight')[0].kg).toBe(30);
});

test('a screen reader adjusts the ruler by one tick', async () => {
  const phone = await openWeightSheet([]);

  await runAndSettle(() =>
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    }),
  );

  expect(phone.listPayloads('weight')[0].kg).toBe(89.9);
});

test('Undo restores the replaced weigh-in', async () => {
  const phone = await openWeightSheet([buildWeighIn('2027-01-08', 88)]);
  await dragRuler(5);

  await pressButton('Undo');

  expect(phone.listPayloads('weight')).toEqual([{ date: '2027-01-08', kg: 88 }]);
});

test("backdating after a drag keeps today's earlier weigh-in", async () => {
  const phone = await openWeightSheet([buildWeighIn('2027-01-08', 88)]);
  await dragRuler(5);

  await pickValue('Date', '2027-01-06');

  expect(phone.listPayloads('weight')).toEqual([
    { date: '2027-01-06', kg: 88.5 },
    { date: '2027-01-08', kg: 88 },
  ]);
});

test('an existing weigh-in moves to another date', async () => {
  const phone = await renderApp({ records: [buildWeighIn('2027-01-05', 88)] });
  await openRoute('/log/weight?id=2027-01-05');

  await pickValue('Date', '2027-01-04');

  expect(phone.listPayloads('weight')).toEqual([{ date: '2027-01-04', kg: 88 }]);
});

test('a weigh-in can be deleted', async () => {
  const phone = await openWeightSheet([buildWeighIn('2027-01-08', 88)]);

  await pressButton('Delete entry');

  expect(phone.listPayloads('weight')).toEqual([]);
});

test('a failed write says so and does not show as saved', async () => {
  const phone = await openWeightSheet([]);
  phone.services.sqliteFiles.isFull = true;

  await dragRuler(-4);

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test('after Undo of a move, the sheet edits the original date again', async () => {
  const phone = await renderApp({ records: [buildWeighIn('2027-01-07', 90)] });
  await pressButton('Weigh in');
  await dragRuler(-10);
  await pickValue('Date', '2027-01-07');
  await pressButton('Undo');

  await dragRuler(-10);

  expect(phone.listPayloads('weight')).toEqual([
    { date: '2027-01-07', kg: 90 },
    { date: '2027-01-08', kg: 88 },
  ]);
});
