import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { useSetToast } from '@/design/toast/ToastProvider';
import type { CameraPreviewProps } from '@/services/camera/cameraServices';
import { useServices } from '@/services/services';
import { useCameraPermissions } from './useCameraPermissions';
import { Viewfinder, ViewfinderFrame } from './Viewfinder';

const DENIED_TEXT = {
  title: 'Camera access is off',
  message: 'Weektide uses the camera only to photograph meals and to read barcodes and labels.',
};
const FAILED_TEXT = {
  title: "The camera didn't start",
  message: 'Another app may be using it. Try again, or add this meal another way.',
};

interface CameraPanelProps extends Pick<CameraPreviewProps, 'mode' | 'onBarcode'> {
  /** Receives a photo from the shutter or the gallery. Without it, neither is offered. */
  onPhoto?: (uri: string) => void;
  onDescribe: () => void;
}

/** The viewfinder or, if the camera is denied or fails, the other ways to add a meal. */
export function CameraPanel({
  mode,
  onBarcode,
  onPhoto,
  onDescribe,
}: CameraPanelProps): ReactElement {
  const { camera, reportError } = useServices();
  const { permissions, requestAccess } = useCameraPermissions();
  const isFocused = useIsFocused();
  const setToast = useSetToast();
  const [hasFailed, setHasFailed] = useState(false);
  const capture = useMutation({
    mutationFn: (getPhoto: () => Promise<string | null>) => getPhoto(),
    onError(error) {
      reportError(error);
      setToast({ message: "Couldn't get that photo. Please try again." });
    },
  });

  function capturePhoto(getPhoto: () => Promise<string | null>): void {
    capture.mutate(getPhoto, { onSuccess: (uri) => uri && onPhoto?.(uri) });
  }

  function handleCameraError(error: Error): void {
    reportError(error);
    setHasFailed(true);
  }

  // A screen below the top of the stack stays mounted, and must release the camera.
  if (!permissions || !isFocused) return <ViewfinderFrame />;
  if (permissions.isCameraGranted && !hasFailed) {
    return (
      <Viewfinder
        mode={mode}
        isCapturing={capture.isPending}
        onCapture={onPhoto && capturePhoto}
        onBarcode={onBarcode}
        onError={handleCameraError}
      />
    );
  }

  return (
    <Card>
      <EmptyState icon={CameraOff} {...(hasFailed ? FAILED_TEXT : DENIED_TEXT)} />
      {hasFailed ? (
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      ) : (
        <Button label="Allow camera" onPress={requestAccess} />
      )}
      {onPhoto && !permissions.isGalleryDenied && (
        <Button
          label="Choose from gallery"
          icon={Images}
          variant="tonal"
          isLoading={capture.isPending}
          onPress={() => capturePhoto(camera.pickPhoto)}
        />
      )}
      <Button label="Describe the meal" variant="tonal" onPress={onDescribe} />
    </Card>
  );
}
