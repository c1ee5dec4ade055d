import { screen, waitFor } from '@testing-library/react-native';
import { chooseFile, openImportWithFile, readSample } from '../../../test/importFlow';
import { openRoute, pressButton, runAndSettle } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function pickStubFile(file) {
  const phone = await renderApp();
  phone.services.fileExchange.pickFile = async () => ({
    name: 'history.csv',
    sizeBytes: 100,
    ...file,
  });
  await openRoute('/import');
  await pressButton('Choose a file');
  return phone;
}

test('the preview shows counts, the date range, samples and skipped rows', async () => {
  await openImportWithFile(readSample('shotsy-lbs.csv'));

  expect(screen.getByRole('heading', { name: '9 entries to add' })).toBeOnTheScreen();
  expect(screen.getByText('Mar 2, 2026 – Mar 16, 2026')).toBeOnTheScreen();
  expect(screen.getByText('4 entries, such as these')).toBeOnTheScreen();
  expect(screen.getByText('Tirzepatide 5 mg')).toBeOnTheScreen();
  expect(screen.getByText('Line 6')).toBeOnTheScreen();
  expect(screen.getByText('There is nothing to import.')).toBeOnTheScreen();
});

test('canceling the preview saves nothing', async () => {
  const phone = await openImportWithFile(readSample('shotsy-lbs.csv'));

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  expect(phone.listPayloads('dose')).toEqual([]);
});

test('asks for the date order and the unit, and uses both answers', async () => {
  const phone = await openImportWithFile('Date,Weight\n03/02/2026,200');

  await pressButton(/^Day first/);
  await screen.findByText('Which unit is the weight “200” in?');
  await pressButton('Pounds (lb)');
  await screen.findByText('1 entry to add');
  await pressButton('Import 1 entry');

  expect(phone.listPayloads('weight')).toEqual([{ date: '2026-02-03', kg: 90.718 }]);
});

test('an answer can be changed from the preview', async () => {
  await openImportWithFile('Date,Weight\n2026-03-02,200');
  await pressButton('Kilograms (kg)');
  await screen.findByText('200 kg');

  await pressButton('Change my answer');

  expect(await screen.findByRole('button', { name: 'Pounds (lb)' })).toBeOnTheScreen();
});

test('an answer is not applied to the next file', async () => {
  const phone = await openImportWithFile(readSample('happy-scale.csv'));
  await pressButton('Pounds (lb)');
  await screen.findByText('3 entries to add');
  await pressButton('Cancel');

  await chooseFile(phone, readSample('openscale-v3.csv'));

  expect(screen.getByText('Which unit is the weight “103.7” in?')).toBeOnTheScreen();
});

test('every skipped row can be shown', async () => {
  await openImportWithFile(`Date,Weight (kg)\n${'soon,90\n'.repeat(8)}`);

  await pressButton('Show more');

  expect(screen.getAllByText(/^Line \d$/)).toHaveLength(8);
});

test('a file that is not a table is refused with the reason', async () => {
  await openImportWithFile([0xff, 0xd8, 0xff, 0xe0]);

  expect(screen.getByRole('alert')).toHaveTextContent(/isn't a table/);
});

test('a file over 20 MB is refused without being read', async () => {
  const readBytes = jest.fn();

  await pickStubFile({ sizeBytes: 20_000_001, readBytes });

  expect(screen.getByRole('alert')).toHaveTextContent(/larger than 20 MB/);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be opened says what to do', async () => {
  await pickStubFile({ readBytes: () => Promise.reject(new Error('ENOENT')) });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Save a copy on this phone/);
});

describe('a large file', () => {
  const bytes = new Uint8Array(
    Buffer.from(`Date,Food,Calories\n${'2026-03-02,Egg,78\n'.repeat(10_000)}`),
  );

  async function pickPendingFile() {
    let resolveBytes;
    const phone = await pickStubFile({
      readBytes: () => new Promise((resolve) => (resolveBytes = resolve)),
    });
    return { phone, resolveBytes };
  }

  test('shows progress while it is read', async () => {
    const { resolveBytes } = await pickPendingFile();
    const percentages = new Set();

    resolveBytes(bytes);
    await waitFor(
      () => {
        const progressBar = screen.queryByLabelText('Reading history.csv');
        if (progressBar) percentages.add(progressBar.props['aria-valuenow']);
        expect(progressBar === null).toBe(true);
      },
      { interval: 1 },
    );

    expect(percentages.size).toBeGreaterThan(2);
  });

  test('can be canceled while it is read', async () => {
    const { phone, resolveBytes } = await pickPendingFile();

    await pressButton('Cancel');
    await runAndSettle(() => resolveBytes(bytes));

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
    expect(phone.reportedErrors).toEqual([]);
  });
});
