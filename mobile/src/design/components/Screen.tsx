import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOAST_CLEARANCE } from '../tokens';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';

interface ScreenProps extends ScreenFrameProps, ScreenHeaderProps {
  /** False if a child, such as a FlashList, does the scrolling. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  footer,
  isTab,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer} isTab={isTab} statusBarColor="background">
      <ScreenHeader exit={isTab ? 'none' : 'back'} {...headerProps} />
      {isScrollable ? (
        <ScreenScrollView contentContainerStyle={[styles.content, styles.scrollContent]}>
          {children}
        </ScreenScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  scrollContent: { paddingBottom: TOAST_CLEARANCE },
  fixedContent: { flex: 1 },
});
