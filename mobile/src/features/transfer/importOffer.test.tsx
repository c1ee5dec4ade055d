import { screen } from '@testing-library/react-native';
import { answerOnboarding } from '../../../test/flows';
import { pressButton, typeText } from '../../../test/interactions';
import { createPhoneWithStubServer, launchApp, restartApp } from '../../../test/renderApp';

async function completeOnboarding() {
  const phone = createPhoneWithStubServer({ account: { entitlement: 'none' } });
  await launchApp(phone);
  await typeText('Email', 'user@example.com');
  await pressButton('Send code');
  await typeText('Code', '123456');
  await screen.findByText('Your medicine');
  await answerOnboarding();
  await pressButton('Save my plan');
  await pressButton('Start free trial');
  await screen.findByText('Coming from another app?');
  return phone;
}

test('the offer after onboarding opens Import', async () => {
  await completeOnboarding();

  await pressButton('Import my history');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('a dismissed offer does not return', async () => {
  const phone = await completeOnboarding();

  await pressButton('Dismiss: Coming from another app?');
  await restartApp(phone);

  expect(screen.queryByText('Coming from another app?')).not.toBeOnTheScreen();
});
