import { screen } from '@testing-library/react-native';
import {
  answerActivityStep,
  answerBodyStep,
  answerMedicationSteps,
  answerOnboarding,
  answerWeightStep,
} from '../../../test/flows';
import {
  chooseOption,
  pickValue,
  pressButton,
  setSwitch,
  typeText,
} from '../../../test/interactions';
import { startOnboarding } from '../../../test/onboardingFlows';

test('acceptance 1: the plan of a woman of 40, 165 cm and 90 kg has 108 g protein and 3,150 ml water', async () => {
  await startOnboarding();

  await answerOnboarding();

  expect(screen.getByText('108 g')).toBeOnTheScreen();
  expect(screen.getByText('3,150 ml')).toBeOnTheScreen();
  expect(screen.getByText('1,855 kcal')).toBeOnTheScreen();
});

test('a user who has not started counts down to the first dose', async () => {
  await startOnboarding();
  await chooseOption('Mounjaro');
  await pressButton('Continue');
  await chooseOption('2.5 mg');
  await chooseOption("I haven't started yet");
  await pickValue('First dose date', '2027-01-11');
  await pressButton('Continue');
  await answerBodyStep();
  await answerWeightStep();
  await answerActivityStep();

  await pressButton('Save my plan');
  await pressButton('Start free trial');

  expect(await screen.findByText('Due in 3 days')).toBeOnTheScreen();
});

test('an earlier start is stored with its own date and weight', async () => {
  const phone = await startOnboarding();
  await answerMedicationSteps();
  await answerBodyStep();
  await setSwitch('I started earlier', true);
  await pickValue('Start date', '2026-10-02');
  await typeText('Starting weight, kg', '93,5');
  await answerWeightStep();
  await answerActivityStep();

  await pressButton('Save my plan');

  expect(phone.listPayloads('profile')).toMatchObject([
    { startDate: '2026-10-02', startWeightKg: 93.5 },
  ]);
});

test('a compounded dose above every listed strength asks for confirmation', async () => {
  const phone = await startOnboarding();
  await chooseOption(/^Semaglutide$/);
  await pressButton('Continue');
  await typeText('Dose, mg', '20');
  await chooseOption("I've taken a dose");

  await pressButton('Continue');

  expect(phone.confirmation.message).toMatch('20 mg is above the highest listed strength, 7.2 mg');
});

test('a US phone takes pounds, and keeps them as typed', async () => {
  await startOnboarding({ regionCode: 'US' });
  await answerMedicationSteps();
  await chooseOption('Centimeters');
  await answerBodyStep();

  for (const text of ['1', '16', '165']) await typeText('Goal weight, lb', text);

  expect(screen.getByLabelText('Goal weight, lb')).toHaveDisplayValue('165');
});

test('an invalid answer keeps the step open and says why', async () => {
  await startOnboarding();
  await answerMedicationSteps();

  await answerBodyStep({ birthYear: '2010' });

  expect(screen.getByRole('alert')).toHaveTextContent(/aged 18 or over/);
});

test('going back keeps the answers', async () => {
  await startOnboarding();
  await answerMedicationSteps();
  await answerBodyStep();

  await pressButton('Back');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1987');
});
