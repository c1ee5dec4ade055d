import { isDoseDue } from '@weektide/core/medication/nextDose';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { useToday } from '@/services/calendar/calendarContext';
import type { Dosing } from '@/services/records/useDosing';
import { openSchedule } from '../doses/doseRoutes';
import { useLogDueDose } from '../doses/useLogDueDose';
import { NextDoseSummary } from './NextDoseSummary';

export function NextDoseCard({ dosing }: { dosing: Dosing }): ReactElement {
  const { colors } = useTheme();
  const today = useToday();
  const logDueDose = useLogDueDose();
  return (
    <Card>
      <Touchable
        role="button"
        accessibilityHint="Move or pause your next dose"
        onPress={openSchedule}
        style={styles.link}
      >
        <View style={styles.summary}>
          <NextDoseSummary dosing={dosing} />
        </View>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Touchable>
      {isDoseDue(dosing.nextDoseDate, today) && <Button label="Log dose" onPress={logDueDose} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
