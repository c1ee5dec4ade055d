import { screen } from '@testing-library/react-native';
import { buildMeal } from '@weektide/core/test/builders';
import { AxiosError } from 'axios';
import { pressButton, runAndSettle, typeText } from '../../../../test/interactions';
import { CAMERA_PHOTO_URI } from '../../../../test/fakes/fakeCameraServices';
import {
  buildErrorResponse,
  ESTIMATE,
  getCaloriesField,
  openAddMeal,
} from '../../../../test/meals';

const refuseEstimate = () => buildErrorResponse(422, 'estimate_failed');

async function takePhoto(tab, postEstimate, options) {
  const phone = await openAddMeal({
    tab,
    handlers: { 'POST /estimate': postEstimate },
    ...options,
  });
  await pressButton('Take photo');
  return phone;
}

test("acceptance 5: a photo's estimate changed to 450 kcal adds 450 to the ring", async () => {
  const records = [{ type: 'meal', payload: buildMeal({ kcal: 300 }) }];
  await takePhoto('Photo', () => [200, ESTIMATE], { records });
  await pressButton('Estimate');

  await typeText('Calories, kcal', '450');
  await pressButton('Save meal');

  expect(screen.getByLabelText('Calories: 750 of 1,855')).toBeOnTheScreen();
});

test('the photo is sent with its hint', async () => {
  const postEstimate = jest.fn(() => [200, ESTIMATE]);
  await takePhoto('Photo', postEstimate);
  await typeText('Add a hint (optional)', 'half eaten');

  await pressButton('Estimate');

  expect(Object.fromEntries(postEstimate.mock.calls[0][0].data)).toEqual({
    kind: 'photo',
    text: 'half eaten',
    image: CAMERA_PHOTO_URI,
  });
});

test('a label is sent as soon as it is photographed, with a timeout of 20 s', async () => {
  const postEstimate = jest.fn(() => [200, ESTIMATE]);

  await takePhoto('Label', postEstimate);

  const [{ data, timeout }] = postEstimate.mock.calls[0];
  expect([data.get('kind'), timeout]).toEqual(['label', 20_000]);
});

test.each([
  ['a refusal', refuseEstimate],
  ['a timeout', () => Promise.reject(new AxiosError('Timeout', 'ETIMEDOUT'))],
])('%s shows the failure message with empty fields', async (_, postEstimate) => {
  await takePhoto('Label', postEstimate);

  expect(
    screen.getByText("Couldn't estimate — enter values or describe the meal"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(getCaloriesField()).toHaveDisplayValue('');
});

test('after a failure, typed values are saved with the photo', async () => {
  const phone = await takePhoto('Label', refuseEstimate);
  await typeText('Name', 'Granola');
  await typeText('Calories, kcal', '210');

  await pressButton('Save meal');

  const [{ photoKey }] = phone.listPayloads('meal');
  expect(phone.services.photoFiles.photos).toMatchObject([{ photoKey, uri: CAMERA_PHOTO_URI }]);
});

test('after a failure, a described meal is saved with the photo', async () => {
  const phone = await takePhoto('Photo', refuseEstimate);
  await pressButton('Estimate');
  phone.server.handlers['POST /estimate'] = () => [200, ESTIMATE];
  await pressButton('Describe the meal');
  await typeText('What did you eat?', 'chicken and rice');
  await pressButton('Estimate');

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toMatchObject([{ kcal: 520, photoKey: expect.any(String) }]);
});

test('Cancel aborts the request, ignores its answer and keeps the photo', async () => {
  let sendResponse;
  const postEstimate = jest.fn(() => new Promise((resolve) => (sendResponse = resolve)));
  await takePhoto('Photo', postEstimate);
  await pressButton('Estimate');

  await pressButton('Cancel');
  await runAndSettle(() => sendResponse([200, ESTIMATE]));

  expect(postEstimate.mock.calls[0][0].signal.aborted).toBe(true);
  expect(screen.queryByText('Review meal')).toBeNull();
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('without a vision model, a few words are estimated and the photo is attached', async () => {
  const postEstimate = jest.fn(() => [200, ESTIMATE]);
  const phone = await openAddMeal({
    tab: 'Photo',
    handlers: {
      'GET /estimate/capabilities': () => [200, { hasPhotoEstimator: false }],
      'POST /estimate': postEstimate,
    },
  });
  await screen.findByText(/Estimates from a photo alone aren't available/);
  await pressButton('Take photo');
  await typeText("What's in the photo?", 'chicken and rice');
  await pressButton('Estimate');

  await pressButton('Save meal');

  expect(postEstimate.mock.calls[0][0].data).toBe('{"kind":"text","text":"chicken and rice"}');
  expect(phone.listPayloads('meal')).toMatchObject([{ kcal: 520, photoKey: expect.any(String) }]);
});
