import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';
import { useTheme } from '../theme';
import { fonts } from '../tokens';

export function ChartLabel({
  isEmphasized,
  ...textProps
}: TextProps & { isEmphasized?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgText
      fontSize={12}
      fontFamily={isEmphasized ? fonts.bold : fonts.regular}
      fill={isEmphasized ? colors.text : colors.textSecondary}
      {...textProps}
    />
  );
}
