import { countDaysBetween, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { formatDaysAgo } from '@weektide/core/format/phrases';
import { findLatestDose } from '@weektide/core/medication/doseHistory';
import {
  findLatestDoseAtSite,
  getSuggestedSite,
  SITE_NAMES,
} from '@weektide/core/medication/sites';
import type { Dose, InjectionSite } from '@weektide/core/records/medication';
import type { ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { BodyDiagram } from '@/design/components/BodyDiagram';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { useToday } from '@/services/calendar/calendarContext';

interface SiteCardProps {
  site: InjectionSite | null;
  /** The doses that the suggestion is based on. Omitted when an existing dose is edited. */
  recentDoses?: Dose[];
  onChange: (site: InjectionSite) => void;
}

function describeSite(site: InjectionSite, recentDoses: Dose[], today: CalendarDate): string {
  const lastDose = findLatestDoseAtSite(recentDoses, site);
  const usage = lastDose
    ? `Last used ${formatDaysAgo(countDaysBetween(lastDose.date, today))}`
    : 'Not used recently';
  return site === getSuggestedSite(recentDoses) ? `Suggested · ${usage.toLowerCase()}` : usage;
}

export function SiteCard({ site, recentDoses, onChange }: SiteCardProps): ReactElement {
  const today = useToday();
  const lastUsedSite = findLatestDose(recentDoses ?? [])?.site;
  return (
    <Card>
      <CardHeader
        title={site ? SITE_NAMES[site] : 'No site recorded'}
        subtitle={
          site && recentDoses ? describeSite(site, recentDoses, today) : 'Tap a site to change it'
        }
      />
      <BodyDiagram selectedSite={site} lastUsedSite={lastUsedSite} onSelect={onChange} />
      {lastUsedSite && (
        <AppText
          variant="captionStrong"
          color="warning"
          align="center"
        >{`Last dose: ${SITE_NAMES[lastUsedSite].toLowerCase()}`}</AppText>
      )}
    </Card>
  );
}
