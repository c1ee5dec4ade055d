import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A small action for a `CardHeader`. Its touch area extends into the card's padding. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.link}>
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { alignItems: 'flex-end', marginVertical: -spacing.sm } });
