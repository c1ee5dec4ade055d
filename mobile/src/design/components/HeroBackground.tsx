import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

const FADE_HEIGHT = 320;
/** Covers the area that iOS reveals when the user pulls past the top. */
const OVERSCROLL_HEIGHT = 1000;

/** Fills its parent with the hero color, which then fades out below the parent. */
export function HeroBackground(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.background}>
      <View style={[styles.solid, { backgroundColor: colors.hero }]} />
      <LinearGradient colors={[colors.hero, colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    bottom: -FADE_HEIGHT,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  solid: { flex: 1 },
  fade: { height: FADE_HEIGHT },
});
