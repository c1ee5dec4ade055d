import { screen } from '@testing-library/react-native';
import { chooseOption, openRoute, pressButton, typeText } from '../../../../test/interactions';
import {
  buildLibraryRecord,
  enterMeal,
  getCaloriesField,
  openAddMeal,
  scanBarcode,
} from '../../../../test/meals';

const UPC_A = '041196133066';
const GTIN = '00041196133066';
const PRODUCT = { name: 'Crackers', kcal: 462, proteinG: 10, carbsG: 65, fatG: 18, basis: '100g' };

/** The stub server answers 404 for any other barcode. */
function openWithProduct({ gtin = GTIN, getProduct = () => [200, PRODUCT], records } = {}) {
  const handlers = { [`GET /food/barcode/${gtin}`]: getProduct };
  return openAddMeal({ tab: 'Barcode', handlers, records });
}

async function typeBarcode(digits) {
  await typeText('Or type the barcode', digits);
  await pressButton('Look up');
}

test('acceptance 6: a barcode with no match offers a label scan and manual entry', async () => {
  await openAddMeal({ tab: 'Barcode' });

  await scanBarcode(UPC_A);

  expect(screen.getByText('No match for this barcode')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan label' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Enter manually' })).toBeEnabled();
});

test('a food entered for an unmatched barcode is found by the next scan', async () => {
  await openAddMeal({ tab: 'Barcode' });
  await scanBarcode(UPC_A);
  await enterMeal('Local granola', '210');
  await pressButton('Save meal');
  await openRoute('/log/meal?tab=barcode');

  await scanBarcode(`0${UPC_A}`);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Local granola');
});

test('a label scanned for an unmatched barcode is saved to the library with it', async () => {
  const phone = await openAddMeal({ tab: 'Barcode' });
  await scanBarcode(UPC_A);
  await pressButton('Scan label');
  await pressButton('Take photo');

  await pressButton('Save meal');

  expect(phone.listPayloads('libraryItem')).toMatchObject([{ kcal: 520, barcode: GTIN }]);
});

test('a meal entered from Describe does not take an unmatched barcode', async () => {
  const phone = await openAddMeal({ tab: 'Barcode' });
  await scanBarcode(UPC_A);
  await chooseOption('Describe');
  await enterMeal('Soup', '250');

  await pressButton('Save meal');

  expect(phone.listPayloads('libraryItem')).toEqual([]);
});

test('a photo taken before the scan is saved with the meal', async () => {
  const phone = await openWithProduct();
  await chooseOption('Photo');
  await pressButton('Take photo');
  await chooseOption('Barcode');
  await scanBarcode(UPC_A);

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toMatchObject([{ photoKey: expect.any(String) }]);
});

test("the library's food wins over the server's", async () => {
  await openWithProduct({ records: [buildLibraryRecord('My crackers', { barcode: GTIN })] });

  await scanBarcode(UPC_A);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('My crackers');
});

test('a repeated UPC-E scan is expanded and looked up once', async () => {
  const getProduct = jest.fn(() => [200, PRODUCT]);
  await openWithProduct({ gtin: '00012345000065', getProduct });

  await scanBarcode('01234565', 'upc_e');

  expect(getProduct).toHaveBeenCalledTimes(1);
});

test('eight typed digits that are no known UPC-E are looked up as EAN-8', async () => {
  await openWithProduct({ gtin: '00000001234565' });

  await typeBarcode('0123 4565');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crackers');
});

test('typed digits with a wrong check digit are refused beside the field', async () => {
  await openWithProduct();

  await typeBarcode('041196133067');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn't a valid barcode/);
});

test('a lookup that did not reach the server can be repeated', async () => {
  const phone = await openWithProduct();
  phone.isOnline = false;
  await scanBarcode(UPC_A);
  phone.isOnline = true;

  await pressButton('Try again');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crackers');
});

test.each([
  [{ basis: '100g' }, 'Per 100 g'],
  [{ basis: 'serving', servingG: 28 }, 'Per serving, 28 g'],
])('Review states the basis %j', async (fields, expectedText) => {
  await openWithProduct({ getProduct: () => [200, { ...PRODUCT, ...fields }] });

  await scanBarcode(UPC_A);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('28 g of a product with 462 kcal per 100 g is 129 kcal', async () => {
  await openWithProduct();
  await scanBarcode(UPC_A);

  await typeText('Amount eaten, g', '28');

  expect(getCaloriesField()).toHaveDisplayValue('129');
});
