import { screen } from '@testing-library/react-native';
import { answerOnboarding } from './flows';
import { pressButton, runAndSettle, typeText } from './interactions';
import { createPhoneWithStubServer, launchApp } from './renderApp';

/** Signs a new user in to a stub server, and stops on the first question. Returns their phone. */
export async function startOnboarding(locale = {}) {
  const phone = createPhoneWithStubServer({ locale, account: { entitlement: 'none' } });
  await launchApp(phone);
  await typeText('Email', 'user@example.com');
  await pressButton('Send code');
  await typeText('Code', '123456');
  await screen.findByText('Your medicine');
  await runAndSettle();
  return phone;
}

/** Takes a new user of a stub server from Welcome to Today, on a trial. Returns their phone. */
export async function completeOnboarding() {
  const phone = await startOnboarding();
  await answerOnboarding();
  await pressButton('Save my plan');
  await pressButton('Start free trial');
  await screen.findByText('Due today');
  await runAndSettle();
  return phone;
}
