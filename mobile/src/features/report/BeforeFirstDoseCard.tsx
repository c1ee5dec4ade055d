import type { Report } from '@weektide/core/report/report';
import { BEFORE_FIRST_DOSE_TITLE, formatRatings } from '@weektide/core/report/reportLabels';
import { groupBySymptom } from '@weektide/core/report/symptomGrid';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { openEntries } from './openEntries';

export function BeforeFirstDoseCard({ report }: { report: Report }): ReactElement | null {
  const symptoms = groupBySymptom(report.entries.filter(({ timing }) => timing === null));
  if (symptoms.length === 0) return null;

  return (
    <Card>
      <CardHeader title={BEFORE_FIRST_DOSE_TITLE} />
      {symptoms.map(({ symptomKey, name, ...ratings }) => (
        <ListRow
          key={symptomKey}
          title={name}
          subtitle={`Rated ${formatRatings(ratings)}`}
          onPress={() => openEntries(report, { symptomKey })}
        />
      ))}
    </Card>
  );
}
