import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTheme } from '../theme';
import { ListRow, type ListRowContent } from './ListRow';

interface RadioRowProps extends ListRowContent {
  isChecked: boolean;
  onPress: () => void;
}

export function RadioRow(props: RadioRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = props.isChecked ? (
    <CircleCheck size={28} color={colors.surface} fill={colors.primary} />
  ) : (
    <Circle size={28} strokeWidth={1.25} color={colors.inputBorder} />
  );
  return <ListRow {...props} trailing={indicator} />;
}
