import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TICK_SPACING } from '@/design/ruler/rulerScale';

const realSetTimeout = setTimeout;

/** Runs `action`, then lets stub responses arrive and react-query's zero-delay notifications fire. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    for (let turn = 0; turn < 3; turn++) await new Promise((resolve) => realSetTimeout(resolve));
  });
}

export const pressButton = (name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));

export const chooseOption = (name) =>
  runAndSettle(() => fireEvent.press(screen.getByRole('radio', { name })));

export const typeText = (label, text) =>
  runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Testing Library does not find Android's native switch by role. */
export const setSwitch = (name, value) =>
  runAndSettle(() => fireEvent(screen.getByLabelText(name), 'valueChange', value));

export async function openTab(name) {
  await runAndSettle(() => fireEvent.press(screen.getByLabelText(`${name} tab`)));
  // The tab navigator updates its state 32 ms after a switch.
  await runAndSettle(() => new Promise((resolve) => realSetTimeout(resolve, 50)));
}

export const openRoute = (href) => runAndSettle(() => router.navigate(href));

export const answerConfirmation = (phone, isConfirmed) =>
  runAndSettle(() => phone.confirmation.answer(isConfirmed));

/** Presses twice before React renders again. */
export function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  return runAndSettle(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Opens the date or time chip labelled `label`, and picks `value`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await runAndSettle(() => screen.UNSAFE_getByType('DateTimePicker').props.onConfirm(value));
}

/** Drags the pan gesture with the test id `testId` by `translationX` points, and releases it. */
export function dragHorizontally(testId, translationX) {
  return runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: translationX / 2 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

/** A positive `tickCount` raises the ruler's value. */
export const dragRuler = (tickCount) => dragHorizontally('ruler', -tickCount * TICK_SPACING);
