import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Caption } from '../components/Caption';
import { Row } from '../components/Row';
import { useTheme, type ColorName } from '../theme';
import { spacing } from '../tokens';

export interface LegendItem {
  label: string;
  color: ColorName;
  isDotted?: boolean;
}

export function ChartLegend({ items }: { items: LegendItem[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row isWrapping style={styles.legend}>
      {items.map(({ label, color, isDotted }) => (
        <Row key={label} style={styles.item}>
          <Svg width={16} height={8}>
            <Line
              x1={2}
              x2={14}
              y1={4}
              y2={4}
              stroke={colors[color]}
              strokeWidth={isDotted ? 2 : 3}
              strokeDasharray={isDotted ? [1, 4] : undefined}
              strokeLinecap="round"
            />
          </Svg>
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  item: { gap: spacing.xs, flexShrink: 1 },
});
