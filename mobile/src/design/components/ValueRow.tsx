import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';

interface ValueRowProps {
  label: string;
  value: string;
  detail?: string;
}

/** A label and its value, which a screen reader announces together. */
export function ValueRow({ label, value, detail }: ValueRowProps): ReactElement {
  return (
    <View accessible>
      <Row isSpaced isWrapping style={styles.row}>
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </Row>
      {detail ? <Caption>{detail}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
