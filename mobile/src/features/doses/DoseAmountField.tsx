import { findProduct } from '@weektide/core/medication/products';
import { formatFieldNumber, parseDecimal } from '@weektide/core/units/decimal';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/design/components/Chip';
import { FieldError } from '@/design/components/FieldError';
import { Row } from '@/design/components/Row';
import { TextField } from '@/design/components/TextField';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';

interface DoseAmountFieldProps {
  productId: string | null;
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** The product's strengths as shortcuts, and a field for any other amount. */
export function DoseAmountField({
  productId,
  text,
  error,
  onChangeText,
}: DoseAmountFieldProps): ReactElement {
  const { formatDose } = useFormatter();
  const { decimalSeparator } = useLocale();
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const strengthsMg = findProduct(productId)?.strengthsMg ?? [];
  const listedMg = strengthsMg.find((strengthMg) => strengthMg === parseDecimal(text));
  const isTyped = isOtherChosen || (text !== '' && listedMg === undefined);

  function selectStrength(strengthMg: number): void {
    setIsOtherChosen(false);
    onChangeText(formatFieldNumber(strengthMg, decimalSeparator));
  }

  function typeAmount(newText: string): void {
    setIsOtherChosen(true);
    onChangeText(newText);
  }

  const textField = (
    <TextField
      label="Dose"
      unit="mg"
      value={text}
      error={error}
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={typeAmount}
    />
  );
  if (strengthsMg.length === 0) return textField;
  return (
    <>
      <Row role="radiogroup" aria-label="Dose" isWrapping>
        {strengthsMg.map((strengthMg) => (
          <Chip
            key={strengthMg}
            role="radio"
            label={formatDose(strengthMg)}
            isSelected={!isTyped && strengthMg === listedMg}
            onPress={() => selectStrength(strengthMg)}
          />
        ))}
        <Chip
          role="radio"
          label="Other"
          isSelected={isTyped}
          onPress={() => setIsOtherChosen(true)}
        />
      </Row>
      {isTyped ? textField : <FieldError message={error} />}
    </>
  );
}
