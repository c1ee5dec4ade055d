import { screen } from '@testing-library/react-native';
import { buildDose, buildMeal, buildSideEffect } from '@weektide/core/test/builders';
import { strFromU8, unzipSync } from 'fflate';
import { openImportWithFile } from '../../../test/importFlow';
import { doubleTapButton, openRoute, pressButton, runAndSettle } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const LOGS = [
  { type: 'dose', payload: buildDose() },
  { type: 'meal', payload: buildMeal({ name: '=Crème brûlée 🍮' }) },
  { type: 'sideEffect', id: '2027-01-08:nausea', payload: buildSideEffect() },
  { type: 'water', payload: { date: '2027-01-08', ml: 250 } },
  { type: 'weight', id: '2027-01-07', payload: { date: '2027-01-07', kg: 89.6 } },
];

async function openExport(appOptions) {
  const phone = await renderApp({ records: LOGS, ...appOptions });
  await openRoute('/export');
  return phone;
}

test('shares every record while expired and offline', async () => {
  const phone = await openExport({ account: { entitlement: 'expired' } });
  await runAndSettle(() => phone.setOnline(false));

  await pressButton('Export everything');

  const [{ fileName, content }] = phone.services.fileExchange.sharedFiles;
  const { records } = JSON.parse(strFromU8(unzipSync(content)['weektide-records.json']));
  expect(fileName).toBe('weektide-2027-01-08.zip');
  expect(records.map(({ type }) => type).sort()).toEqual([
    'dose',
    'meal',
    'medicationPlan',
    'profile',
    'sideEffect',
    'targets',
    'water',
    'weight',
  ]);
});

test('an export restores the logs in an empty account', async () => {
  const oldPhone = await openExport();
  await pressButton('Export everything');
  screen.unmount();

  const newPhone = await openImportWithFile(oldPhone.services.fileExchange.sharedFiles[0].content);
  await pressButton('Import 5 entries');

  expect(LOGS.flatMap(({ type }) => newPhone.listPayloads(type))).toEqual(
    LOGS.map(({ payload }) => payload),
  );
});

test('a double tap opens one share sheet', async () => {
  const phone = await openExport();

  await doubleTapButton('Export everything');

  expect(phone.services.fileExchange.sharedFiles).toHaveLength(1);
});

test('a failed export says what to do', async () => {
  const phone = await openExport();
  phone.services.fileExchange.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Export everything');

  expect(screen.getByText(/free space, then try again/)).toBeOnTheScreen();
});
