import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getSymptomName } from '@weektide/core/symptoms/symptoms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Chip } from '@/design/components/Chip';
import { Row } from '@/design/components/Row';
import { TextField } from '@/design/components/TextField';
import { useLogSymptom, useSymptomOptions } from './useSymptoms';

/** Short enough for a chip and for a row of the report. */
const MAX_CUSTOM_SYMPTOM_LENGTH = 60;

interface AddSymptomCardProps {
  date: CalendarDate;
  customText: string;
  onChangeCustomText: (text: string) => void;
  onAddCustom: () => void;
}

export function AddSymptomCard({
  date,
  customText,
  onChangeCustomText,
  onAddCustom,
}: AddSymptomCardProps): ReactElement {
  const unloggedOptions = useSymptomOptions(date).filter(({ entry }) => !entry);
  const logSymptom = useLogSymptom(date);
  return (
    <Card>
      <CardHeader
        title="Add a symptom"
        subtitle="One tap logs it as mild. You can then change the rating."
      />
      <Row isWrapping>
        {unloggedOptions.map(({ symptom }) => (
          <Chip key={symptom} label={getSymptomName(symptom)} onPress={() => logSymptom(symptom)} />
        ))}
      </Row>
      <Row style={styles.custom}>
        <TextField
          label="Something else"
          value={customText}
          maxLength={MAX_CUSTOM_SYMPTOM_LENGTH}
          enterKeyHint="done"
          onChangeText={onChangeCustomText}
          onSubmitEditing={onAddCustom}
          style={styles.customField}
        />
        <Button
          label="Add"
          variant="tonal"
          isDisabled={customText.trim() === ''}
          onPress={onAddCustom}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ custom: { alignItems: 'flex-end' }, customField: { flex: 1 } });
