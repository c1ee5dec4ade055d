import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Row';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import type { AccessOption } from './accessOptions';

interface AccessOptionRowProps {
  option: AccessOption;
  isChecked: boolean;
  onPress: () => void;
}

export function AccessOptionRow({
  option,
  isChecked,
  onPress,
}: AccessOptionRowProps): ReactElement {
  const { colors } = useTheme();
  const { title, priceText, badge } = option;
  return (
    <Touchable
      role="radio"
      aria-label={[title, priceText, badge].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[
        styles.option,
        isChecked
          ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
          : { borderColor: colors.border },
      ]}
    >
      <View
        style={[
          styles.radio,
          isChecked && styles.checkedRadio,
          { borderColor: isChecked ? colors.primary : colors.inputBorder },
        ]}
      />
      <View style={styles.titles}>
        <Row isSpaced isWrapping>
          <AppText variant="bodyStrong">{title}</AppText>
          {badge ? (
            <View style={[styles.badge, { backgroundColor: colors.success }]}>
              <AppText variant="captionStrong" color="onPrimary">
                {badge}
              </AppText>
            </View>
          ) : null}
        </Row>
        <AppText>{priceText}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.banner,
  },
  radio: { width: 22, height: 22, borderWidth: 1.5, borderRadius: radius.pill },
  checkedRadio: { borderWidth: 7 },
  titles: { flex: 1 },
  badge: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radius.pill },
});
