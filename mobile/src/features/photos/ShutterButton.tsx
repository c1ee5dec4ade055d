import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';

interface ShutterButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.ring, { borderColor: colors.onHero, backgroundColor: colors.scrim }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onHero }]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.hero} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.xs, borderWidth: 3, borderRadius: radius.pill },
  disc: { width: 56, height: 56, justifyContent: 'center', borderRadius: radius.pill },
});
