import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Chip } from '@/design/components/Chip';
import { Row } from '@/design/components/Row';
import { spacing } from '@/design/tokens';
import type { CameraPreviewProps } from '@/services/camera/cameraServices';
import { resizePhoto } from '@/services/camera/resizePhoto';
import { readAsDataUrl } from './browserPhotoFiles';
import { SCENE_URIS } from './cameraScenes';

const SAMPLE_BARCODES = [
  // A protein shake in the server's starter set.
  { label: 'Known', data: '643843715344' },
  // GS1 reserves the prefix 200 for use within a store, so no product has this code.
  { label: 'Unknown', data: '2000000000008' },
];

/** Shows and photographs a drawn scene. In `barcode` mode, a button stands for each scan. */
export function BrowserCameraPreview({
  ref,
  mode,
  isTorchOn,
  onReady,
  onBarcode,
}: CameraPreviewProps): ReactElement {
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => readAsDataUrl(await resizePhoto(SCENE_URIS[mode])),
  }));

  return (
    <>
      <Image
        source={{ uri: SCENE_URIS[mode] }}
        style={[StyleSheet.absoluteFill, !isTorchOn && styles.unlit]}
      />
      {mode === 'barcode' && (
        <Row style={styles.barcodes}>
          {SAMPLE_BARCODES.map(({ label, data }) => (
            <Chip
              key={data}
              label={label}
              accessibilityLabel={`${label} sample barcode`}
              onPress={() => onBarcode?.({ data, type: 'ean13' })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unlit: { opacity: 0.85 },
  barcodes: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
});
