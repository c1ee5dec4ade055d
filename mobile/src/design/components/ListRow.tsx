import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { MIN_TOUCH_SIZE, spacing } from '../tokens';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowContent {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface ListRowProps extends ListRowContent {
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDanger?: boolean;
  onPress?: () => void;
  /** Makes a pressable row a radio button. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDanger,
  onPress,
  isChecked,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} isDanger={isDanger} />)}
      <View style={styles.titles}>
        <AppText variant="bodyStrong" color={isDanger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.textSecondary} />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
