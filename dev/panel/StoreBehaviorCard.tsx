import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Chip } from '@/design/components/Chip';
import { Row } from '@/design/components/Row';
import type { DevStoreClient, StoreBehavior } from '../billing/devStoreClient';

const BEHAVIOR_OPTIONS: { behavior: StoreBehavior; label: string }[] = [
  { behavior: 'purchased', label: 'Succeeds' },
  { behavior: 'cancelled', label: 'Cancels' },
  { behavior: 'refused', label: 'Refuses' },
  { behavior: 'pending', label: 'Awaits approval' },
  { behavior: 'unreachable', label: 'Is unreachable' },
];

export function StoreBehaviorCard({ settings }: Pick<DevStoreClient, 'settings'>): ReactElement {
  const selectedBehavior = useStore(settings, (state) => state.behavior);
  return (
    <Card>
      <CardHeader title="Store" subtitle="How the stand-in answers the paywall." />
      <Row isWrapping>
        {BEHAVIOR_OPTIONS.map(({ behavior, label }) => (
          <Chip
            key={behavior}
            role="radio"
            label={label}
            isSelected={behavior === selectedBehavior}
            onPress={() => settings.setState({ behavior })}
          />
        ))}
      </Row>
    </Card>
  );
}
