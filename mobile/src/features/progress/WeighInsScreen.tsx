import { useMemo, type ReactElement } from 'react';
import { CardList } from '@/design/components/CardList';
import { Screen } from '@/design/components/Screen';
import { useAllRecords } from '@/services/records/useRecords';
import { NoWeighIns } from './NoWeighIns';
import { WeighInRow } from './WeighInRow';

export function WeighInsScreen(): ReactElement {
  const records = useAllRecords('weight');
  const weighIns = useMemo(() => records.map(({ payload }) => payload).reverse(), [records]);
  return (
    <Screen title="All weigh-ins" isScrollable={false}>
      <CardList
        items={weighIns}
        getKey={({ date }) => date}
        renderItem={(weighIn, index) => (
          <WeighInRow weighIn={weighIn} previous={weighIns[index + 1]} />
        )}
        emptyState={<NoWeighIns />}
      />
    </Screen>
  );
}
