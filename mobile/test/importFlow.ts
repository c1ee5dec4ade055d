import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import { openRoute, pressButton } from './interactions';
import { renderApp } from './renderApp';

export function readSample(fileName) {
  return readFileSync(path.join(__dirname, '../../core/test/imports', fileName));
}

/** Picks a file named history.csv on the Import screen, and waits until it has been read. */
export async function chooseFile(phone, content) {
  phone.services.fileExchange.fileToPick = {
    name: 'history.csv',
    bytes: new Uint8Array(Buffer.from(content)),
  };
  await pressButton('Choose a file');
  await waitFor(() => expect(screen.queryByText('Reading your file…')).not.toBeOnTheScreen());
}

export async function openImportWithFile(content, appOptions) {
  const phone = await renderApp(appOptions);
  await openRoute('/import');
  await chooseFile(phone, content);
  return phone;
}
