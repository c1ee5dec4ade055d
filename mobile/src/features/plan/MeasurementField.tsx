import type { WeightUnit } from '@weektide/core/records/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { FieldError } from '@/design/components/FieldError';
import { Row } from '@/design/components/Row';
import { TextField } from '@/design/components/TextField';
import { spacing } from '@/design/tokens';
import type { HeightUnit, MeasurementText } from './measurementText';

const MINOR_UNITS: Partial<Record<WeightUnit | HeightUnit, string>> = { st: 'lb', ft: 'in' };

interface MeasurementFieldProps {
  label: string;
  unit: WeightUnit | HeightUnit;
  text: MeasurementText;
  error?: string;
  onChange: (text: MeasurementText) => void;
}

export function MeasurementField({
  label,
  unit,
  text,
  error,
  onChange,
}: MeasurementFieldProps): ReactElement {
  const minorUnit = MINOR_UNITS[unit];
  const fieldProps = { label, isLabelHidden: true, style: styles.part };
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <Row>
        <TextField
          {...fieldProps}
          unit={unit}
          inputMode={minorUnit ? 'numeric' : 'decimal'}
          value={text.major}
          onChangeText={(major) => onChange({ ...text, major })}
        />
        {minorUnit && (
          <TextField
            {...fieldProps}
            unit={minorUnit}
            inputMode="decimal"
            value={text.minor}
            onChangeText={(minor) => onChange({ ...text, minor })}
          />
        )}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs }, part: { flex: 1 } });
