import { getSideEffectId } from '@weektide/core/symptoms/symptoms';
import { buildSideEffect } from '@weektide/core/test/builders';
import { openTab, pressButton } from './interactions';

export function buildSideEffectRecord(fields) {
  const payload = buildSideEffect(fields);
  return { type: 'sideEffect', id: getSideEffectId(payload), payload };
}

/** Opens the report from Today, in two taps. */
export async function openReport() {
  await openTab('Progress');
  await pressButton(/^Report for your appointment/);
}
