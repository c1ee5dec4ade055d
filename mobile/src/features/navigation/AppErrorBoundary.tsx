import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';

function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="What you have logged is still saved. If this keeps happening, close Weektide and open it again."
      />
      <Button label="Try again" onPress={onRetry} />
    </View>
  );
}

/** Replaces the app after a render error. React itself logs the error. */
export class AppErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
