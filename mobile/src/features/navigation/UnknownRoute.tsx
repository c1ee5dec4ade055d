import { router, useFocusEffect } from 'expo-router';

function returnToToday(): void {
  router.dismissTo('/');
}

export function UnknownRoute(): null {
  useFocusEffect(returnToToday);
  return null;
}
