export { RootLayout as default } from '@/features/navigation/RootLayout';

/** Puts the tabs under a deep-linked screen, so that it has a way back. */
export const unstable_settings = { anchor: '(tabs)' };
