import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design/components/IconButton';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import type { CameraHandle, CameraPreviewProps } from '@/services/camera/cameraServices';
import { useServices } from '@/services/services';
import { FramingGuide } from './FramingGuide';
import { ShutterButton } from './ShutterButton';

export function ViewfinderFrame({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.frame, { backgroundColor: colors.toast }]}>{children}</View>;
}

interface ViewfinderProps extends Pick<CameraPreviewProps, 'mode' | 'onBarcode' | 'onError'> {
  isCapturing: boolean;
  /** Receives the function that gets the photo: from the shutter, or from the gallery. */
  onCapture?: (getPhoto: () => Promise<string | null>) => void;
}

export function Viewfinder({
  isCapturing,
  onCapture,
  ...previewProps
}: ViewfinderProps): ReactElement {
  const { camera, CameraPreview } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <ViewfinderFrame>
      <CameraPreview
        ref={cameraRef}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        {...previewProps}
      />
      <FramingGuide mode={previewProps.mode} />
      <Row style={onCapture ? styles.allControls : styles.torchOnly}>
        {onCapture && (
          <>
            <IconButton
              icon={Images}
              label="Choose from gallery"
              color="onToast"
              fill="toast"
              isDisabled={isCapturing}
              onPress={() => onCapture(camera.pickPhoto)}
            />
            <ShutterButton
              isBusy={!isReady || isCapturing}
              onPress={() => cameraRef.current && onCapture(cameraRef.current.takePhoto)}
            />
          </>
        )}
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={isTorchOn ? 'Turn off light' : 'Turn on light'}
          color={isTorchOn ? 'toast' : 'onToast'}
          fill={isTorchOn ? 'onToast' : 'toast'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </ViewfinderFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  allControls: { justifyContent: 'space-around' },
  torchOnly: { alignSelf: 'flex-end' },
});
