import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ProgressBar } from '@/design/components/ProgressBar';
import { Screen } from '@/design/components/Screen';

interface ReadingStepProps {
  fileName: string;
  fraction: number;
  onCancel: () => void;
}

export function ReadingStep({ fileName, fraction, onCancel }: ReadingStepProps): ReactElement {
  return (
    <Screen title="Import" footer={<Button label="Cancel" variant="text" onPress={onCancel} />}>
      <Card>
        <CardHeader title="Reading your file…" subtitle={fileName} />
        <ProgressBar label={`Reading ${fileName}`} fraction={fraction} />
      </Card>
    </Screen>
  );
}
