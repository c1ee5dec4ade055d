import { formatWeightChange } from '@weektide/core/progress/progressText';
import type { Weight } from '@weektide/core/records/dailyLogs';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Caption } from '@/design/components/Caption';
import { ListRow } from '@/design/components/ListRow';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { usePreferences } from '@/services/records/usePlan';

interface WeighInRowProps {
  weighIn: Weight;
  previous: Weight | undefined;
}

export function WeighInRow({ weighIn: { date, kg }, previous }: WeighInRowProps): ReactElement {
  const { colors } = useTheme();
  const { weightUnit } = usePreferences();
  const today = useToday();
  const formatter = useFormatter();
  return (
    <ListRow
      title={formatter.formatWeight(kg, weightUnit)}
      subtitle={formatter.formatRelativeDate(date, today)}
      trailing={
        <Row>
          {previous && (
            <Caption>{formatWeightChange(kg - previous.kg, weightUnit, formatter)}</Caption>
          )}
          <ChevronRight size={20} color={colors.textSecondary} />
        </Row>
      }
      onPress={() => router.navigate({ pathname: '/log/weight', params: { id: date } })}
    />
  );
}
