import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { ListRow } from '@/design/components/ListRow';

export function ReportLinkCard(): ReactElement {
  return (
    <Card>
      <ListRow
        icon={FileText}
        title="Report for your appointment"
        subtitle="Side effects, doses and weight"
        onPress={() => router.navigate('/report')}
      />
    </Card>
  );
}
