import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HEADER_FONT_SCALE, spacing } from '../tokens';
import { useCloseScreen } from '../useCloseScreen';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

export interface ScreenHeaderProps {
  title: string;
  /** The button before the title. A tab has `none`, and a larger title. */
  exit?: 'back' | 'close' | 'none';
  /** Replaces leaving the route. */
  onExit?: () => void;
  /** Shown after the title. */
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  exit = 'back',
  onExit,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <Row style={[styles.header, exit === 'none' && styles.tabHeader]}>
      {exit === 'back' && (
        <IconButton icon={ChevronLeft} label="Back" onPress={onExit ?? closeScreen} />
      )}
      {exit === 'close' && <IconButton icon={X} label="Close" onPress={onExit ?? closeScreen} />}
      <AppText
        role="heading"
        variant={exit === 'none' ? 'display' : 'title'}
        maxFontSizeMultiplier={HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, padding: spacing.sm, paddingRight: spacing.lg },
  tabHeader: { paddingLeft: spacing.lg + spacing.xs },
  title: { flex: 1 },
});
