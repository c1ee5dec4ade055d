import { screen } from '@testing-library/react-native';
import { chooseOption, pickValue, pressButton, runAndSettle, typeText } from './interactions';
import { launchApp } from './renderApp';
import { createTestPhone } from './testPhone';

async function requestCode(email) {
  await typeText('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
}

/** From Welcome, signs in to the stub server. */
export async function signInToStubServer() {
  await requestCode('user@example.com');
  await typeText('Code', '123456');
}

/** From Welcome, signs in to the real `server` with the code that it emails. */
export async function signInThroughScreens(server, email) {
  await requestCode(email);
  await typeText('Code', await server.runCommand('getLatestCode', { email }));
}

export async function answerMedicineStep() {
  await chooseOption(/^Wegovy$/);
  await pressButton('Continue');
}

export async function answerDoseStep() {
  await chooseOption('1 mg');
  await chooseOption("I've taken a dose");
  await pickValue('Last dose date', '2027-01-01');
  await pressButton('Continue');
}

export async function answerMedicationSteps() {
  await answerMedicineStep();
  await answerDoseStep();
}

export async function answerBodyStep({ birthYear = '1987', heightCm = '165' } = {}) {
  await chooseOption('Female');
  await typeText('Birth year', birthYear);
  await typeText('Height, cm', heightCm);
  await pressButton('Continue');
}

export async function answerWeightStep({ currentKg = '90', goalKg = '75' } = {}) {
  await typeText('Current weight, kg', currentKg);
  await typeText('Goal weight, kg', goalKg);
  await pressButton('Continue');
}

export async function answerActivityStep() {
  await chooseOption('Moderate');
  await pressButton('Continue');
}

/** Answers every question as a woman of 40, 165 cm and 90 kg, and stops on the plan summary. */
export async function answerOnboarding() {
  await answerMedicationSteps();
  await answerBodyStep();
  await answerWeightStep();
  await answerActivityStep();
}

/** Goes from the first question to Today. */
export async function finishOnboardingWithTrial() {
  await answerOnboarding();
  await pressButton('Save my plan');
  await pressButton('Start free trial');
  await screen.findByText('Due today');
  await runAndSettle();
}

/** Takes a new user of the real `server` from Welcome to Today, on a trial. Returns their phone. */
export async function signUpThroughScreens(server, email) {
  const phone = createTestPhone({ serverUrl: server.url });
  await launchApp(phone);
  await signInThroughScreens(server, email);
  await screen.findByText('Your medicine');
  await finishOnboardingWithTrial();
  return phone;
}
