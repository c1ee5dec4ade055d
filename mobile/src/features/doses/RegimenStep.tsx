import { isSameRegimen } from '@weektide/core/medication/planChanges';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Screen } from '@/design/components/Screen';
import type { Regimen } from '../plan/medicationDraft';
import { RegimenPicker } from '../plan/RegimenPicker';
import { useAndroidBack } from '../common/useAndroidBack';

interface RegimenStepProps {
  initialRegimen: Regimen;
  /** Receives an empty amount, because amounts do not carry over between medicines. */
  onChange: (fields: { regimen: Regimen; doseText: string }) => void;
  onClose: () => void;
}

/** The list of medicines, shown in place of the form that opened it. */
export function RegimenStep({ initialRegimen, onChange, onClose }: RegimenStepProps): ReactElement {
  const [regimen, setRegimen] = useState(initialRegimen);
  useAndroidBack(onClose);

  function confirmRegimen(): void {
    if (!isSameRegimen(regimen, initialRegimen)) onChange({ regimen, doseText: '' });
    onClose();
  }

  return (
    <Screen
      title="Choose a medicine"
      onExit={onClose}
      footer={<Button label="Continue" onPress={confirmRegimen} />}
    >
      <RegimenPicker regimen={regimen} onChange={setRegimen} />
    </Screen>
  );
}
