import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { MIN_TOUCH_SIZE, spacing } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';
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

/** With large text, the icon is omitted and a wide `trailing` wraps below the titles. */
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
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow];
  const content = (
    <>
      {!hasLargeText && (leading ?? (icon && <IconTile icon={icon} isDanger={isDanger} />))}
      <View style={hasLargeText ? styles.wideTitles : styles.titles}>
        <AppText variant="bodyStrong" color={isDanger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {trailing ?? (onPress && <ChevronRight size={20} color={colors.textSecondary} />)}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    rowGap: 0,
  },
  titles: { flex: 1 },
  wideTitles: { flexGrow: 1, flexBasis: '70%' },
});
