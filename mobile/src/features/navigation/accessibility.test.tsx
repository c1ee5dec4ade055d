import { render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { buildDemoHistory } from '../../../../dev/demo/demoHistory';
import { listControls } from '../../../test/accessibility';
import {
  answerActivityStep,
  answerBodyStep,
  answerDoseStep,
  answerMedicineStep,
  answerWeightStep,
} from '../../../test/flows';
import { openRoute, pressButton, runAndSettle, typeText } from '../../../test/interactions';
import {
  createPhoneWithStubServer,
  launchApp,
  renderApp,
  routeKeys,
} from '../../../test/renderApp';

/** For example, the key `./(tabs)/progress.tsx` has the path `/progress`. */
const ROUTE_PATHS = routeKeys
  .filter((key) => !/_layout|\+not-found/.test(key))
  .map((key) => key.replaceAll(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
const ADD_MEAL_TAB_PATHS = ['photo', 'barcode', 'label'].map((tab) => `/log/meal?tab=${tab}`);

const isInaccessible = ({ role, label }) => !role || !label;

function expectAccessibleScreen(screenName) {
  const controls = listControls().map((control) => ({ screenName, ...control }));
  expect(controls).not.toEqual([]);
  expect(controls.filter(isInaccessible)).toEqual([]);
}

test.each([
  ['no logs', []],
  ['five weeks of logs', buildDemoHistory('2027-01-08', 'America/New_York', 5)],
])('with %s, every control of every route has a native role and label', async (_, records) => {
  await renderApp({
    records,
    account: { entitlement: 'trial', trialEndsAt: '2027-01-10T15:00:00.000Z' },
  });

  for (const path of [...ROUTE_PATHS, ...ADD_MEAL_TAB_PATHS]) {
    await openRoute(path);
    expectAccessibleScreen(path);
    if (router.canDismiss()) await runAndSettle(() => router.dismissAll());
  }
});

test('every control of sign-in and onboarding has a native role and label', async () => {
  const phone = createPhoneWithStubServer({ account: { entitlement: 'none' } });
  const openersByScreen = {
    welcome: () => launchApp(phone),
    code: () => typeText('Email', 'user@example.com').then(() => pressButton('Send code')),
    medicine: () => typeText('Code', '123456').then(() => screen.findByText('Your medicine')),
    dose: answerMedicineStep,
    body: answerDoseStep,
    weight: answerBodyStep,
    activity: answerWeightStep,
    summary: answerActivityStep,
    trialOffer: () => pressButton('Save my plan'),
  };

  for (const [name, openScreen] of Object.entries(openersByScreen)) {
    await openScreen();
    expectAccessibleScreen(name);
  }
});

test.each([
  ['a pressable without a role', <Pressable aria-label="Save" />],
  ['a pressable without a label', <Pressable role="button" />],
  ['pressable text without a role', <Text onPress={() => {}}>Save</Text>],
  ['an input with only a placeholder', <TextInput placeholder="Name" />],
  ['a switch with only an aria-label', <Switch aria-label="Reminder" />],
  [
    'an adjustable with a web role',
    <View role="slider" aria-label="Weight" onAccessibilityAction={() => {}} />,
  ],
])('the check reports %s', (_, control) => {
  render(control);

  expect(listControls().filter(isInaccessible)).toHaveLength(1);
});
