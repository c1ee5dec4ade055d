import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { radius, spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

const TONES = {
  info: { icon: Info, accent: 'primary', fill: 'primaryTint' },
  warning: { icon: CircleAlert, accent: 'warning', fill: 'warningTint' },
  error: { icon: CircleAlert, accent: 'danger', fill: 'dangerTint' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'info',
  icon: Icon = TONES[tone].icon,
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { accent, fill } = TONES[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon size={18} color={colors[accent]} />
      <View style={styles.content}>
        <AppText role={tone === 'error' ? 'alert' : undefined} variant="caption">
          {message}
        </AppText>
        {action && <TextLink {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.banner,
  },
  content: { flex: 1, alignItems: 'flex-start' },
});
