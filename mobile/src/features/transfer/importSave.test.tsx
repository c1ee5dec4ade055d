import { screen } from '@testing-library/react-native';
import { chooseFile, openImportWithFile, readSample } from '../../../test/importFlow';
import {
  answerConfirmation,
  doubleTapButton,
  dragRuler,
  openRoute,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';

const SHOTSY_FILE = readSample('shotsy-lbs.csv');
const OWN_WEIGH_IN = { type: 'weight', id: '2026-03-02', payload: { date: '2026-03-02', kg: 100 } };

const countLogs = (phone) => ['dose', 'weight', 'sideEffect'].flatMap(phone.listPayloads).length;

async function importShotsyFile(appOptions) {
  const phone = await openImportWithFile(SHOTSY_FILE, appOptions);
  await pressButton(/^Import \d entries/);
  return phone;
}

async function undoImport(phone) {
  await openRoute('/import');
  await pressButton('Undo import');
  await answerConfirmation(phone, true);
}

test('saves every entry while offline', async () => {
  const phone = await renderApp();
  await runAndSettle(() => phone.setOnline(false));
  await openRoute('/import');
  await chooseFile(phone, SHOTSY_FILE);

  await pressButton('Import 9 entries');

  expect(countLogs(phone)).toBe(9);
});

test('a double tap imports once', async () => {
  const phone = await openImportWithFile(SHOTSY_FILE);

  await doubleTapButton('Import 9 entries');

  expect(screen.getByText('9 entries imported')).toBeOnTheScreen();
  expect(countLogs(phone)).toBe(9);
});

test('the same file has nothing to add a second time', async () => {
  const phone = await importShotsyFile();

  await chooseFile(phone, SHOTSY_FILE);

  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  expect(screen.getByText(/^You already have 9 entries/)).toBeOnTheScreen();
});

test("keeps the user's own weigh-in", async () => {
  const phone = await importShotsyFile({ records: [OWN_WEIGH_IN] });

  expect(phone.listPayloads('weight').map(({ kg }) => kg)).toEqual([
    100, 104.235, 103.691, 102.602,
  ]);
});

test('keeps a weigh-in that syncs while the preview is open', async () => {
  const phone = await openImportWithFile(SHOTSY_FILE);
  phone.server.addRecords([OWN_WEIGH_IN]);
  await runAndSettle(phone.enterForeground);

  await pressButton('Import 8 entries');

  expect(phone.listPayloads('weight')[0]).toEqual(OWN_WEIGH_IN.payload);
});

test('a write that fails on the last entry saves none and keeps the preview', async () => {
  const phone = await openImportWithFile(SHOTSY_FILE);
  const [database] = phone.services.sqliteFiles.databases.values();
  database.run(`create trigger fail_write before insert on records when new.id = '2026-03-16'
    begin select raise(abort, 'disk full'); end`);

  await pressButton('Import 9 entries');

  expect(countLogs(phone)).toBe(0);
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 9 entries' })).toBeEnabled();
});

test('an expired account saves nothing', async () => {
  const phone = await importShotsyFile({ account: { entitlement: 'expired' } });

  expect(countLogs(phone)).toBe(0);
});

test('undo removes only what the import added, also after a restart', async () => {
  const phone = await importShotsyFile({ records: [OWN_WEIGH_IN] });
  await restartApp(phone);

  await undoImport(phone);

  expect(screen.getByText('8 entries removed')).toBeOnTheScreen();
  expect(countLogs(phone)).toBe(1);
});

test('undo keeps an imported entry that the user has edited', async () => {
  const phone = await importShotsyFile();
  await openRoute('/log/weight?id=2026-03-16');
  await dragRuler(-4);
  await pressButton('Done');

  await undoImport(phone);

  expect(phone.listPayloads('weight')).toEqual([{ date: '2026-03-16', kg: 102.2 }]);
});

test('a file can be imported again after an undo', async () => {
  const phone = await importShotsyFile();
  await undoImport(phone);

  await chooseFile(phone, SHOTSY_FILE);
  await pressButton('Import 9 entries');

  expect(countLogs(phone)).toBe(9);
});
