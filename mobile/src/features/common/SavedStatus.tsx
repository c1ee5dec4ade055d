import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Caption } from '@/design/components/Caption';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';

/** The line under a ruler's readout. */
export function SavedStatus({ isSaved }: { isSaved: boolean }): ReactElement {
  const { colors } = useTheme();
  if (!isSaved) return <Caption align="center">Drag the ruler. It saves when you let go.</Caption>;
  return (
    <Row style={styles.status}>
      <Check size={16} color={colors.success} />
      <AppText variant="captionStrong" color="success">
        Saved
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { justifyContent: 'center' } });
