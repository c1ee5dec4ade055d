import { screen } from '@testing-library/react-native';
import { CAMERA_PHOTO_URI } from '../../../test/fakes/fakeCameraServices';
import { signInToStubServer } from '../../../test/flows';
import {
  answerConfirmation,
  chooseOption,
  openTab,
  pressButton,
  runAndSettle,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

test('Sign out warns of a photo that is not uploaded', async () => {
  const phone = await renderApp();
  await openTab('Settings');
  phone.services.photoFiles.enqueue(phone.server.signIn.userId, 'photo', CAMERA_PHOTO_URI);

  await pressButton('Sign out');

  expect(phone.confirmation.message).toMatch(/^1 photo has not reached your account/);
});

test.each([
  [true, 'will be removed from this phone'],
  [false, 'stays on this phone'],
])('Sign out with isOnline %s says that the data %s', async (isOnline, expectedText) => {
  const phone = await renderApp();
  await runAndSettle(() => phone.setOnline(isOnline));
  await openTab('Settings');

  await pressButton('Sign out');

  expect(phone.confirmation.message).toContain(expectedText);
});

test('the next sign-in logs to today, not to the date selected before sign-out', async () => {
  const phone = await renderApp();
  await chooseOption(/January 5/);
  await openTab('Settings');
  await pressButton('Sign out');
  await answerConfirmation(phone, true);
  await signInToStubServer();
  await screen.findByLabelText('Today tab');
  await openTab('Today');

  await pressButton('Add 250 ml of water');

  expect(phone.listPayloads('water')).toEqual([{ date: '2027-01-08', ml: 250 }]);
});
