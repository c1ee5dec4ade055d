import { screen } from '@testing-library/react-native';
import { buildDose } from '@weektide/core/test/builders';
import {
  dragRuler,
  openRoute,
  openTab,
  pressButton,
  runAndSettle,
  typeText,
} from '../../../test/interactions';
import { buildLibraryRecord } from '../../../test/meals';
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

test.each([
  '/log',
  '/log/dose',
  '/log/meal',
  '/log/meal/review',
  '/log/water',
  '/log/weight',
  '/log/side-effects',
])('a link to %s leads to the paywall', async (href) => {
  const phone = await renderExpiredApp();

  await openRoute(href);

  await expectPaywallAndNoEntry(phone);
});

test.each([
  ['/', 'Log Shake again'],
  ['/library', 'Shake'],
])('a library food on %s leads to the paywall', async (href, name) => {
  const phone = await renderExpiredApp([buildLibraryRecord('Shake')]);
  await openRoute(href);

  await pressButton(name);

  await expectPaywallAndNoEntry(phone);
});

test.each(['dose', 'weigh', 'meal', 'water', 'sideEffect'])(
  'a tapped %s reminder leads to the paywall',
  async (type) => {
    const phone = await renderExpiredApp();

    await runAndSettle(() => phone.services.notifications.tapNotification(type));

    await expectPaywallAndNoEntry(phone);
  },
);

test('saving a new entry from a link with an id leads to the paywall', async () => {
  const phone = await renderExpiredApp();
  await openRoute('/log/weight?id=2027-01-07');

  await dragRuler(2);

  await expectPaywallAndNoEntry(phone);
});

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

test('the data can be exported', async () => {
  const phone = await renderExpiredApp([{ type: 'dose', payload: buildDose() }]);
  await openTab('Settings');
  await pressButton('Export');

  await pressButton('Export everything');

  expect(phone.services.fileExchange.sharedFiles).toHaveLength(1);
});

test('the account can be deleted', async () => {
  const phone = await renderExpiredApp();
  await openTab('Settings');
  await pressButton('Delete account');
  await typeText('Type DELETE to confirm', 'DELETE');

  await pressButton('Delete my account');

  expect(phone.services.sqliteFiles.databases.size).toBe(0);
});
