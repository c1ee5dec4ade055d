import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOAST_CLEARANCE } from '../tokens';
import { HeroBackground } from './HeroBackground';
import { LightStatusBar } from './LightStatusBar';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';

interface HeroScreenProps extends ScreenFrameProps {
  /** Shown on the hero color, above the cards. */
  hero: ReactNode;
}

export function HeroScreen({ hero, children, footer, isTab }: HeroScreenProps): ReactElement {
  return (
    <ScreenFrame footer={footer} isTab={isTab} statusBarColor="hero">
      <LightStatusBar />
      <ScreenScrollView>
        <View>
          <HeroBackground />
          {hero}
        </View>
        <View style={[styles.cards, isTab && styles.tabCards]}>{children}</View>
      </ScreenScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  tabCards: { paddingBottom: TOAST_CLEARANCE },
});
