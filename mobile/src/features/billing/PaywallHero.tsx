import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import type { Entitlement } from '@weektide/core/api/account';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { IconButton } from '@/design/components/IconButton';
import { Logo } from '@/design/components/Logo';
import { Row } from '@/design/components/Row';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { useCloseScreen } from '@/design/useCloseScreen';
import { useEntitlement } from '@/services/account/useAccount';

const HEADLINES: Record<Entitlement, string> = {
  none: `Your first ${TRIAL_DAYS} days are free`,
  trial: 'Keep full access',
  expired: 'Subscribe to keep logging',
  active: 'You have full access',
};

const BENEFITS = [
  'Each dose in one tap',
  'Meals by photo or barcode',
  'Weight, water and side effects',
  'A report for your appointments',
];

export function PaywallHero(): ReactElement {
  const { colors } = useTheme();
  const closeScreen = useCloseScreen();
  const entitlement = useEntitlement();
  return (
    <View style={styles.hero}>
      <Row isSpaced>
        <Logo size={44} color="onHero" />
        <IconButton icon={X} label="Close" color="onHero" fill="heroTint" onPress={closeScreen} />
      </Row>
      <AppText role="heading" variant="display" color="onHero" maxFontSizeMultiplier={1.4}>
        {HEADLINES[entitlement]}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Check size={18} strokeWidth={3} color={colors.doseMarker} />
            <AppText color="onHero">{benefit}</AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, padding: spacing.lg + spacing.xs, paddingTop: spacing.md },
  benefits: { gap: spacing.xs },
});
