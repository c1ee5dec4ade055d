/** The account states that the dev panel can set, with their labels. */
export const ENTITLEMENT_PRESETS = [
  { name: 'none', label: 'No trial yet' },
  { name: 'trial', label: 'Trial' },
  { name: 'trialEnding', label: 'Trial ends in 2 minutes' },
  { name: 'active', label: 'Subscribed' },
  { name: 'expired', label: 'Expired' },
] as const;

export type EntitlementPreset = (typeof ENTITLEMENT_PRESETS)[number]['name'];
