import { screen } from '@testing-library/react-native';
import { GALLERY_PHOTO_URI } from '../../../test/fakes/fakeCameraServices';
import { chooseOption, pressButton, runAndSettle } from '../../../test/interactions';
import { openAddMeal, queryCamera } from '../../../test/meals';

const openDenied = (permissions) =>
  openAddMeal({ tab: 'Photo', permissions: { isCameraGranted: false, ...permissions } });

test('the light button turns the torch on', async () => {
  await openAddMeal({ tab: 'Label' });

  await pressButton('Turn on light');

  expect(queryCamera().props.isTorchOn).toBe(true);
});

test('the camera is released while another screen is on top', async () => {
  await openAddMeal({ tab: 'Photo' });

  await pressButton('Enter manually');

  expect(queryCamera()).toBeNull();
});

test('with the camera denied, a photo can come from the gallery', async () => {
  await openDenied();
  await screen.findByText(/uses the camera only to/);

  await pressButton('Choose from gallery');

  expect(screen.getByLabelText('Meal photo').props.source).toEqual([{ uri: GALLERY_PHOTO_URI }]);
});

test('with the gallery denied too, only text entry is offered', async () => {
  await openDenied({ isGalleryDenied: true });

  expect(screen.queryByRole('button', { name: 'Choose from gallery' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Describe the meal' })).toBeEnabled();
});

test('the camera starts on return from granting it in system settings', async () => {
  const phone = await openDenied();
  phone.services.camera.permissions = { isCameraGranted: true, isGalleryDenied: false };

  await runAndSettle(phone.enterForeground);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('a camera that fails to start offers the gallery', async () => {
  await openAddMeal({ tab: 'Photo' });

  await runAndSettle(() => queryCamera().props.onError(new Error('In use')));

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled();
});

test('an unreadable gallery file shows an error', async () => {
  const phone = await openAddMeal();
  phone.services.camera.pickPhoto = () => Promise.reject(new Error('Not an image'));
  await chooseOption('Photo');

  await pressButton('Choose from gallery');

  expect(screen.getByText("Couldn't get that photo. Please try again.")).toBeOnTheScreen();
});
