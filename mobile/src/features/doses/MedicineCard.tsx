import { DRUG_NAMES, getMedicationName } from '@weektide/core/medication/products';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { TextLink } from '@/design/components/TextLink';
import type { Regimen } from '../plan/medicationDraft';
import type { DraftProps } from '../common/useDraft';
import { DoseAmountField } from './DoseAmountField';

interface MedicineCardProps extends DraftProps<{ regimen: Regimen; doseText: string }> {
  /** Replaces the drug and form under the name. */
  subtitle?: string;
  onChooseMedicine: () => void;
  children?: ReactNode;
}

/** A form's medicine and amount. */
export function MedicineCard({
  draft: { regimen, doseText },
  errors,
  subtitle = `${DRUG_NAMES[regimen.drug]} ${regimen.form}`,
  onChange,
  onChooseMedicine,
  children,
}: MedicineCardProps): ReactElement {
  return (
    <Card>
      <CardHeader title={getMedicationName(regimen)} subtitle={subtitle}>
        <TextLink label="Change medicine" onPress={onChooseMedicine} />
      </CardHeader>
      <DoseAmountField
        productId={regimen.productId}
        text={doseText}
        error={errors.doseText}
        // Includes `regimen`, so that an amount stays with the medicine it was chosen for.
        onChangeText={(newText) => onChange({ regimen, doseText: newText })}
      />
      {children}
    </Card>
  );
}
