import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { Screen } from '@/design/components/Screen';
import { SegmentedControl } from '@/design/components/SegmentedControl';
import { spacing } from '@/design/tokens';
import { useIsOnline } from '@/services/sync/useSyncStatus';
import { CameraPanel } from '../../photos/CameraPanel';
import { AddMealFooter } from './AddMealFooter';
import { BarcodeTab } from './BarcodeTab';
import { DescribeTab } from './DescribeTab';
import { PhotoTab } from './PhotoTab';
import { RequestProgress } from './RequestProgress';
import { ADD_MEAL_TABS, useAddMealFlow, type AddMealFlow } from './useAddMealFlow';

function OfflineNote(): ReactElement {
  return (
    <Card>
      <EmptyState
        icon={WifiOff}
        title="You're offline"
        message="Photo, barcode and label estimates need a connection. You can still enter a meal manually or log one from your library."
      />
    </Card>
  );
}

function TabContent({ flow }: { flow: AddMealFlow }): ReactElement {
  const isOnline = useIsOnline();
  if (flow.isPending) return <RequestProgress flow={flow} />;
  if (flow.tab === 'describe') return <DescribeTab flow={flow} />;
  if (!isOnline) return <OfflineNote />;
  if (flow.tab === 'photo') return <PhotoTab flow={flow} />;
  if (flow.tab === 'barcode') return <BarcodeTab flow={flow} />;
  return (
    <CameraPanel
      mode="label"
      onPhoto={(uri) => flow.estimatePhoto({ kind: 'label', uri })}
      onDescribe={() => flow.selectTab('describe')}
    />
  );
}

/** The `tab` param selects the tab. */
export function AddMealScreen(): ReactElement {
  const flow = useAddMealFlow();
  return (
    <Screen
      title="Add meal"
      exit="close"
      isScrollable={false}
      headerAction={
        <Button
          label="Library"
          icon={Bookmark}
          variant="tonal"
          isCompact
          isDisabled={flow.isPending}
          onPress={() => router.navigate('/library')}
        />
      }
      footer={!flow.isPending && <AddMealFooter flow={flow} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <SegmentedControl
          label="How to add the meal"
          options={ADD_MEAL_TABS}
          value={flow.tab}
          onChange={flow.selectTab}
        />
        <TabContent flow={flow} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  // The content grows, so that the viewfinder takes exactly the height that is left.
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
