import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';
import { openRoute, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const listPresentations = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.stackPresentation);

beforeEach(() => renderApp());

test('a route that opens above a sheet is a full-screen modal', async () => {
  await openRoute('/log/water');

  await openRoute('/log/dose');

  expect(listPresentations()).toEqual(['push', 'transparentModal', 'fullScreenModal']);
});

test('a route that replaces the + sheet is pushed', async () => {
  await pressButton('Log something');

  await pressButton(/^Side effect/);

  expect(listPresentations()).toEqual(['push', 'push']);
});

test('a tap on the selected tab scrolls it to the top', async () => {
  ScrollView.prototype.scrollTo.mockClear();

  await openTab('Today');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
});

test("the status bar is light over a sheet's scrim", async () => {
  await pressButton('Log something');

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe('light');
});

test("the view behind a transition has the theme's background", () => {
  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle).toEqual({
    backgroundColor: '#F4F6FB',
  });
});

test('a toast is announced to the screen reader', async () => {
  const announce = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });

  await pressButton(/^Log dose/);

  expect(announce.mock.lastCall[0]).toMatch(/^Logged 1.mg/);
});
