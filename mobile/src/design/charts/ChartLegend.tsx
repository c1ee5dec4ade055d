import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Caption } from '../components/Caption';
import { Row } from '../components/Row';
import { useTheme, type ColorName } from '../theme';
import { spacing } from '../tokens';

export interface LegendItem {
  label: string;
  mark: 'dot' | 'line' | 'dottedLine';
  color: ColorName;
}

function LegendMark({ mark, color }: LegendItem): ReactElement {
  const { colors } = useTheme();
  if (mark === 'dot') return <Circle cx={10} cy={4} r={3.5} fill={colors[color]} opacity={0.35} />;
  return (
    <Line
      x1={2}
      x2={14}
      y1={4}
      y2={4}
      stroke={colors[color]}
      strokeWidth={mark === 'line' ? 3 : 2}
      strokeDasharray={mark === 'line' ? undefined : [1, 4]}
      strokeLinecap="round"
    />
  );
}

export function ChartLegend({ items }: { items: LegendItem[] }): ReactElement {
  return (
    <Row isWrapping style={styles.legend}>
      {items.map((item) => (
        <Row key={item.label} style={styles.item}>
          <Svg width={16} height={8}>
            <LegendMark {...item} />
          </Svg>
          <Caption>{item.label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.md, rowGap: spacing.xs },
  item: { gap: spacing.xs, flexShrink: 1 },
});
