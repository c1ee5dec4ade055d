import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Its buttons work while the keyboard is open. In a tab, a tap on that tab scrolls to the top. */
export function ScreenScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />;
}
