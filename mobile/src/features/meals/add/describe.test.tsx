import { screen } from '@testing-library/react-native';
import { chooseOption, pressButton, runAndSettle, typeText } from '../../../../test/interactions';
import {
  buildErrorResponse,
  buildLibraryRecord,
  ESTIMATE,
  openAddMeal,
  queryCamera,
} from '../../../../test/meals';
import { PaywallScreen } from '../../billing/PaywallScreen';

async function estimateDescription(text) {
  await typeText('What did you eat?', text);
  await pressButton('Estimate');
}

test('a described meal is estimated, saved and shown on Today', async () => {
  const postEstimate = jest.fn(() => [200, ESTIMATE]);
  await openAddMeal({ handlers: { 'POST /estimate': postEstimate } });
  await estimateDescription('chicken and rice');

  await pressButton('Save meal');

  expect(postEstimate.mock.calls[0][0].data).toBe('{"kind":"text","text":"chicken and rice"}');
  expect(screen.getByLabelText('Calories: 520 of 1,855')).toBeOnTheScreen();
});

test('a search result shown while typing is saved in its usual portion', async () => {
  const food = { ...ESTIMATE, id: '1', servingG: 300, portions: [{ label: '1 bowl', grams: 300 }] };
  const searchFoods = ({ params }) => [200, { foods: params.query === 'chick' ? [food] : [] }];
  const phone = await openAddMeal({ handlers: { 'GET /food/search': searchFoods } });
  await typeText('What did you eat?', 'ch');
  await typeText('What did you eat?', 'chick');
  await screen.findByText('1 bowl · 300 g');

  await pressButton('Chicken and rice');
  await pressButton('Save meal');

  expect(phone.listPayloads('meal')[0].items).toEqual([
    { ...ESTIMATE, fiberG: null, grams: 300, portionLabel: '1 bowl' },
  ]);
});

test('a failed estimate keeps the description', async () => {
  await openAddMeal({
    handlers: { 'POST /estimate': () => buildErrorResponse(422, 'estimate_failed') },
  });
  await estimateDescription('a stapler');

  await pressButton('Describe the meal');

  expect(screen.getByLabelText('What did you eat?')).toHaveDisplayValue('a stapler');
});

test('a 402 opens the paywall', async () => {
  const phone = await openAddMeal({
    handlers: { 'POST /estimate': () => buildErrorResponse(402, 'entitlement_required') },
  });
  phone.server.account = { ...phone.server.account, entitlement: 'expired' };

  await estimateDescription('toast');

  expect(screen.UNSAFE_queryByType(PaywallScreen)).not.toBeNull();
});

test('offline, a library food is found and saved in another portion', async () => {
  const phone = await openAddMeal({ records: [buildLibraryRecord('Shake', { kcal: 160 })] });
  await runAndSettle(() => phone.setOnline(false));
  await typeText('What did you eat?', 'sha');
  await pressButton('Shake');
  await pressButton('Larger portion');

  await pressButton('Save meal');

  expect(phone.listPayloads('meal')).toMatchObject([{ kcal: 200, libraryItemId: 'Shake' }]);
});

test.each(['Photo', 'Barcode', 'Label'])('offline, %s is disabled with a note', async (tab) => {
  const phone = await openAddMeal();
  await runAndSettle(() => phone.setOnline(false));

  await chooseOption(tab);

  expect(screen.getByText(/estimates need a connection/)).toBeOnTheScreen();
  expect(queryCamera()).toBeNull();
  expect(screen.getByRole('button', { name: 'Enter manually' })).toBeEnabled();
});
