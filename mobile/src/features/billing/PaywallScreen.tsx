import { useMutation } from '@tanstack/react-query';
import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import type { ReactElement } from 'react';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { CardHeader } from '@/design/components/CardHeader';
import { Screen } from '@/design/components/Screen';
import { useCloseScreen } from '@/design/useCloseScreen';
import { useStoreAccount } from '@/services/account/useAccount';
import { startTrial } from '@/services/api/accountApi';
import { getRequestErrorMessage } from '@/services/api/errorMessage';
import { useSession } from '@/services/session/sessionContext';

export function PaywallScreen(): ReactElement {
  const { http } = useSession();
  const storeAccount = useStoreAccount();
  const closeScreen = useCloseScreen();
  const trial = useMutation({
    mutationFn: () => startTrial(http),
    onSuccess: (account) => {
      storeAccount(account);
      closeScreen();
    },
  });

  return (
    <Screen
      title="Full access"
      exit="close"
      footer={
        <Button label="Start free trial" isLoading={trial.isPending} onPress={trial.mutate} />
      }
    >
      <Card>
        <CardHeader title={`${TRIAL_DAYS} days free`} subtitle="No payment details needed." />
      </Card>
      {trial.error && <Banner tone="error" message={getRequestErrorMessage(trial.error)} />}
    </Screen>
  );
}
