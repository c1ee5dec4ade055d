import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius } from '../tokens';

export function IconTile({
  icon: Icon,
  isDanger,
}: {
  icon: LucideIcon;
  isDanger?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: isDanger ? colors.dangerTint : colors.primaryTint }]}
    >
      <Icon size={22} color={isDanger ? colors.danger : colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.banner,
  },
});
