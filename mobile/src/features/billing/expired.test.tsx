import { screen } from '@testing-library/react-native';
import { buildDose } from '@weektide/core/test/builders';
import {
  openRoute,
  openTab,
  pressButton,
  runAndSettle,
  typeText,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const renderExpiredApp = (records) => renderApp({ account: { entitlement: 'expired' }, records });

async function expectPaywallAndNoEntry(phone) {
  await runAndSettle();
  expect(screen.getByRole('heading', { name: 'Subscribe to keep logging' })).toBeVisible();
  expect(['dose', 'meal', 'water', 'weight', 'sideEffect'].flatMap(phone.listPayloads)).toEqual([]);
}

test.each([
  'Log dose',
  'Dose details',
  'Add 250 ml of water',
  'Nausea',
  'Weigh in',
  'Log something',
])('the button "%s" leads to the paywall', async (name) => {
  const phone = await renderExpiredApp();

  await pressButton(name);

  await expectPaywallAndNoEntry(phone);
});

test.each(['/log', '/log/dose', '/log/water', '/log/weight', '/log/side-effects'])(
  'a link to %s leads to the paywall',
  async (href) => {
    const phone = await renderExpiredApp();

    await openRoute(href);

    await expectPaywallAndNoEntry(phone);
  },
);

test("closing the paywall returns to the user's data", async () => {
  await renderExpiredApp([{ type: 'water', payload: { date: '2027-01-08', ml: 500 } }]);
  await openRoute('/log/water');

  await pressButton('Close');

  expect(screen.getByLabelText('Water: 500 ml of 3,150 ml')).toBeVisible();
});

test('an existing entry can be read', async () => {
  await renderExpiredApp([{ type: 'dose', id: 'dose-1', payload: buildDose({ site: 'thighR' }) }]);

  await openRoute('/log/dose?id=dose-1');

  expect(screen.getByRole('radio', { name: /^Right thigh/ })).toBeChecked();
});

test('the account can be deleted', async () => {
  const phone = await renderExpiredApp();
  await openTab('Settings');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete my account');

  expect(phone.services.sqliteFiles.databases.size).toBe(0);
});
