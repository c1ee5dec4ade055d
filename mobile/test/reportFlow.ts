import { openTab, pressButton } from './interactions';

/** Opens the report from Today, in two taps. */
export async function openReport() {
  await openTab('Progress');
  await pressButton(/^Report for your appointment/);
}
