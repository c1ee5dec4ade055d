import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getNextDoseDate } from '@weektide/core/medication/nextDose';
import { buildScheduleChange } from '@weektide/core/medication/planChanges';
import Calendar from 'lucide-react-native/icons/calendar';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Card } from '@/design/components/Card';
import { ListRow, type ListRowContent } from '@/design/components/ListRow';
import { Screen } from '@/design/components/Screen';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useDosing, type Dosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useSaveChanges } from '../common/useSaveChanges';
import { DatePickerRow } from './DatePickerRow';
import { NextDoseSummary } from './NextDoseSummary';

function getDateRowContent({ isPaused, nextDoseDate }: Dosing): ListRowContent {
  const subtitle = 'Choose the date of your next dose';
  if (isPaused) return { icon: Play, title: 'Resume doses', subtitle };
  if (nextDoseDate === null) return { icon: Calendar, title: 'Set next dose', subtitle };
  return { icon: Calendar, title: 'Move next dose', subtitle: 'Skip one, or change your dose day' };
}

export function ScheduleScreen(): ReactElement {
  const { getNow } = useServices();
  const { formatDate } = useFormatter();
  const today = useToday();
  const dosing = useDosing();
  const saveChanges = useSaveChanges();
  const regularDueDate = getNextDoseDate(dosing.lastDose, dosing.plan, undefined);

  function setNextDoseDate(date: CalendarDate): void {
    saveChanges([buildScheduleChange(date, getNow())], `Next dose: ${formatDate(date, 'long')}`);
  }

  function pauseDoses(): void {
    saveChanges([buildScheduleChange(null, getNow())], 'Countdown and dose reminders paused');
  }

  return (
    <Screen title="Dose schedule">
      <Card>
        <NextDoseSummary dosing={dosing} />
      </Card>
      <Card>
        <DatePickerRow
          {...getDateRowContent(dosing)}
          initialDate={dosing.nextDoseDate ?? regularDueDate ?? today}
          minDate={dosing.lastDose?.date === today ? addCalendarDays(today, 1) : today}
          onPick={setNextDoseDate}
        />
        {!dosing.isPaused && (
          <ListRow
            icon={Pause}
            title="Pause doses"
            subtitle="Stops the countdown and dose reminders"
            trailing={false}
            onPress={pauseDoses}
          />
        )}
      </Card>
      <Banner message="Weektide records the dates you choose. Before changing when you take a dose, check the leaflet or ask your prescriber." />
    </Screen>
  );
}
