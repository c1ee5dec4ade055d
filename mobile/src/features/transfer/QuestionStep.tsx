import type { ImportAnswers, ImportQuestion } from '@weektide/core/transfer/importTypes';
import { formatQuestion } from '@weektide/core/transfer/questions';
import { Fragment, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Divider } from '@/design/components/Divider';
import { ListRow, type ListRowContent } from '@/design/components/ListRow';
import { Screen } from '@/design/components/Screen';
import { useAnnouncement } from '@/design/useAnnouncement';

const CHOICES: Record<ImportQuestion['key'], (ListRowContent & { answer: ImportAnswers })[]> = {
  weightUnit: [
    { title: 'Pounds (lb)', answer: { weightUnit: 'lb' } },
    { title: 'Kilograms (kg)', answer: { weightUnit: 'kg' } },
    {
      title: 'Stone and pounds',
      subtitle: '13.5 means 13 st 5 lb',
      answer: { weightUnit: 'st.lb' },
    },
    { title: 'Decimal stone', subtitle: '13.5 means 13 st 7 lb', answer: { weightUnit: 'st' } },
  ],
  dateOrder: [
    { title: 'Month first', subtitle: 'As in 12/31/2026', answer: { dateOrder: 'month-first' } },
    { title: 'Day first', subtitle: 'As in 31/12/2026', answer: { dateOrder: 'day-first' } },
  ],
};

interface QuestionStepProps {
  question: ImportQuestion;
  onAnswer: (answer: ImportAnswers) => void;
  onCancel: () => void;
}

export function QuestionStep({ question, onAnswer, onCancel }: QuestionStepProps): ReactElement {
  const title = formatQuestion(question);
  useAnnouncement(title);
  return (
    <Screen title="Import" footer={<Button label="Cancel" variant="text" onPress={onCancel} />}>
      <Card>
        <CardHeader title={title} subtitle="The file doesn't say. You can check the result next." />
        {CHOICES[question.key].map(({ answer, ...content }) => (
          <Fragment key={content.title}>
            <Divider />
            <ListRow {...content} onPress={() => onAnswer(answer)} />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}
