export function DoseReminderOffer(): null {
  return null;
}
