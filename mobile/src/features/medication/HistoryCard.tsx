import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { TextLink } from '@/design/components/TextLink';
import type { Dosing } from '@/services/records/useDosing';
import { DoseRow } from './DoseRow';
import { EmptyHistory } from './EmptyHistory';

const ROW_COUNT = 3;

export function HistoryCard({ dosing: { recentEntries, plan } }: { dosing: Dosing }): ReactElement {
  const isEmpty = recentEntries.length === 0;
  return (
    <Card>
      <CardHeader title="History">
        {!isEmpty && (
          <TextLink label="See all" onPress={() => router.navigate('/medication/history')} />
        )}
      </CardHeader>
      {isEmpty && <EmptyHistory form={plan.form} />}
      {recentEntries.slice(0, ROW_COUNT).map((entry) => (
        <DoseRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}
