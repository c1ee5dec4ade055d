import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme';
import { ListRow, type ListRowContent } from './ListRow';

interface SwitchRowProps extends ListRowContent {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          // Switch does not convert `aria-label` for its native view.
          accessibilityLabel={content.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.onHero}
        />
      }
    />
  );
}
