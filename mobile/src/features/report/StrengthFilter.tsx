import { getStrengthKey } from '@weektide/core/progress/dosePeriods';
import { formatStrength } from '@weektide/core/progress/progressText';
import type { Report } from '@weektide/core/report/report';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '@/design/components/Chip';
import { ScrollRow } from '@/design/components/ScrollRow';
import { useFormatter } from '@/services/calendar/calendarContext';

interface StrengthFilterProps {
  report: Report;
  onChange: (strengthKey: string | undefined) => void;
}

export function StrengthFilter({
  report: { strengths, selectedStrength },
  onChange,
}: StrengthFilterProps): ReactElement | null {
  const formatter = useFormatter();
  if (strengths.length < 2 && !selectedStrength) return null;

  return (
    <View role="radiogroup" aria-label="Dose strength">
      <ScrollRow>
        <Chip
          role="radio"
          label="All doses"
          isSelected={!selectedStrength}
          onPress={() => onChange(undefined)}
        />
        {strengths.map((strength) => (
          <Chip
            key={getStrengthKey(strength)}
            role="radio"
            label={formatStrength(strength, strengths, formatter)}
            isSelected={strength === selectedStrength}
            onPress={() => onChange(getStrengthKey(strength))}
          />
        ))}
      </ScrollRow>
    </View>
  );
}
