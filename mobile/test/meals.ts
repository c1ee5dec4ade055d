import { screen } from '@testing-library/react-native';
import { chooseOption, openRoute, pressButton, runAndSettle, typeText } from './interactions';
import { createSignedInPhone, launchApp } from './renderApp';

export const ESTIMATE = {
  name: 'Chicken and rice',
  kcal: 520,
  proteinG: 43,
  carbsG: 50,
  fatG: 16,
};

export const buildErrorResponse = (status, code) => [status, { code, message: code }];

export function buildLibraryRecord(name, fields = {}) {
  const payload = { name, kcal: 160, proteinG: 30, carbsG: 4, fatG: 3, ...fields };
  return { type: 'libraryItem', id: name, payload };
}

/** Opens Add meal on `tab`. `handlers` extend the stub server's, and `permissions` the fake camera's. */
export async function openAddMeal({ tab, handlers, permissions, ...phoneOptions } = {}) {
  const phone = await createSignedInPhone(phoneOptions);
  Object.assign(phone.server.handlers, {
    'GET /estimate/capabilities': () => [200, { hasPhotoEstimator: true }],
    'GET /food/search': () => [200, { foods: [] }],
    'POST /estimate': () => [200, ESTIMATE],
    'POST /media': ({ data }) => [200, { photoKey: data.get('photoKey') }],
    ...handlers,
  });
  Object.assign(phone.services.camera.permissions, permissions);
  await launchApp(phone);
  await openRoute('/log/meal');
  if (tab) await chooseOption(tab);
  return phone;
}

/** From Add meal, opens manual entry and fills in the required fields. */
export async function enterMeal(name, kcalText) {
  await pressButton('Enter manually');
  await typeText('Name', name);
  await typeText('Calories, kcal', kcalText);
}

export const queryCamera = () => screen.UNSAFE_queryByType('CameraPreview');

/** Reports the barcode twice, as a real camera does while it is in view. */
export function scanBarcode(data, type = 'ean13') {
  const { onBarcode } = queryCamera().props;
  return runAndSettle(() => {
    onBarcode({ data, type });
    onBarcode({ data, type });
  });
}

export const getCaloriesField = () => screen.getByLabelText('Calories, kcal');
