import type { LibraryRecord } from '@weektide/core/nutrition/library';
import type { ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { Row } from '@/design/components/Row';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useToday } from '@/services/calendar/calendarContext';
import { DateChip } from '../../common/DateChip';
import { hasUnmatchedBarcode, type MealDraftProps } from './mealDraft';

interface SaveOptionsCardProps extends MealDraftProps {
  replacedRecord?: LibraryRecord;
}

export function SaveOptionsCard({
  draft,
  replacedRecord,
  onChange,
}: SaveOptionsCardProps): ReactElement {
  const today = useToday();
  const benefit = hasUnmatchedBarcode(draft)
    ? 'The next scan of this barcode will find it'
    : 'Log it again in one tap';

  return (
    <Card>
      <SwitchRow
        title="Save to library"
        subtitle={replacedRecord ? `Updates your saved “${replacedRecord.payload.name}”` : benefit}
        value={draft.isSavedToLibrary}
        onChange={(isSavedToLibrary) => onChange({ isSavedToLibrary })}
      />
      <Divider />
      <Row isSpaced isWrapping>
        <AppText variant="bodyStrong">Date</AppText>
        <DateChip
          label="Date"
          value={draft.date}
          maxDate={today}
          onChange={(date) => onChange({ date })}
        />
      </Row>
    </Card>
  );
}
