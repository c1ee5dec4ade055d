import type { NativeStackNavigationOptions } from 'expo-router';

interface StackRoute {
  key: string;
  name: string;
}

const SHEET_ROUTE_NAMES = ['log/index', 'log/water', 'log/weight'];

function isSheet({ name }: StackRoute): boolean {
  return SHEET_ROUTE_NAMES.includes(name);
}

/**
 * A reminder tap or the paywall can open a route above a sheet. On iOS a card would open behind the
 * sheet, and the default page sheet would offset the safe area and keyboard padding.
 */
export function getScreenOptions({
  route,
  navigation,
}: {
  route: StackRoute;
  navigation: { getState: () => { routes: StackRoute[] } };
}): NativeStackNavigationOptions {
  if (isSheet(route))
    return { headerShown: false, presentation: 'transparentModal', animation: 'fade' };

  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveSheet = routes.some((other, index) => index < routeIndex && isSheet(other));
  return { headerShown: false, presentation: isAboveSheet ? 'fullScreenModal' : 'card' };
}
