import type { Severity } from '@weektide/core/records/dailyLogs';
import { useTheme } from './theme';

type SeverityColors = Record<Severity, { fill: string; text: string }>;

/** A stronger rating has more contrast with the card, so the order does not depend on hue. */
const lightColors: SeverityColors = {
  1: { fill: '#FEF3C7', text: '#78350F' },
  2: { fill: '#FDBA74', text: '#431407' },
  3: { fill: '#9A3412', text: '#FFFFFF' },
};

const darkColors: SeverityColors = {
  1: { fill: '#453713', text: '#FDE68A' },
  2: { fill: '#9A4A0B', text: '#FFFFFF' },
  3: { fill: '#FDBA74', text: '#431407' },
};

export function useSeverityColors(): SeverityColors {
  return useTheme().isDark ? darkColors : lightColors;
}
