import { fireEvent, screen } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import {
  chooseOption,
  dragHorizontally,
  openRoute,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const buildMealRecord = (fields) => ({ type: 'meal', payload: buildMeal(fields) });

test("the rings total the day's meals", async () => {
  await renderApp({
    records: [buildMealRecord({}), buildMealRecord({ kcal: 150, proteinG: null })],
  });

  expect(screen.getByLabelText('Calories: 450 of 1,855')).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein: 30 g of 108')).toBeOnTheScreen();
});

test('unknown fiber is not shown as 0', async () => {
  await renderApp({ records: [buildMealRecord({})] });

  expect(screen.queryByText(/^Fiber/)).toBeNull();
});

test("the week strip gives each day's calories and marks the due dose", async () => {
  await renderApp({ records: [buildMealRecord({ date: '2027-01-05' })] });

  expect(screen.getByLabelText('Tuesday, January 5, 300 of 1,855 calories')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Friday, January 8, 0 of 1,855 calories, dose due'),
  ).toBeOnTheScreen();
});

test('the onboarding dose stays marked after a later dose', async () => {
  await renderApp();
  await pressButton('Log dose');

  await pressButton('Previous week');

  expect(screen.getByLabelText(/^Friday, January 1, .* dose taken$/)).toBeOnTheScreen();
});

test('a future day cannot be chosen', async () => {
  await renderApp();

  expect(screen.getByRole('radio', { name: /January 9/ })).toBeDisabled();
});

test('a log goes to the date that Today shows', async () => {
  const phone = await renderApp();
  await chooseOption(/January 5/);

  await pressButton('Add 250 ml of water');

  expect(phone.listPayloads('water')).toMatchObject([{ date: '2027-01-05' }]);
});

test.each([
  ['a button', () => pressButton('Previous week')],
  ['a swipe', () => dragHorizontally('weekStrip', 120)],
])('%s pages to the previous week', async (_, pageBack) => {
  await renderApp();

  await pageBack();

  expect(screen.getByRole('radio', { name: /^Friday, January 1,/ })).toBeChecked();
});

test("after five quick taps, only the last day's meals show, once", async () => {
  const daysOfMonth = [8, 4, 5, 6, 7];
  await renderApp({
    records: daysOfMonth.map((day) =>
      buildMealRecord({ date: `2027-01-0${day}`, name: `Meal ${day}` }),
    ),
  });
  const dayButtons = daysOfMonth.map((day) =>
    screen.getByRole('radio', { name: new RegExp(`January ${day},`) }),
  );

  await runAndSettle(() => dayButtons.forEach((button) => fireEvent.press(button)));

  expect(screen.getByText(/^Meal \d$/)).toHaveTextContent('Meal 7');
});

test('an app that stays open past midnight moves to the new date', async () => {
  const phone = await renderApp({ now: '2027-01-07T23:59:59.800-05:00' });

  phone.now = new Date('2027-01-08T00:00:00-05:00');
  await screen.findByText('Due today');
  await pressButton('Add 250 ml of water');

  expect(phone.listPayloads('water')).toMatchObject([{ date: '2027-01-08' }]);
});

test('a new time zone applies on return to the foreground', async () => {
  const phone = await renderApp();

  phone.locale.timeZone = 'Australia/Sydney';
  await runAndSettle(phone.enterForeground);

  expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
});

test("today's first log extends yesterday's streak", async () => {
  await renderApp({ records: [buildMealRecord({ date: '2027-01-07' })] });

  await pressButton('Nausea');

  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
});

test('an unknown link leads to Today', async () => {
  await renderApp();

  await openRoute('/no-such-screen');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
