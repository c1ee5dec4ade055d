/** Returns "1 day" or "3 days". Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns `minutes` in its largest whole unit, using days from 48 hours. */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return formatCount(Math.floor(hours / 24), 'day');
  if (hours >= 1) return formatCount(hours, 'hour');
  return minutes >= 1 ? formatCount(minutes, 'minute') : 'less than a minute';
}

export function formatDaysAgo(dayCount: number): string {
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  return dayCount < 14 ? `${dayCount} days ago` : `${Math.floor(dayCount / 7)} weeks ago`;
}
