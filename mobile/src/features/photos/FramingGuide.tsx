import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import type { CameraMode } from '@/services/camera/cameraServices';

const GUIDES: Record<CameraMode, { instruction: string; size: ViewStyle }> = {
  photo: { instruction: 'Fit the whole plate in the frame', size: { width: '100%' } },
  label: { instruction: 'Fill the frame with the nutrition table', size: { width: '84%' } },
  barcode: {
    instruction: 'Hold the barcode inside the frame',
    size: { width: '90%', maxHeight: 170 },
  },
};

/** One top-left corner, rotated into each position. */
const CORNER_STYLES: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function FramingGuide({ mode }: { mode: CameraMode }): ReactElement {
  const { colors } = useTheme();
  const { instruction, size } = GUIDES[mode];
  return (
    <View style={styles.guide}>
      <View style={[styles.instruction, { backgroundColor: colors.toast }]}>
        <AppText variant="captionStrong" color="onToast" align="center">
          {instruction}
        </AppText>
      </View>
      <View style={styles.frameArea}>
        <View style={[styles.frame, size]}>
          {CORNER_STYLES.map((cornerStyle, index) => (
            <View
              key={index}
              style={[styles.corner, cornerStyle, { borderColor: colors.onHero }]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', gap: spacing.md, pointerEvents: 'none' },
  instruction: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.banner,
  },
  frameArea: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  frame: { flexGrow: 1, minHeight: 88 },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.banner,
  },
});
