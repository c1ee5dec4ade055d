import { useNavigation, useNavigationContainerRef, useRoute } from 'expo-router';

/**
 * The returned function reports whether this route is on top. Unlike `navigation.isFocused`, it is
 * already false at the second tap of a double tap, before React has rendered the first.
 */
export function useCheckIsCurrentRoute(): () => boolean {
  // Without typed routes, the inferred type of the current route is `never`.
  const container: { getCurrentRoute: () => { key: string } | undefined } =
    useNavigationContainerRef();
  const { key } = useRoute();
  return () => container.getCurrentRoute()?.key === key;
}

/** Returns the function that leaves the current route. A second call does not leave the one below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const checkIsCurrentRoute = useCheckIsCurrentRoute();
  return () => {
    if (checkIsCurrentRoute()) navigation.goBack();
  };
}
