import { calculateTargets, KCAL_FLOORS } from '@weektide/core/plan/targets';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { spacing } from '@/design/tokens';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { usePreferences, useTargets } from '@/services/records/usePlan';
import { TargetsCard } from '../plan/TargetsCard';
import { useSaveAndClose } from '../common/useSaveChanges';
import { useBuildTargetChanges } from './useBuildTargetChanges';
import { useStoredPlan } from './useStoredPlan';
import { useTargetsForm } from './useTargetsForm';

/** Two fields fit a row of the narrowest phone, and one with large text. */
const MIN_FIELD_WIDTH = 120;

function CalculatedTargets(): ReactElement {
  const { profile, currentWeightKg } = useStoredPlan();
  const units = usePreferences();
  const buildTargetChanges = useBuildTargetChanges();
  const saveAndClose = useSaveAndClose();
  const calculation = calculateTargets(profile, currentWeightKg, useToday());
  return (
    <>
      <TargetsCard title="Calculated from your plan" calculation={calculation} units={units} />
      <Button
        label="Use calculated targets"
        variant="tonal"
        onPress={() =>
          saveAndClose(buildTargetChanges(calculation.targets), 'Using calculated targets')
        }
      />
    </>
  );
}

export function TargetsScreen(): ReactElement {
  const { formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const { isCustom } = useTargets(useToday());
  const { fields, targets, isDirty, onChange } = useTargetsForm();
  const buildTargetChanges = useBuildTargetChanges();
  const saveAndClose = useSaveAndClose();
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const kcalFloor = KCAL_FLOORS[useStoredPlan().profile.sex];

  function saveTargets(): void {
    setAreErrorsShown(true);
    if (targets) saveAndClose(buildTargetChanges({ ...targets, isCustom: true }), 'Targets saved');
  }

  return (
    <Screen
      title="Daily targets"
      footer={<Button label="Save targets" isDisabled={!isDirty} onPress={saveTargets} />}
    >
      <Card>
        <CardHeader
          title={isCustom ? 'Your custom targets' : 'Calculated from your plan'}
          subtitle="Type over any figure, such as one from your clinician. Changes apply from today, and past days keep theirs."
        />
        <View style={styles.fields}>
          {fields.map(({ name, label, labelColor, unit, text, error, isFractional }) => (
            <TextField
              key={name}
              label={label}
              labelColor={labelColor}
              unit={unit}
              value={text}
              error={areErrorsShown ? error : undefined}
              inputMode={isFractional ? 'decimal' : 'numeric'}
              onChangeText={(newText) => onChange({ [name]: newText })}
              style={{ flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * Math.min(fontScale, 2) }}
            />
          ))}
        </View>
        {targets && targets.kcal < kcalFloor && (
          <Banner
            tone="warning"
            message={`Weektide never calculates under ${formatNumber(kcalFloor)} kcal a day. Go lower only if your clinician told you to.`}
          />
        )}
      </Card>
      {isCustom && <CalculatedTargets />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
