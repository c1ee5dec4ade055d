import { router } from 'expo-router';

export function openDose(id: string): void {
  router.navigate({ pathname: '/log/dose', params: { id } });
}

/** Opens the form on today's date, whichever date Today shows. */
export function openDoseFormForToday(): void {
  router.navigate('/log/dose?date=today');
}

export function openSchedule(): void {
  router.navigate('/medication/schedule');
}
