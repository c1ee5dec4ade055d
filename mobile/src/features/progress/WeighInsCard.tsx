import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { TextLink } from '@/design/components/TextLink';
import { useLatestRecords } from '@/services/records/useRecords';
import { NoWeighIns } from './NoWeighIns';
import { WeighInRow } from './WeighInRow';

const ROW_COUNT = 4;

export function WeighInsCard(): ReactElement {
  // One more than is shown, for the last row's change.
  const weighIns = useLatestRecords('weight', ROW_COUNT + 1);
  return (
    <Card>
      <CardHeader title="Weigh-ins">
        {weighIns.length > ROW_COUNT && (
          <TextLink label="See all" onPress={() => router.navigate('/progress/weigh-ins')} />
        )}
      </CardHeader>
      {weighIns.slice(0, ROW_COUNT).map(({ id, payload }, index) => (
        <WeighInRow key={id} weighIn={payload} previous={weighIns[index + 1]?.payload} />
      ))}
      {weighIns.length === 0 && <NoWeighIns />}
    </Card>
  );
}
