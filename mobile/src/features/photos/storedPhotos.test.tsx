import { screen, waitFor } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import { Image } from 'expo-image';
import { CAMERA_PHOTO_URI } from '../../../test/fakes/fakeCameraServices';
import { doubleTapButton, openTab, pressButton, runAndSettle } from '../../../test/interactions';
import { buildErrorResponse, openAddMeal } from '../../../test/meals';
import { createSignedInPhone, launchApp, renderApp, restartApp } from '../../../test/renderApp';

const getThumbnail = () => screen.UNSAFE_getByType(Image);

const listQueuedKeys = (phone) =>
  phone.services.photoFiles.listQueued(phone.server.signIn.userId).map(({ photoKey }) => photoKey);

/** Returns the list that receives each accepted form. `responses` overrides the answer by key. */
function acceptUploads(phone, responses = {}) {
  const uploads = [];
  phone.server.handlers['POST /media'] = ({ data }) => {
    const { photoKey, image } = Object.fromEntries(data);
    if (responses[photoKey]) return responses[photoKey];
    uploads.push({ photoKey, image });
    return [200, { photoKey }];
  };
  return uploads;
}

/** Stops on Review meal. The server's media storage is down. */
async function reviewPhoto() {
  const handlers = { 'POST /media': () => buildErrorResponse(503, 'media_unavailable') };
  const phone = await openAddMeal({ tab: 'Label', handlers });
  await pressButton('Take photo');
  return phone;
}

test("a saved photo is uploaded under the meal's key", async () => {
  const phone = await reviewPhoto();
  const uploads = acceptUploads(phone);

  await pressButton('Save meal');

  const [{ photoKey }] = phone.listPayloads('meal');
  expect(uploads).toEqual([{ photoKey, image: CAMERA_PHOTO_URI }]);
});

test('a double tap on Save queues one photo', async () => {
  const phone = await reviewPhoto();

  await doubleTapButton('Save meal');

  expect(listQueuedKeys(phone)).toHaveLength(1);
});

test('while uploads fail, the meal shows its photo from the local file', async () => {
  await reviewPhoto();

  await pressButton('Save meal');

  expect(getThumbnail().props.source).toEqual({ uri: CAMERA_PHOTO_URI });
});

describe('the sync state in Settings', () => {
  async function savePhotoAndOpenSettings() {
    const phone = await reviewPhoto();
    await pressButton('Save meal');
    await openTab('Settings');
    return phone;
  }

  test('counts a photo whose upload failed', async () => {
    await savePhotoAndOpenSettings();

    expect(screen.getByText('1 photo waiting')).toBeVisible();
  });

  test('is up to date once the photo is uploaded', async () => {
    const phone = await savePhotoAndOpenSettings();
    acceptUploads(phone);

    await runAndSettle(() => phone.setOnline(true));

    expect(screen.getByText('Up to date')).toBeVisible();
  });
});

test.each([
  ['a restart', restartApp],
  ['a reconnect', (phone) => runAndSettle(() => phone.setOnline(true))],
])('a failed upload is repeated after %s', async (_, triggerRetry) => {
  const phone = await reviewPhoto();
  await pressButton('Save meal');
  const uploads = acceptUploads(phone);

  await triggerRetry(phone);

  expect(uploads).toHaveLength(1);
  expect(listQueuedKeys(phone)).toEqual([]);
});

test.each([
  [400, 'invalid_image', []],
  [500, 'internal_error', ['first']],
])('a photo answered with %i %s does not block the next', async (status, code, expectedQueue) => {
  const phone = await createSignedInPhone();
  for (const photoKey of ['first', 'second'])
    phone.services.photoFiles.enqueue(phone.server.signIn.userId, photoKey, CAMERA_PHOTO_URI);
  const uploads = acceptUploads(phone, { first: buildErrorResponse(status, code) });

  await launchApp(phone);

  expect(uploads).toMatchObject([{ photoKey: 'second' }]);
  expect(listQueuedKeys(phone)).toEqual(expectedQueue);
});

test('a removed photo is neither saved nor queued', async () => {
  const phone = await reviewPhoto();
  await pressButton('Remove photo');

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toMatchObject([{ photoKey: null }]);
  expect(listQueuedKeys(phone)).toEqual([]);
});

test('a meal whose photo cannot be stored is saved without it, and says so', async () => {
  const phone = await reviewPhoto();
  phone.services.photoFiles.enqueue = () => {
    throw new Error('No space left on device');
  };

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toMatchObject([{ kcal: 520, photoKey: null }]);
  expect(screen.getByText("Meal saved, but its photo couldn't be kept")).toBeOnTheScreen();
});

describe('on a second device', () => {
  const options = {
    serverUrl: 'https://weektide.test',
    records: [{ type: 'meal', payload: buildMeal({ photoKey: 'photo-1' }) }],
  };

  test('the photo loads from the server with the token', async () => {
    await renderApp(options);

    expect(getThumbnail().props.source).toMatchObject({
      uri: 'https://weektide.test/media/photo-1',
      headers: { Authorization: 'Bearer token' },
    });
  });

  test('a photo that has not arrived yet is requested again', async () => {
    await renderApp(options);
    const firstImage = getThumbnail().instance;

    await runAndSettle(() => firstImage.props.onError({ error: '404' }));

    await waitFor(() => expect(getThumbnail().instance === firstImage).toBe(false));
  });
});
