import { CAMERA_PHOTO_URI } from '../../../test/fakes/fakeCameraServices';
import { openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

test('Sign out warns of a photo that is not uploaded', async () => {
  const phone = await renderApp();
  await openTab('Settings');
  phone.services.photoFiles.enqueue(phone.server.signIn.userId, 'photo', CAMERA_PHOTO_URI);

  await pressButton('Sign out');

  expect(phone.confirmation.message).toMatch(/^1 photo has not reached your account/);
});
