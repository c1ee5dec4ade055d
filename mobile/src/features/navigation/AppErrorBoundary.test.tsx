import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createSignedInPhone, launchApp } from '../../../test/renderApp';

test('a database that fails to open offers a retry, which keeps the session', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createSignedInPhone();
  jest
    .spyOn(phone.services.sqliteFiles, 'openDatabase')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(phone);

  await pressButton('Try again');

  expect(await screen.findByText('Due today')).toBeOnTheScreen();
});
