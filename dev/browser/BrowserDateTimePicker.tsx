import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { TextLink } from '@/design/components/TextLink';
import { useTheme } from '@/design/theme';
import { fonts, spacing } from '@/design/tokens';
import type { DateTimePickerProps } from '@/services/device/dateTimePicker';

export function BrowserDateTimePicker({
  title,
  mode,
  value: initialValue,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [{ value, isValid }, setInput] = useState({ value: initialValue, isValid: true });

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <Card>
          <CardHeader title={title}>
            <TextLink label="Cancel" onPress={onCancel} />
          </CardHeader>
          <input
            type={mode}
            aria-label={title}
            required
            value={value}
            min={minDate}
            max={maxDate}
            onChange={({ target }) =>
              setInput({ value: target.value, isValid: target.validity.valid })
            }
            style={{
              padding: spacing.md,
              fontFamily: fonts.semibold,
              fontSize: 16,
              colorScheme: isDark ? 'dark' : 'light',
            }}
          />
          <Button label="Set" isDisabled={!isValid} onPress={() => onConfirm(value)} />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.lg },
});
