import { useColorScheme } from 'react-native';

const lightColors = {
  background: '#F4F6FB',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#8492A6',
  text: '#0F172A',
  textSecondary: '#55637A',
  primary: '#1D5BE0',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3EDFE',
  hero: '#1D5BE0',
  onHero: '#FFFFFF',
  heroTint: '#1949B5',
  doseMarker: '#FDE68A',
  protein: '#0F766E',
  carbs: '#B45309',
  fat: '#7C3AED',
  waterTop: '#7DD3FC',
  waterBottom: '#0EA5E9',
  success: '#15803D',
  warning: '#B45309',
  warningTint: '#FEF6DC',
  danger: '#C81E1E',
  dangerTint: '#FDECEC',
  scrim: '#0B122080',
  toast: '#0F172A',
  onToast: '#F1F5F9',
  toastAction: '#A8CBFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0B1220',
  surface: '#141D31',
  border: '#24304A',
  inputBorder: '#64748B',
  text: '#F1F5F9',
  textSecondary: '#94A3B8',
  primary: '#60A5FA',
  onPrimary: '#0B1220',
  primaryTint: '#1D2E52',
  hero: '#1E40AF',
  heroTint: '#1A348C',
  protein: '#2DD4BF',
  carbs: '#FBBF24',
  fat: '#C4B5FD',
  success: '#4ADE80',
  warning: '#FBBF24',
  warningTint: '#33290F',
  danger: '#F87171',
  dangerTint: '#3A1A22',
  scrim: '#000000A6',
  toast: '#2B3A5C',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
