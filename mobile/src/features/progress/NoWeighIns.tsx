import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';

export function NoWeighIns(): ReactElement {
  return (
    <EmptyState icon={Weight} title="No weigh-ins yet" message="Once a week is enough for a trend.">
      <Button
        label="Log your weight"
        variant="tonal"
        isCompact
        onPress={() => router.navigate('/log/weight')}
      />
    </EmptyState>
  );
}
