import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import type { Services } from '@/services/services';
import type { DevStoreClient } from '../billing/devStoreClient';
import { EntitlementCard } from './EntitlementCard';
import { PendingReminders } from './PendingReminders';
import { StoreBehaviorCard } from './StoreBehaviorCard';

interface DevPanelProps {
  services: Services;
  storeClient: DevStoreClient;
}

/** Renders beside `App`, outside its providers, so it cannot use the app's contexts. */
export function DevPanel({ services, storeClient }: DevPanelProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.warning }]}
      />
    );
  }

  return (
    <Modal transparent onRequestClose={closePanel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <ScrollView
          style={[styles.sheet, { backgroundColor: colors.background }]}
          contentContainerStyle={styles.content}
        >
          <CardHeader title="Dev panel">
            <Button label="Close" variant="tonal" isCompact onPress={closePanel} />
          </CardHeader>
          <EntitlementCard services={services} onApplied={closePanel} />
          <StoreBehaviorCard settings={storeClient.settings} />
          <Card>
            <CardHeader title="Pending reminders" />
            <PendingReminders notifications={services.notifications} />
          </Card>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Narrower than a screen's side margin, so it covers no control.
  handle: {
    position: 'absolute',
    top: '35%',
    right: 0,
    width: spacing.md,
    height: 56,
    opacity: 0.6,
    borderTopLeftRadius: radius.input,
    borderBottomLeftRadius: radius.input,
  },
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexGrow: 0,
    maxHeight: '85%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: 2 * spacing.xl },
});
