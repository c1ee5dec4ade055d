import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { useTheme } from '@/design/theme';
import { useSession } from '@/services/session/sessionContext';
import { useSignOut } from '../signIn/useSignOut';

export function AccountCard(): ReactElement {
  const { colors } = useTheme();
  const { email } = useSession();
  const { requestSignOut, isSigningOut } = useSignOut();
  return (
    <Card>
      <CardHeader title="Account" subtitle={email} />
      <ListRow
        icon={Info}
        title="About Weektide"
        subtitle="Formulas, sources, privacy"
        onPress={() => router.navigate('/settings/about')}
      />
      <ListRow
        icon={LogOut}
        title="Sign out"
        trailing={
          isSigningOut && (
            <ActivityIndicator accessible accessibilityLabel="Syncing" color={colors.primary} />
          )
        }
        onPress={requestSignOut}
      />
      <ListRow
        icon={UserX}
        title="Delete account"
        isDanger
        onPress={() => router.navigate('/settings/delete-account')}
      />
    </Card>
  );
}
