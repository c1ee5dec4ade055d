import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { completeOnboarding } from '../../../test/onboardingFlows';
import { restartApp } from '../../../test/renderApp';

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
