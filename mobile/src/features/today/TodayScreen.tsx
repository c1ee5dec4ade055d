import type { ReactElement } from 'react';
import { HeroScreen } from '@/design/components/HeroScreen';
import { useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { AccessBanner } from '../billing/AccessBanner';
import { DoseCard } from '../doses/DoseCard';
import { MealsCard } from '../meals/MealsCard';
import { DoseReminderOffer } from '../reminders/DoseReminderOffer';
import { SideEffectsCard } from '../sideEffects/SideEffectsCard';
import { ImportOffer } from '../transfer/ImportOffer';
import { WaterCard } from '../water/WaterCard';
import { WeightCard } from '../weight/WeightCard';
import { NutritionCard } from './NutritionCard';
import { TodayHero } from './TodayHero';

export function TodayScreen(): ReactElement {
  const date = useSelectedDate();
  const today = useToday();
  return (
    // The key resets the scroll position, so that each day opens on the dose card.
    <HeroScreen key={today} isTab hero={<TodayHero date={date} />}>
      <AccessBanner />
      <DoseCard date={date} />
      <DoseReminderOffer />
      <NutritionCard date={date} />
      <WaterCard date={date} />
      <SideEffectsCard date={date} />
      <MealsCard date={date} />
      <WeightCard date={date} />
      <ImportOffer />
    </HeroScreen>
  );
}
