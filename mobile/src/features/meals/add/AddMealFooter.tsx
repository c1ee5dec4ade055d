import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/design/components/Button';
import { Row } from '@/design/components/Row';
import { useIsOnline } from '@/services/sync/useSyncStatus';
import type { AddMealFlow } from './useAddMealFlow';

type Action = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'isDisabled'>;

function getBarcodeAction({ barcodeLookup, selectTab }: AddMealFlow): Action | null {
  const { failure, digits, start, submitDigits } = barcodeLookup;
  if (failure?.error) return { label: 'Try again', onPress: () => start(failure.gtins) };
  if (failure) return { label: 'Scan label', onPress: () => selectTab('label') };
  return digits === '' ? null : { label: 'Look up', onPress: submitDigits };
}

/** Returns null while the camera holds the main action. */
function getMainAction(flow: AddMealFlow): Action | null {
  const { tab, photo, text } = flow;
  const textAction = { label: 'Estimate', onPress: flow.estimateText, isDisabled: !text.trim() };
  if (tab === 'describe') return textAction;
  if (tab === 'barcode') return getBarcodeAction(flow);
  if (tab === 'label' || photo?.kind !== 'photo') return null;
  return flow.hasPhotoEstimator
    ? { label: 'Estimate', onPress: () => flow.estimatePhoto(photo) }
    : textAction;
}

export function AddMealFooter({ flow }: { flow: AddMealFlow }): ReactElement {
  const mainAction = useIsOnline() ? getMainAction(flow) : null;
  return (
    <Row isWrapping>
      <Button
        label="Enter manually"
        variant="tonal"
        onPress={() => flow.openReview({ source: 'text', description: flow.text })}
        style={styles.secondary}
      />
      {mainAction && <Button {...mainAction} style={styles.main} />}
    </Row>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, main: { flexGrow: 4 } });
