import { isEntitled } from '@weektide/core/account/entitlement';
import { getMedicationName } from '@weektide/core/medication/products';
import { getSuggestedSite, SITE_NAMES } from '@weektide/core/medication/sites';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { IconTile } from '@/design/components/IconTile';
import { Row } from '@/design/components/Row';
import { spacing } from '@/design/tokens';
import { useEntitlement } from '@/services/account/useAccount';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useDosing, type Dosing } from '@/services/records/useDosing';
import { DOSE_FORM_ICONS } from '../shared/doseFormIcons';
import { getCountdownText } from './countdownText';
import { useLogDueDose } from './useLogDueDose';

function DoseCountdown({ dosing }: { dosing: Dosing }): ReactElement {
  const { formatDose } = useFormatter();
  const { plan, recentDoses } = dosing;
  const siteText =
    plan.form === 'injection' ? ` · ${SITE_NAMES[getSuggestedSite(recentDoses)]} next` : '';
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {getCountdownText(dosing, useToday())}
      </AppText>
      <Caption>{`${getMedicationName(plan)} ${formatDose(plan.doseMg)}${siteText}`}</Caption>
    </View>
  );
}

/** An expired user cannot log, so the app cannot know whether a dose is late. */
function LastLoggedDose({ dosing: { lastDose } }: { dosing: Dosing }): ReactElement {
  const { formatDose, formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {lastDose ? 'Last logged dose' : 'No doses yet'}
      </AppText>
      {lastDose && (
        <Caption>{`${getMedicationName(lastDose)} ${formatDose(lastDose.doseMg)} · ${formatRelativeDate(lastDose.date, today)}`}</Caption>
      )}
    </View>
  );
}

export function DoseCard(): ReactElement {
  const today = useToday();
  const dosing = useDosing();
  const entitlement = useEntitlement();
  const logDueDose = useLogDueDose();
  const isDue = dosing.nextDoseDate !== null && dosing.nextDoseDate <= today;

  return (
    <Card>
      <Row style={styles.summary}>
        <IconTile icon={DOSE_FORM_ICONS[dosing.plan.form]} />
        {entitlement === 'expired' ? (
          <LastLoggedDose dosing={dosing} />
        ) : (
          <DoseCountdown dosing={dosing} />
        )}
      </Row>
      <Row isWrapping>
        <Button
          label="Details"
          accessibilityLabel="Dose details"
          variant="tonal"
          onPress={() => router.navigate('/log/dose')}
          style={styles.details}
        />
        <Button
          label="Log dose"
          isDisabled={isEntitled(entitlement) && !isDue}
          onPress={logDueDose}
          style={styles.log}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  titles: { flex: 1 },
  details: { flexGrow: 1 },
  log: { flexGrow: 5 },
});
