import type { LocalValues } from '@/db/localValues';

const OFFER_NAMES = ['doseReminderOffer', 'importOffer'] as const;
export type OfferName = (typeof OFFER_NAMES)[number];

export function openAllOffers(localValues: LocalValues): void {
  for (const name of OFFER_NAMES) localValues.setValue(name, true);
}

export function isOfferOpen(localValues: LocalValues, name: OfferName): boolean {
  return localValues.getValue<boolean>(name) ?? false;
}

export function closeOffer(localValues: LocalValues, name: OfferName): void {
  localValues.setValue(name, false);
}
