import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { FieldError } from '@/design/components/FieldError';
import { RadioRow } from '@/design/components/RadioRow';
import type { DraftProps } from '../common/useDraft';
import type { ProfileDraft } from './profileDraft';

const ACTIVITY_OPTIONS = [
  { activity: 'low', icon: Armchair, title: 'Low', subtitle: 'Mostly sitting, with short walks' },
  {
    activity: 'moderate',
    icon: Footprints,
    title: 'Moderate',
    subtitle: 'Often on your feet, or exercise a few days a week',
  },
  {
    activity: 'high',
    icon: Bike,
    title: 'High',
    subtitle: 'Physical work, or exercise on most days',
  },
] as const;

export function ActivityField({ draft, errors, onChange }: DraftProps<ProfileDraft>): ReactElement {
  return (
    <Card>
      <CardHeader title="How active is a usual week?" />
      {ACTIVITY_OPTIONS.map(({ activity, ...content }) => (
        <RadioRow
          key={activity}
          {...content}
          isChecked={draft.activity === activity}
          onPress={() => onChange({ activity })}
        />
      ))}
      <FieldError message={errors.activity} />
    </Card>
  );
}
