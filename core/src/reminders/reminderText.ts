import type { Reminder, ReminderType } from '../records/reminder';

/** Shown on a lock screen, so it names no drug, amount or form. */
export interface ReminderText {
  title: string;
  body: string;
}

const TEXTS: Record<ReminderType, ReminderText> = {
  dose: { title: 'Your dose is due today', body: 'Tap to log it once you have taken it.' },
  weigh: { title: 'Time to weigh in', body: 'Tap to log it whenever you are ready.' },
  meal: { title: 'Had something to eat?', body: 'Tap to log your meal.' },
  water: { title: 'Time for some water', body: 'Tap to log a glass.' },
  sideEffect: { title: 'How do you feel today?', body: 'Tap to log anything you noticed.' },
};

const DAY_BEFORE_TEXT: ReminderText = {
  title: 'Your dose is due tomorrow',
  body: 'A heads-up, so you can have it ready.',
};

export function getReminderText({ type, offset }: Reminder): ReminderText {
  return type === 'dose' && offset === 'dayBefore' ? DAY_BEFORE_TEXT : TEXTS[type];
}
