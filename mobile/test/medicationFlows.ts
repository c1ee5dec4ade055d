import { screen } from '@testing-library/react-native';
import { openTab, pressButton, runAndSettle } from './interactions';
import { renderApp } from './renderApp';

export async function openMedicationTab(options) {
  const phone = await renderApp(options);
  await openTab('Medication');
  return phone;
}

/** Opens the `DatePickerRow` titled `title`, and picks `date`. */
export async function pickRowDate(title, date) {
  await pressButton(new RegExp(`^${title}`));
  await runAndSettle(() => screen.UNSAFE_getByType('DateTimePicker').props.onConfirm(date));
}
