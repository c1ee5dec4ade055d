import { WATER_UNIT_NAMES } from '@weektide/core/format/quantityFormatter';
import type { WaterUnit, WeightUnit } from '@weektide/core/records/profile';
import type { ReactElement } from 'react';
import { SegmentedControl, type SegmentOption } from '@/design/components/SegmentedControl';

const WEIGHT_UNIT_OPTIONS: SegmentOption<WeightUnit>[] = [
  { value: 'kg', label: 'kg', accessibilityLabel: 'Kilograms' },
  { value: 'lb', label: 'lb', accessibilityLabel: 'Pounds' },
  { value: 'st', label: 'st', accessibilityLabel: 'Stone' },
];

const WATER_UNIT_OPTIONS: SegmentOption<WaterUnit>[] = [
  { value: 'ml', label: WATER_UNIT_NAMES.ml, accessibilityLabel: 'Milliliters' },
  { value: 'floz', label: WATER_UNIT_NAMES.floz, accessibilityLabel: 'Fluid ounces' },
  { value: 'cup', label: WATER_UNIT_NAMES.cup, accessibilityLabel: 'Cups' },
];

interface UnitControlProps<Unit> {
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function WeightUnitControl(props: UnitControlProps<WeightUnit>): ReactElement {
  return <SegmentedControl label="Weight unit" options={WEIGHT_UNIT_OPTIONS} {...props} />;
}

export function WaterUnitControl(props: UnitControlProps<WaterUnit>): ReactElement {
  return <SegmentedControl label="Water unit" options={WATER_UNIT_OPTIONS} {...props} />;
}
