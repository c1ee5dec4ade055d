import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getSideEffectId, getSymptomName, SEVERITY_NAMES } from '@weektide/core/symptoms/symptoms';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Chip } from '@/design/components/Chip';
import { ScrollRow } from '@/design/components/ScrollRow';
import { TextLink } from '@/design/components/TextLink';
import { StrongSymptomNote } from './StrongSymptomNote';
import { useLogSymptom, useSymptomOptions, type SymptomOption } from './useSymptoms';

const SIDE_EFFECTS_PATH = '/log/side-effects';

export function SideEffectsCard({ date }: { date: CalendarDate }): ReactElement {
  const options = useSymptomOptions(date);
  const logSymptom = useLogSymptom(date);
  const loggedCount = options.filter(({ entry }) => entry).length;

  function selectOption({ symptom, entry }: SymptomOption): void {
    if (entry)
      router.navigate({ pathname: SIDE_EFFECTS_PATH, params: { id: getSideEffectId(entry) } });
    else logSymptom(symptom);
  }

  return (
    <Card>
      <CardHeader title="How do you feel?">
        <TextLink
          label={loggedCount > 0 ? `${loggedCount} logged` : 'All symptoms'}
          onPress={() => router.navigate(SIDE_EFFECTS_PATH)}
        />
      </CardHeader>
      <ScrollRow>
        {options.map(({ symptom, entry }) => (
          <Chip
            key={symptom}
            label={
              entry
                ? `${getSymptomName(symptom)} · ${SEVERITY_NAMES[entry.severity]}`
                : getSymptomName(symptom)
            }
            isSelected={entry !== undefined}
            onPress={() => selectOption({ symptom, entry })}
          />
        ))}
      </ScrollRow>
      {options.some(({ entry }) => entry?.severity === 3) && <StrongSymptomNote />}
    </Card>
  );
}
