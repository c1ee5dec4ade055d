import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Caption } from '@/design/components/Caption';
import { Card } from '@/design/components/Card';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useAnnouncement } from '@/design/useAnnouncement';
import { PhotoCard } from '../../photos/PhotoCard';
import type { AddMealFlow, AddMealTab } from './useAddMealFlow';

const TITLES: Record<AddMealTab, string> = {
  photo: 'Looking at your meal…',
  barcode: 'Looking up the barcode…',
  label: 'Reading the label…',
  describe: 'Estimating your meal…',
};

export function RequestProgress({ flow }: { flow: AddMealFlow }): ReactElement {
  const { colors } = useTheme();
  const title = TITLES[flow.tab];
  useAnnouncement(title);

  return (
    <>
      {flow.photo?.kind === flow.tab && <PhotoCard photo={flow.photo} />}
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <Caption align="center">You can check every value before it is saved.</Caption>
        <Button label="Cancel" variant="tonal" onPress={flow.cancelRequest} style={styles.cancel} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xl },
  cancel: { marginTop: spacing.sm },
});
