import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Row } from '@/design/components/Row';
import { usePreferences } from '@/services/records/usePlan';
import { WaterUnitControl, WeightUnitControl } from '../common/UnitControls';
import { useSetUnits } from '../common/useSetUnits';

function UnitRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row isWrapping>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.control}>{children}</View>
    </Row>
  );
}

export function UnitsCard(): ReactElement {
  const preferences = usePreferences();
  const setUnits = useSetUnits();
  return (
    <Card>
      <CardHeader title="Units" />
      <UnitRow label="Weight">
        <WeightUnitControl
          value={preferences.weightUnit}
          onChange={(weightUnit) => setUnits({ weightUnit })}
        />
      </UnitRow>
      <UnitRow label="Water">
        <WaterUnitControl
          value={preferences.waterUnit}
          onChange={(waterUnit) => setUnits({ waterUnit })}
        />
      </UnitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 72 },
  control: { flexGrow: 1, flexBasis: 170 },
});
