import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ListRow } from '@/design/components/ListRow';
import { useTheme } from '@/design/theme';
import { useAppStore } from './useAppStore';

export function ManageSubscriptionRow(): ReactElement {
  const { colors } = useTheme();
  const { storeName, openSubscriptions } = useAppStore();
  return (
    <ListRow
      icon={CreditCard}
      title="Manage subscription"
      subtitle={`Change or cancel it in ${storeName}`}
      trailing={<ExternalLink size={18} color={colors.textSecondary} />}
      onPress={openSubscriptions}
    />
  );
}
