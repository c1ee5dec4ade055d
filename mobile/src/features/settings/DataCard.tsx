import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { useSyncSummary } from './useSyncSummary';

export function DataCard(): ReactElement {
  const syncSummary = useSyncSummary();
  return (
    <Card>
      <CardHeader title="Your data" />
      <ListRow
        icon={syncSummary.icon}
        title="Sync"
        subtitle={syncSummary.title}
        onPress={() => router.navigate('/settings/sync')}
      />
      <ListRow
        icon={FileDown}
        title="Import"
        subtitle="History from another app"
        onPress={() => router.navigate('/import')}
      />
      <ListRow
        icon={FileUp}
        title="Export"
        subtitle="A copy of your history"
        onPress={() => router.navigate('/export')}
      />
    </Card>
  );
}
