import { isEntitled } from '@weektide/core/account/entitlement';
import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { isDoseDue, isDoseMissed } from '@weektide/core/medication/nextDose';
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
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import { getCountdownText } from './countdownText';
import { openSchedule } from './doseRoutes';
import { formatMedication } from './doseText';
import { LoggedDoseRow } from './LoggedDoseRow';
import { SupplyBanner } from './SupplyBanner';
import { useLogDueDose } from './useLogDueDose';

function DoseCountdown({ dosing }: { dosing: Dosing }): ReactElement {
  const { plan, recentDoses, nextDoseDate } = dosing;
  const hasNextSite = plan.form === 'injection' && nextDoseDate !== null;
  const siteText = hasNextSite ? ` · ${SITE_NAMES[getSuggestedSite(recentDoses)]} next` : '';
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {getCountdownText(dosing, useToday())}
      </AppText>
      <Caption>{formatMedication(plan, useFormatter()) + siteText}</Caption>
    </View>
  );
}

/** An expired user cannot log, so the app cannot know whether a dose is late. */
function LastLoggedDose({ dosing: { lastDose } }: { dosing: Dosing }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <View style={styles.titles}>
      <AppText role="heading" variant="title">
        {lastDose ? 'Last logged dose' : 'No doses yet'}
      </AppText>
      {lastDose && (
        <Caption>{`${formatMedication(lastDose, formatter)} · ${formatter.formatRelativeDate(lastDose.date, today)}`}</Caption>
      )}
    </View>
  );
}

function DoseButtons({ dosing: { nextDoseDate, isPaused } }: { dosing: Dosing }): ReactElement {
  const today = useToday();
  const entitlement = useEntitlement();
  const logDueDose = useLogDueDose();

  if (nextDoseDate === null && isEntitled(entitlement)) {
    return (
      <Button
        label={isPaused ? 'Resume' : 'Choose a date'}
        variant="tonal"
        onPress={openSchedule}
      />
    );
  }
  return (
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
        isDisabled={isEntitled(entitlement) && !isDoseDue(nextDoseDate, today)}
        onPress={logDueDose}
        style={styles.log}
      />
    </Row>
  );
}

/** The countdown is always from today. `date` selects the logged dose that the card shows. */
export function DoseCard({ date }: { date: CalendarDate }): ReactElement {
  const today = useToday();
  const dosing = useDosing();
  const isExpired = useEntitlement() === 'expired';
  const isShowingTodaysDose = date === today && dosing.lastDose?.date === today;

  return (
    <Card>
      <Row style={styles.summary}>
        <IconTile icon={DOSE_FORM_ICONS[dosing.plan.form]} />
        {isExpired ? <LastLoggedDose dosing={dosing} /> : <DoseCountdown dosing={dosing} />}
      </Row>
      <LoggedDoseRow date={date} plans={dosing.plans} />
      {(!isShowingTodaysDose || dosing.isPaused) && <DoseButtons dosing={dosing} />}
      {!isExpired && isDoseMissed(dosing.nextDoseDate, today) && (
        <Button label="Skip or move this dose" variant="text" isCompact onPress={openSchedule} />
      )}
      {!isExpired && !dosing.isPaused && <SupplyBanner plan={dosing.plan} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  titles: { flex: 1 },
  details: { flexGrow: 1 },
  log: { flexGrow: 5 },
});
