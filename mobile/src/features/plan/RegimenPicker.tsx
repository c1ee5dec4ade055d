import {
  DRUG_NAMES,
  getRegimenName,
  PRODUCTS,
  UNBRANDED_DRUGS,
} from '@weektide/core/medication/products';
import { Fragment, type ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { RadioRow } from '@/design/components/RadioRow';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import type { Regimen } from './medicationDraft';

const FORM_OPTIONS = [
  { value: 'injection', label: 'Injection' },
  { value: 'tablet', label: 'Tablet' },
] as const;

const INTERVAL_OPTIONS = [
  { value: 7, label: 'Weekly' },
  { value: 1, label: 'Daily' },
] as const;

interface RegimenPickerProps {
  regimen: Regimen | null;
  onChange: (regimen: Regimen) => void;
}

export function RegimenPicker({ regimen, onChange }: RegimenPickerProps): ReactElement {
  const unbranded = regimen?.productId === null ? regimen : null;
  return (
    <>
      <Card>
        {PRODUCTS.map(({ id, name, drug, form, intervalDays }) => (
          <RadioRow
            key={id}
            icon={DOSE_FORM_ICONS[form]}
            title={name}
            subtitle={`${DRUG_NAMES[drug]} · ${getRegimenName({ form, intervalDays })}`}
            isChecked={regimen?.productId === id}
            onPress={() => onChange({ productId: id, drug, form, intervalDays })}
          />
        ))}
      </Card>
      <Card>
        <CardHeader title="Unbranded or compounded" />
        {UNBRANDED_DRUGS.map((drug) => (
          <Fragment key={drug}>
            <RadioRow
              title={DRUG_NAMES[drug]}
              isChecked={unbranded?.drug === drug}
              onPress={() =>
                onChange({
                  productId: null,
                  drug,
                  form: 'injection',
                  intervalDays: drug === 'liraglutide' ? 1 : 7,
                })
              }
            />
            {unbranded?.drug === drug && (
              <>
                <SegmentedControl
                  label="Form"
                  options={FORM_OPTIONS}
                  value={unbranded.form}
                  onChange={(form) => onChange({ ...unbranded, form })}
                />
                <SegmentedControl
                  label="Frequency"
                  options={INTERVAL_OPTIONS}
                  value={unbranded.intervalDays}
                  onChange={(intervalDays) => onChange({ ...unbranded, intervalDays })}
                />
              </>
            )}
          </Fragment>
        ))}
      </Card>
    </>
  );
}
