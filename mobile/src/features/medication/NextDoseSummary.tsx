import { countDaysBetween } from '@weektide/core/calendar/calendarDate';
import { formatCount } from '@weektide/core/format/phrases';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Row } from '@/design/components/Row';
import { spacing } from '@/design/tokens';
import { useEntitlement } from '@/services/account/useAccount';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import type { Dosing } from '@/services/records/useDosing';
import { getCountdownText } from '../doses/countdownText';
import { formatMedication } from '../doses/doseText';
import { useRemainingSupply } from '../doses/useRemainingSupply';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import { CountdownRing, IconRing } from './CountdownRing';

/** Fits "Wednesday," at a font scale of 1. With less width, the texts move below the ring. */
const MIN_TEXT_WIDTH = 120;

interface SummaryLayoutProps {
  ring: ReactNode;
  overline: string;
  title: string;
  caption: string;
}

function SummaryLayout({ ring, overline, title, caption }: SummaryLayoutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={styles.summary}>
      {ring}
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Caption>{overline}</Caption>
        <AppText variant="heading">{title}</AppText>
        <Caption>{caption}</Caption>
      </View>
    </Row>
  );
}

export function NextDoseSummary({ dosing }: { dosing: Dosing }): ReactElement {
  const { plan, lastDose, nextDoseDate, isPaused } = dosing;
  const today = useToday();
  const formatter = useFormatter();
  const supply = useRemainingSupply();
  const isExpired = useEntitlement() === 'expired';
  const formIcon = DOSE_FORM_ICONS[plan.form];

  if (isExpired) {
    return (
      <SummaryLayout
        ring={<IconRing icon={formIcon} isFull={false} />}
        overline="Last logged dose"
        title={lastDose ? formatter.formatDate(lastDose.date, 'long') : 'None yet'}
        caption={formatMedication(lastDose ?? plan, formatter)}
      />
    );
  }

  const supplyText = supply ? ` · ${formatCount(supply.doseCount, 'dose')} left` : '';
  const caption = formatMedication(plan, formatter) + supplyText;
  if (nextDoseDate === null || nextDoseDate === today) {
    return (
      <SummaryLayout
        ring={<IconRing icon={isPaused ? Pause : formIcon} isFull={nextDoseDate === today} />}
        overline="Next dose"
        title={getCountdownText(dosing, today)}
        caption={caption}
      />
    );
  }

  const daysUntilDue = countDaysBetween(today, nextDoseDate);
  return (
    <SummaryLayout
      ring={<CountdownRing daysUntilDue={daysUntilDue} intervalDays={plan.intervalDays} />}
      overline={daysUntilDue < 0 ? 'Was due' : 'Next dose'}
      title={formatter.formatDate(nextDoseDate, 'long')}
      caption={caption}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
});
