import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design/components/IconButton';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { StoredPhoto } from './StoredPhoto';

/** A temporary file that was just captured, or the photo of a saved meal. */
export type MealPhoto = { uri: string } | { photoKey: string };

interface PhotoCardProps {
  photo: MealPhoto;
  onRemove?: () => void;
}

/** A cropped photo that shows in full when tapped, so that a label can be read from it. */
export function PhotoCard({ photo, onRemove }: PhotoCardProps): ReactElement {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const imageProps = {
    accessibilityLabel: 'Meal photo',
    contentFit: isExpanded ? 'contain' : 'cover',
    style: StyleSheet.absoluteFill,
  } as const;

  return (
    <View style={[styles.card, { backgroundColor: colors.primaryTint }]}>
      <Touchable
        role="button"
        aria-label={isExpanded ? 'Shrink photo' : 'Enlarge photo'}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.photo, isExpanded && styles.expandedPhoto]}
      >
        <ImageIcon size={28} color={colors.primary} />
        {'uri' in photo ? (
          <Image source={photo.uri} {...imageProps} />
        ) : (
          <StoredPhoto photoKey={photo.photoKey} {...imageProps} />
        )}
      </Touchable>
      {onRemove && (
        <View style={styles.removeButton}>
          <IconButton icon={X} label="Remove photo" fill="surface" onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  photo: { flexGrow: 1, minHeight: 144, alignItems: 'center' },
  expandedPhoto: { minHeight: 440 },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
