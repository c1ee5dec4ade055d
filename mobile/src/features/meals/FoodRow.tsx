import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '@/design/components/ListRow';
import { Quantity } from '@/design/components/Quantity';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';
import { useFormatter } from '@/services/calendar/calendarContext';

interface FoodRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  kcal: number;
  trailingIcon?: LucideIcon;
}

/** A row that ends with its calories. */
export function FoodRow({ kcal, trailingIcon: Icon, ...rowProps }: FoodRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Row>
          <Quantity variant="bodyStrong" parts={[{ value: formatNumber(kcal), unit: 'kcal' }]} />
          {Icon && <Icon size={20} color={colors.textSecondary} />}
        </Row>
      }
    />
  );
}
