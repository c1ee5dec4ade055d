import { screen } from '@testing-library/react-native';
import { finishOnboardingWithTrial, signInToStubServer } from './flows';
import { runAndSettle } from './interactions';
import { createPhoneWithStubServer, launchApp } from './renderApp';

/** Signs a new user in to a stub server, and stops on the first question. Returns their phone. */
export async function startOnboarding(locale = {}) {
  const phone = createPhoneWithStubServer({ locale, account: { entitlement: 'none' } });
  await launchApp(phone);
  await signInToStubServer();
  await screen.findByText('Your medicine');
  await runAndSettle();
  return phone;
}

/** Takes a new user of a stub server from Welcome to Today, on a trial. Returns their phone. */
export async function completeOnboarding() {
  const phone = await startOnboarding();
  await finishOnboardingWithTrial();
  return phone;
}
