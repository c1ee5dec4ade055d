import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { ListRow } from '@/design/components/ListRow';
import { Sheet } from '@/design/components/Sheet';
import { useSelectDate, useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { getCountdownText } from '../doses/countdownText';
import { DateChip } from '../common/DateChip';
import { DOSE_FORM_ICONS } from '../common/doseFormIcons';
import { useSideEffectSummary } from '../sideEffects/useSideEffectSummary';
import { useWaterSummary } from '../water/useWaterSummary';
import { useWeightSummary } from '../weight/useWeightSummary';

export function LogSheet(): ReactElement {
  const today = useToday();
  const date = useSelectedDate();
  const selectDate = useSelectDate();
  const dosing = useDosing();

  const rows = [
    {
      path: '/log/dose',
      title: 'Dose',
      icon: DOSE_FORM_ICONS[dosing.plan.form],
      subtitle: getCountdownText(dosing, today),
    },
    {
      path: '/log/meal',
      title: 'Meal',
      icon: Utensils,
      subtitle: 'Photo, barcode, label or describe',
    },
    { path: '/log/water', title: 'Water', icon: GlassWater, subtitle: useWaterSummary(date) },
    { path: '/log/weight', title: 'Weight', icon: Weight, subtitle: useWeightSummary(date) },
    {
      path: '/log/side-effects',
      title: 'Side effect',
      icon: Activity,
      subtitle: useSideEffectSummary(date),
    },
  ];

  return (
    <Sheet
      title="What would you like to log?"
      headerAction={
        date !== today && (
          <DateChip label="Date" value={date} maxDate={today} onChange={selectDate} />
        )
      }
    >
      {rows.map(({ path, ...content }) => (
        <ListRow key={path} {...content} onPress={() => router.replace(path)} />
      ))}
    </Sheet>
  );
}
