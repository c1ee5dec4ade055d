import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Caption } from './Caption';
import { Row } from './Row';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown at the end of the title's row. */
  children?: ReactNode;
}

export function CardHeader({ title, subtitle, children }: CardHeaderProps): ReactElement {
  return (
    <Row isSpaced isWrapping>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
