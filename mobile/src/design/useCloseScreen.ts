import { useNavigation } from 'expo-router';

/** Returns the function that leaves the current route. A second call does not leave the one below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
