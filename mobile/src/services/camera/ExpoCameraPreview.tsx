import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from './cameraServices';
import { replaceWithResizedPhoto } from './expoPhotoFiles';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function ExpoCameraPreview({
  ref,
  mode,
  isTorchOn,
  onReady,
  onError,
  onBarcode,
}: CameraPreviewProps): ReactElement {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('takePhoto requires a mounted CameraView');
      return replaceWithResizedPhoto(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={mode === 'barcode' ? onBarcode : undefined}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
