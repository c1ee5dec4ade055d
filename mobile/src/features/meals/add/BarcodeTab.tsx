import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { TextField } from '@/design/components/TextField';
import { useAnnouncement } from '@/design/useAnnouncement';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { CameraPanel } from '../../photos/CameraPanel';
import type { AddMealFlow } from './useAddMealFlow';

const NO_MATCH_MESSAGE =
  'Scan its nutrition label or enter the values. Save it to your library, and the next scan will find it.';
const INVALID_DIGITS_MESSAGE =
  "That isn't a valid barcode. Type every digit, including the small ones at each end.";

/** Replaces the camera, which would otherwise scan the same barcode again. */
function FailureCard({ error, onRescan }: { error?: Error; onRescan: () => void }): ReactElement {
  const title = error ? "Couldn't look up this barcode" : 'No match for this barcode';
  useAnnouncement(title);
  return (
    <Card>
      <EmptyState
        icon={ScanBarcode}
        title={title}
        message={error ? getRequestErrorMessage(error) : NO_MATCH_MESSAGE}
      >
        <Button label="Scan another barcode" variant="text" onPress={onRescan} />
      </EmptyState>
    </Card>
  );
}

export function BarcodeTab({ flow }: { flow: AddMealFlow }): ReactElement {
  const lookup = flow.barcodeLookup;
  if (lookup.failure)
    return <FailureCard error={lookup.failure.error} onRescan={lookup.clearFailure} />;

  return (
    <>
      <CameraPanel
        mode="barcode"
        onBarcode={lookup.submitScan}
        onDescribe={() => flow.selectTab('describe')}
      />
      <Card>
        <TextField
          label="Or type the barcode"
          placeholder="The digits under the bars"
          value={lookup.digits}
          error={lookup.areDigitsInvalid ? INVALID_DIGITS_MESSAGE : undefined}
          onChangeText={lookup.changeDigits}
          onSubmitEditing={lookup.submitDigits}
          keyboardType="number-pad"
          maxLength={20}
        />
      </Card>
    </>
  );
}
