import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import History from 'lucide-react-native/icons/history';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow, type ListRowContent } from '@/design/components/ListRow';

const SOURCES: ListRowContent[] = [
  { icon: BriefcaseMedical, title: 'Doses and side effects', subtitle: 'Shotsy, with its weights' },
  { icon: Utensils, title: 'Meals', subtitle: 'MyFitnessPal, Cronometer, Lose It, MacroFactor' },
  {
    icon: Weight,
    title: 'Weights',
    subtitle:
      'Withings, Renpho, Libra, Happy Scale, openScale, or your own sheet with a date and a weight column',
  },
  { icon: History, title: 'Every log', subtitle: 'An export from Weektide' },
];

export function SourcesCard(): ReactElement {
  return (
    <Card>
      <CardHeader
        title="Bring your history"
        subtitle="Export your data from the other app, save the CSV or ZIP file on this phone, and choose it here. You'll see a preview before anything is saved."
      />
      {SOURCES.map((source) => (
        <ListRow key={source.title} {...source} />
      ))}
    </Card>
  );
}
