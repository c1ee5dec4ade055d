import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { dragRuler, pressButton } from '../../../test/interactions';
import { createSignedInPhone, launchApp, renderApp } from '../../../test/renderApp';

jest.mock('@/design/components/Card', () => ({
  Card: jest.fn(jest.requireActual('@/design/components/Card').Card),
}));
jest.mock('@/design/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('@/design/components/AppText').AppText),
}));

test.each(['Add 250 ml of water', 'Nausea', 'Log dose'])(
  '"%s" renders only its own card again',
  async (buttonName) => {
    await renderApp();
    Card.mockClear();

    await pressButton(buttonName);

    expect(Card).toHaveBeenCalledTimes(1);
  },
);

test('dragging the ruler renders nothing before release', async () => {
  await renderApp();
  await pressButton('Weigh in');
  const { onStart, onUpdate } = getByGestureTestId('ruler').handlers;
  AppText.mockClear();

  await act(async () => onStart({}));
  for (let frame = 0; frame < 60; frame++)
    await act(async () => onUpdate({ translationX: 3 * frame }));

  expect(AppText).not.toHaveBeenCalled();
});

test('a drag writes once', async () => {
  const phone = await createSignedInPhone();
  // Each write takes one new id, as its `writeId`.
  const createId = jest.spyOn(phone.services, 'createId');
  await launchApp(phone);
  await pressButton('Weigh in');
  createId.mockClear();

  await dragRuler(20);

  expect(createId).toHaveBeenCalledTimes(1);
});
