import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/design/components/AppText';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { ListRow } from '@/design/components/ListRow';
import { Screen } from '@/design/components/Screen';
import { TextField } from '@/design/components/TextField';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { useServices } from '@/services/services';
import { useSession, useSessionManager } from '@/services/session/sessionContext';
import { useAppStore } from '../billing/useAppStore';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const { reportError } = useServices();
  const { email } = useSession();
  const { deleteAccount } = useSessionManager();
  const { storeName, openSubscriptions } = useAppStore();
  const [confirmationText, setConfirmationText] = useState('');
  const deletion = useMutation({ mutationFn: deleteAccount, onError: reportError });

  const footer = (
    <>
      {deletion.isError && <Banner tone="error" message={getRequestErrorMessage(deletion.error)} />}
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={confirmationText.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      <Card>
        <CardHeader title="This cannot be undone" subtitle={email} />
        <AppText color="textSecondary">
          Every entry and photo is erased from our server and this phone, and your reminders stop.
          Your other signed-in phones erase their copy when they next connect.
        </AppText>
        <ListRow
          icon={FileUp}
          title="Export my data first"
          onPress={() => router.navigate('/export')}
        />
      </Card>
      <Banner
        tone="warning"
        message={`Deleting your account does not cancel a subscription. If you have one, ${storeName} keeps billing you until you cancel it there.`}
        action={{ label: 'Manage subscription', onPress: openSubscriptions }}
      />
      <Card>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={confirmationText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={setConfirmationText}
        />
      </Card>
    </Screen>
  );
}
